import { parsePitchClass } from '../../harmony/scales';
import type { Groove } from '../groove';

// prettier-ignore
export const AFROBEATS: Groove = {
  id: 'afrobeats',
  name: 'Afrobeats',
  bpm: 104,
  swing: 14,
  kitId: 'lofi',
  scaleLock: { root: parsePitchClass('A'), scale: 'major' },
  mixes: {
    drums: { reverb: 16 },
    bass: { presetId: '808', volume: 78, duck: 25 },
    synth: { presetId: 'pluck', volume: 80, pan: 40, reverb: 30, echo: 30 },
    epiano: { presetId: 'tine', volume: 74, pan: -25, reverb: 32, duck: 20 },
  },
  sections: [
    {
      drums: {
        shaker:    'xgog xgog xgog xgog',
        hatClosed: '..o. ..o. ..o. ..og',
        tomMid:    '.... .... .... .... | .... .... .... .o.o',
        rim:       '...x ..x. ..x. x... | ...x ..x. ...x ..x.',
        kick:      'X... .... x... .... | X... ...o x... x...',
      },
      bass: [
        'D2:3 D2:2 .:3 D2:2 . A1:3 D2:2',
        'E2:3 E2:2 .:2 B1 E2:3 . E2:2 ~F#2:2',
        'C#2:3 C#2:2 .:3 C#2:2 . G#1:3 C#2:2',
        'F#1:3 F#1:2 .:2 F#1 F#2:3 . E2:2 C#2:2',
      ],
      epiano: {
        voicings: ['F#3+A3+C#4+E4', 'G#3+B3+C#4+E4', 'G#3+B3+C#4+E4', 'A3+C#4+E4+G#4'],
        rhythm: 'x--. ..o- ..x- --..',
      },
    },
    {
      drums: {
        crash:     'o... .... .... .... | .... .... .... .... | .... .... .... .... | .... .... .... ....',
        cowbell:   '..o. ..o. ..o. ..o.',
        shaker:    'xgog xgog xgog xgog',
        tomHigh:   '.... ...g .g.. .... | ..g. ...g .... ..o.',
        tomLow:    '.... .... .... .... | .... .... .... .o.o',
        clap:      '.... o... .... o...',
        rim:       'x..x ..x. ..x. x... | x..x ..x. .g.x ..x.',
        kick:      'X... x... X... x... | X... x... X... x..o',
      },
      bass: [
        'B1:3 B1:3 F#2:2 B1:2 . B1:3 C#2:2',
        'C#2:3 C#2:3 G#2:2 C#2:2 . C#2:3 E2:2',
        'D2:3 D2:3 A2:2 D2:2 . D2:3 ~F#2:2',
        'E2:3 E2:3 B1:2 E2:2 . E2 ~A2:2 E2:2',
      ],
      synth: [
        '. F#5 . E5 F#5:2 A5:2 . F#5 E5:2 C#5:2 B4:2',
        'C#5:3 E5:3 B4:4 .:6',
        '. F#5 . E5 F#5:2 A5:2 . B5 A5:2 F#5:2 E5:2',
        'E5:3 C#5:3 B4:2 A4:4 .:4',
      ],
      epiano: {
        voicings: ['A3+C#4+D4+F#4', 'B3+C#4+E4+G#4', 'A3+C#4+F#4+A4', 'G#3+B3+E4+F#4'],
        rhythm: 'x-.o -.x- ..x- o-..',
      },
    },
  ],
};
