import { parsePitchClass } from '../../harmony/scales';
import type { Groove } from '../groove';

// prettier-ignore
export const DRUM_AND_BASS: Groove = {
  id: 'drumAndBass',
  name: 'Drum and bass',
  bpm: 174,
  swing: 0,
  kitId: 'core',
  scaleLock: { root: parsePitchClass('G'), scale: 'minor' },
  reverbSize: 'hall',
  mixes: {
    drums: { reverb: 8 },
    bass: { presetId: '808', volume: 78, duck: 30 },
    synth: { presetId: 'pad', volume: 66, pan: -15, reverb: 55, duck: 40 },
    epiano: { presetId: 'piano', volume: 88, pan: 25, reverb: 42, echo: 34 },
  },
  sections: [
    {
      drums: {
        hatOpen:   '.... .... .... .... | .... .... .... ..o.',
        hatClosed: 'o.x. o.xg o.x. o.xg | o.x. o.xg o.x. o...',
        snareAlt:  '.... ...g .g.. .... | .... ...g .g.. ...2',
        snare:     '.... X... .... X...',
        kick:      'X... .... ..X. .... | X.o. .... ..X. ....',
      },
      bass: [
        'G1:9 . G1:6',
        '~Bb1:9 . F1:6',
        'Eb2:9 . Eb2:6',
        '~D2:9 . F2:4 ~F1:2',
      ],
      synth: {
        voicings: ['Bb3+D4+F4+A4', 'Bb3+D4+F4+C5', 'G3+Bb3+D4+F4', 'A3+C4+F4+A4'],
        rhythm: 'x--- ---- ---- ----',
      },
    },
    {
      drums: {
        crash:     'o... .... .... .... | .... .... .... .... | .... .... .... .... | .... .... .... ....',
        ride:      'o... o... o... o...',
        shaker:    'gogo gogo gogo gogo',
        hatClosed: 'o.x. o.xg o.x. o.xg',
        snareAlt:  '.g.. ...o .g.. ..g. | .g.. ...o .o.g ..o2',
        snare:     '.... X... .... X...',
        kick:      'X... .... ..X. .... | X.x. .... ..Xo ....',
      },
      bass: [
        'C2:6 ~C3:3 . C2:6',
        'D2:2 D2:7 . D2:4 ~F2:2',
        'Eb2:6 ~Bb2:3 . Eb2:6',
        'F1:2 F1:7 . F2:3 ~D2:3',
      ],
      synth: {
        voicings: ['Bb3+D4+Eb4+G4', 'A3+C4+F4+A4', 'Bb3+D4+G4+Bb4', 'A3+C4+F4+G4'],
        rhythm: 'x--- ---- ---- ----',
      },
      epiano: [
        'G5:6 D5:4 Eb5:6',
        'F5:6 C5:4 D5:6',
        'G5:6 Bb5:4 D6:6',
        'C6:6 A5:4 F5:6',
      ],
    },
  ],
};
