import { parsePitchClass } from '../../harmony/scales';
import type { Groove } from '../groove';

// prettier-ignore
export const TRAP: Groove = {
  id: 'trap',
  name: 'Trap',
  bpm: 140,
  swing: 0,
  kitId: 'trap',
  scaleLock: { root: parsePitchClass('F'), scale: 'minor' },
  reverbSize: 'hall',
  mixes: {
    drums: { reverb: 8 },
    bass: { presetId: '808', volume: 84, duck: 25 },
    synth: { presetId: 'bell', volume: 84, pan: 25, reverb: 48, echo: 26 },
    epiano: { presetId: 'piano', volume: 72, pan: -25, tone: -30, reverb: 45 },
  },
  sections: [
    {
      drums: {
        hatOpen:   '.... .... .... .... | .... ..o. .... ....',
        hatClosed: 'x.o. x.22 x.o. x.33 | x.o. xo.. x.oo 2244',
        clap:      '.... .... o... ....',
        snareAlt:  '.... .... .... ..g. | .... .... .... .g.o',
        snare:     '.... .... x... ....',
        kick:      'X... ..x. .... x... | .... x... ..x. ....',
      },
      bass: [
        'F1:6 F1:5 . Ab1:4',
        '.:4 F1:5 . F1:2 ~F2:2 ~Eb2:2',
        'Db2:6 Db2:5 . Db2:4',
        '.:4 C2:5 . C2:3 ~G1:3',
      ],
      synth: [
        'F5:3 C5:3 Ab4:2 F5:3 G5:3 C5:2',
        'Ab5:3 G5:3 F5:2 C5:6 Eb5:2',
        'F5:3 Db5:3 Ab4:2 F5:3 G5:3 Db5:2',
        'G5:3 Eb5:3 C5:2 G4:8',
      ],
    },
    {
      drums: {
        crash:     'o... .... .... .... | .... .... .... .... | .... .... .... .... | .... .... .... ....',
        hatOpen:   '.... .... .... ..o. | .... ..o. .... ....',
        hatClosed: 'xoxo x.33 xoxo 22.. | xoxo x4.. xo33 3344',
        clap:      '.... .... x... ....',
        snareAlt:  '.... .... .... .... | ...o .... .... o.o2',
        snare:     '.... .... X... ....',
        kick:      'X..x ..x. ..x. .... | X... ..x. ...x ..x.',
      },
      bass: [
        'F1:3 F1:3 F1:3 . F1:4 ~F2:2',
        'F1:6 Ab1:4 . C2:3 Eb2:2',
        'Db2:3 Db2:3 Db2:3 . Db2:4 ~Ab2:2',
        'C2:6 C2:2 ~C3:2 . Eb2:3 G1:2',
      ],
      synth: [
        'F5:3 C5:3 Ab4:2 F5:3 G5:3 C5:2',
        'Ab5:3 G5:3 F5:2 C6:4 Bb5:2 G5:2',
        'F5:3 Db5:3 Ab4:2 F5:3 G5:3 Db5:2',
        'G5:3 Eb5:3 C5:2 Eb5:4 G5:4',
      ],
      epiano: {
        voicings: ['F3+Ab3+C4+G4', 'F3+Ab3+C4+Eb4', 'F3+Ab3+Db4+F4', 'G3+C4+Eb4+G4'],
        rhythm: 'x--- ---- ---- ----',
      },
    },
  ],
};
