import { parsePitchClass } from '../../harmony/scales';
import type { Groove } from '../groove';

// The 808 kick rings at G1.
// prettier-ignore
export const RHYTHM_AND_BLUES: Groove = {
  id: 'rhythmAndBlues',
  name: 'R&B',
  bpm: 68,
  swing: 22,
  kitId: 'electro808',
  scaleLock: { root: parsePitchClass('Eb'), scale: 'major' },
  reverbSize: 'hall',
  mixes: {
    drums: { reverb: 16 },
    bass: { presetId: '808', duck: 50 },
    synth: { presetId: 'bell', volume: 74, pan: 35, tone: -15, reverb: 45, echo: 38 },
    epiano: { presetId: 'tine', volume: 76, pan: -15, reverb: 34, echo: 10 },
  },
  sections: [
    {
      drums: {
        hatClosed: 'x.o. x.og x.o. x.o2 | x.o. x.og x.33 x.o.',
        rim:       '.... x... .... x... | .... x... .... x..g',
        kick:      'x... ...o ..x. .... | x..o .... ..x. ....',
      },
      bass: [
        'Ab1:6 . Ab1:2 . Ab1:4 ~Eb2:2',
        'G1:3 G1:5 .:2 G1:4 ~Bb1:2',
        'F1:6 . F1:2 . F1:4 ~C2:2',
        'Bb1:3 Bb1:5 .:2 Bb1:2 ~F2:2 ~G1:2',
      ],
      epiano: {
        voicings: ['G3+Bb3+C4+Eb4', 'F3+Bb3+D4+F4', 'Ab3+C4+Eb4+G4', 'Ab3+C4+D4+G4'],
        rhythm: 'x--- ---- --o- ---.',
      },
    },
    {
      drums: {
        crash:     'o... .... .... .... | .... .... .... .... | .... .... .... .... | .... .... .... ....',
        shaker:    '.g.g .g.g .g.g .g.g',
        hatOpen:   '.... .... .... .... | .... .... .... ..o.',
        hatClosed: 'xoxo x.22 xoxo x.33 | xoxo x.og xo44 x...',
        clap:      '.... x... .... x...',
        snare:     '.... o... .... o... | .... o..g .... o.g.',
        kick:      'x... ...o x.x. .... | x..o ...o ..x. .o..',
      },
      bass: [
        'C2:6 . C2 C2:2 C2:4 ~G2:2',
        'Bb1:3 Bb1:4 Bb1:2 . Eb2:3 G1:3',
        'Ab1:6 . Ab1 Ab1:2 Ab1:4 ~Ab2:2',
        'Bb1:3 Bb1:4 Bb1:2 . Bb1:3 ~D2:3',
      ],
      synth: [
        '.:2 G5 Bb5 G5:2 F5 Eb5:5 C5:2 Eb5:2',
        'F5:3 G5:3 D5:6 .:4',
        '.:2 G5 Bb5 C6:2 Bb5 G5:5 Eb5:2 F5:2',
        'G5:3 F5:3 D5:2 Bb4:4 .:4',
      ],
      epiano: {
        voicings: ['Bb3+D4+Eb4+G4', 'G3+Bb3+D4+F4', 'G3+Bb3+C4+Eb4', 'Ab3+C4+Eb4+G4'],
        rhythm: 'x--- ---o --x- ---.',
      },
    },
  ],
};
