import { parsePitchClass } from '../../harmony/scales';
import type { Groove } from '../groove';

// prettier-ignore
export const LOFI: Groove = {
  id: 'lofi',
  name: 'Lo-fi',
  bpm: 76,
  swing: 48,
  kitId: 'lofi',
  scaleLock: { root: parsePitchClass('C'), scale: 'major' },
  vinyl: 60,
  mixes: {
    drums: { reverb: 14 },
    bass: { presetId: 'upright', volume: 78, tone: -15 },
    synth: { presetId: 'pluck', volume: 78, pan: 35, tone: -30, reverb: 40, echo: 40 },
    epiano: { presetId: 'tine', volume: 74, pan: -15, tone: -25, reverb: 36, duck: 35 },
  },
  sections: [
    {
      drums: {
        shaker:    '...g .... ...g .... | ...g .... ...g .g..',
        hatPedal:  '.... .... .... .... | .... .... .... ..x.',
        hatClosed: 'x.o. o.og x.o. o.o. | x.o. o.og x.o. o...',
        rim:       '.... .... .... ...o | .... .... .o.. ....',
        snare:     '.... x... .... x...',
        kick:      'X... .... .ox. .... | X... ...o ..x. ....',
      },
      bass: [
        'D2:6 .:3 (D2) A1:4 D2:2',
        'G1:6 . G1 .:2 D2:4 B1:2',
        'C2:6 .:3 (C2) G1:4 B1:2',
        'A1:6 . A1 .:2 E2:4 C2:2',
      ],
      epiano: {
        voicings: ['F3+A3+C4+E4', 'F3+A3+B3+E4', 'E3+G3+B3+D4', 'G3+B3+C4+E4'],
        rhythm: 'x--- ---- -.o- ---. | x--- ---o ---- ---.',
      },
    },
    {
      drums: {
        ride:      'o... o..g o... o..g',
        shaker:    '.g.g .g.g .g.g .g.g',
        hatClosed: 'x.o. o.og x.o. o.og',
        snareAlt:  '.... ...g .... .... | .... .... .g.. ...g',
        clap:      '.... o... .... o...',
        snare:     '.... x... .... x...',
        kick:      'X..o .... .ox. .... | X... ...o x.x. ....',
      },
      bass: [
        'F1:3 F1:4 .:2 (F1) C2:4 F2:2',
        'E2:6 . E2 B1:2 G1:4 B1:2',
        'D2:3 D2:4 .:2 (D2) A1:4 D2:2',
        'G1:6 . G1 D2:2 G2:4 B1:2',
      ],
      synth: [
        '.:2 E5:2 G5 E5:3 D5:2 C5:2 A4:4',
        'B4:3 D5:3 G4:6 .:4',
        '.:2 A4:2 C5 E5:3 D5:2 C5:2 A4:4',
        'B4:3 A4:3 G4:2 E4:4 .:4',
      ],
      epiano: {
        voicings: ['A3+C4+E4+G4', 'G3+B3+D4+E4', 'F3+A3+C4+E4', 'F3+A3+B3+E4'],
        rhythm: 'x--- --o- ---- o--.',
      },
    },
  ],
};
