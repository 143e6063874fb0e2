import { parsePitchClass } from '../../harmony/scales';
import type { Groove } from '../groove';

// prettier-ignore
export const BOOM_BAP: Groove = {
  id: 'boomBap',
  name: 'Boom bap',
  bpm: 90,
  swing: 34,
  kitId: 'core',
  scaleLock: { root: parsePitchClass('G'), scale: 'minor' },
  vinyl: 35,
  mixes: {
    drums: { tone: -12, reverb: 14 },
    bass: { presetId: 'upright', volume: 80 },
    synth: { presetId: 'bell', volume: 72, pan: 35, reverb: 35, echo: 30 },
    epiano: { presetId: 'piano', volume: 82, pan: -28, tone: -22, reverb: 36, duck: 15 },
  },
  sections: [
    {
      drums: {
        hatOpen:   '.... .... .... .... | .... .... .... ..o.',
        hatClosed: 'x.o. x.o. x.o. x.og | x.o. x.og x.o. x...',
        snare:     '.... X... .... X..g | .... X... .g.. X...',
        kick:      'X... ...o x.X. .... | X..o ...o ..X. .o..',
      },
      bass: [
        'G1:5 .:2 G1 G1:2 Bb1:4 C2:2',
        'D2:3 G1:3 . F1 .:2 G1:3 F1:3',
        'Eb2:5 .:2 Eb2 Eb2:2 Bb1:4 C2:2',
        'D2:3 D2:3 . C2 .:2 A1:3 F1:3',
      ],
      epiano: {
        voicings: ['Bb3+D4+F4+A4', 'Bb3+D4+F4+G4', 'G3+Bb3+D4+F4', 'F3+A3+C4+D4'],
        rhythm: 'x--- ---. ..o- ---. | x--- ---o ---- ....',
      },
    },
    {
      drums: {
        crash:     'o... .... .... .... | .... .... .... .... | .... .... .... .... | .... .... .... ....',
        ride:      'o... g... o... g...',
        hatOpen:   '.... .... .... .... | .... ..o. .... ....',
        hatClosed: 'x.o. x.og x.o. x.og | x.o. x... x.o. x.og',
        snare:     '.... X... .g.. X..g | .... X..g .... X.gg',
        kick:      'X..o ...o x.X. .... | X.x. ...o ..X. .o..',
      },
      bass: [
        'C2:3 C2:3 . G1 C2:2 Eb2:4 C2:2',
        'D2:2 D2:4 . A1 .:2 D2:3 F2:3',
        'Eb2:3 Eb2:3 . Bb1 Eb2:2 G2:4 Eb2:2',
        'D2:2 D2:4 . C2 .:2 Bb1:3 A1:3',
      ],
      synth: [
        '.:2 G5:2 F5:2 D5:4 Eb5:2 D5:2 Bb4:2',
        'C5:6 A4:4 .:6',
        '.:2 G5:2 Bb5:2 G5:4 F5:2 D5:2 Bb4:2',
        'A4:4 C5:3 D5:5 .:4',
      ],
      epiano: {
        voicings: ['Bb3+D4+Eb4+G4', 'A3+C4+F4+A4', 'Bb3+D4+G4+Bb4', 'A3+C4+F4+A4'],
        rhythm: 'x--o ---. ..x- ---.',
      },
    },
  ],
};
