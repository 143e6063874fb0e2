import { parsePitchClass } from '../../harmony/scales';
import type { Groove } from '../groove';

// prettier-ignore
export const REGGAETON: Groove = {
  id: 'reggaeton',
  name: 'Reggaeton',
  bpm: 95,
  swing: 0,
  kitId: 'trap',
  scaleLock: { root: parsePitchClass('C'), scale: 'minor' },
  mixes: {
    drums: { reverb: 12 },
    bass: { presetId: '808', duck: 35 },
    synth: { presetId: 'pluck', volume: 76, pan: 20, reverb: 34, echo: 24 },
    epiano: { presetId: 'organ', volume: 58, pan: -40, tone: -25, reverb: 40, duck: 70 },
  },
  sections: [
    {
      drums: {
        shaker:    '.g.g .g.g .g.g .g.g',
        hatClosed: 'o.x. o.o. o.x. o.o. | o.x. o.o. o.x. o...',
        tomHigh:   '.... .... .... .... | .... .... .... .... | .... .... .... .... | .... .... .... .o.o',
        rim:       '.... .... .o.. ....',
        snareAlt:  '...x ..X. ...x ..X. | ...x ..X. ..gx ..X.',
        kick:      'X... x... X... x...',
      },
      bass: [
        'C2:3 C2:3 C2 . C2:3 C2:3 Bb1:2',
        'Ab1:3 Ab1:3 Ab1 . Ab1:3 Ab1:3 C2:2',
        'Eb2:3 Eb2:3 Eb2 . Eb2:3 Eb2:3 C2:2',
        'Bb1:3 Bb1:3 Bb1 . Bb1:3 Bb1:3 ~D2:2',
      ],
      synth: {
        voicings: ['G4+C5+Eb5', 'Ab4+C5+Eb5', 'G4+Bb4+Eb5', 'F4+Bb4+D5'],
        rhythm: 'x-.x -.x- x-.x -.o-',
      },
    },
    {
      drums: {
        crash:     'o... .... .... .... | .... .... .... .... | .... .... .... .... | .... .... .... ....',
        shaker:    'ogog ogog ogog ogog',
        hatOpen:   '..o. .... ..o. ....',
        hatClosed: 'o... o.oo o... o.o2',
        tomHigh:   '.... .... .... .... | .... .... o.o. .o2.',
        clap:      '...o ..o. ...o ..o.',
        snareAlt:  '...x ..X. ...x ..X. | ...x ..X. .g.x .xX.',
        kick:      'X... X... X... X...',
      },
      bass: [
        'Ab1:7 . Ab1:6 ~Ab2:2',
        'Bb1:7 . Bb1:6 G1:2',
        'C2:7 . C2:6 ~C3:2',
        'G1:7 . G1:4 Bb1:2 G1:2',
      ],
      synth: [
        'Eb5:2 . Eb5:2 . C5:2 G5:2 . F5:2 . Eb5:2',
        'D5:2 . D5:2 . Bb4:2 F5:2 . Eb5:2 . D5:2',
        'Eb5:2 . Eb5:2 . C5:2 G5:2 . Bb5:2 . G5:2',
        'F5:2 . D5:2 . Bb4:2 D5:3 Eb5:3 D5:2',
      ],
      epiano: {
        voicings: ['Ab3+C4+Eb4+G4', 'Bb3+D4+F4+Bb4', 'G3+C4+Eb4+G4', 'G3+Bb3+D4+F4'],
        rhythm: 'x--- ---- ---- ----',
      },
    },
  ],
};
