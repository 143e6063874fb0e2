import { parsePitchClass } from '../../harmony/scales';
import type { Groove } from '../groove';

// The 808 kick rings at G1.
// prettier-ignore
export const HOUSE: Groove = {
  id: 'house',
  name: 'House',
  bpm: 124,
  swing: 16,
  kitId: 'electro808',
  scaleLock: { root: parsePitchClass('G'), scale: 'minor' },
  reverbSize: 'hall',
  mixes: {
    drums: { reverb: 12 },
    bass: { presetId: 'finger', volume: 86, tone: -15, duck: 45 },
    synth: { presetId: 'pad', volume: 64, pan: 35, reverb: 45, duck: 85 },
    epiano: { presetId: 'piano', volume: 78, pan: -28, tone: 15, reverb: 34, echo: 20, duck: 35 },
  },
  sections: [
    {
      drums: {
        shaker:    'gogo gogo gogo gogo',
        hatOpen:   '..x. ..x. ..x. ..x.',
        hatClosed: 'o... o..g o... o..g',
        rim:       '.... ...o .... .... | ...o .... .o.. ....',
        clap:      '.... x... .... x... | .... x... .... x..g',
        kick:      'x... x... x... x...',
      },
      bass: [
        '.:2 G2:2 .:2 G2 .:2 (G2) G2:2 . F2 . G2',
        '.:2 G2:2 .:2 G2 .:2 (G2) Bb2:2 . G2 F2 .',
        '.:2 Eb2:2 .:2 Eb2 .:2 (Eb2) Eb2:2 . Bb2 . Eb2',
        '.:2 F2:2 .:2 F2 .:2 (F2) F2:2 . C3 A2 .',
      ],
      epiano: {
        voicings: ['Bb3+D4+F4+A4', 'Bb3+D4+F4+A4', 'Bb3+D4+Eb4+G4', 'A3+C4+F4+G4'],
        rhythm: 'x-.x -.x- ...x -.o. | ..x- .x-. x-.. x-..',
      },
    },
    {
      drums: {
        crash:     'o... .... .... .... | .... .... .... .... | .... .... .... .... | .... .... .... ....',
        ride:      '..o. ..o. ..o. ..o.',
        shaker:    'gogo gogo gogo gogo',
        hatOpen:   '..x. ..x. ..x. ..x.',
        hatClosed: 'og.. og.o og.. og.o',
        tomMid:    '.... .... ...o .... | .... ...o ...o ..o.',
        clap:      '.... X... .... X... | .... X... .... X.go',
        kick:      'x... x... x... x...',
      },
      bass: [
        '.:2 Eb2 Eb3 .:2 Eb2:2 . (Eb2) Eb2 Eb3 . Bb2 Eb2:2',
        '.:2 F2 F3 .:2 F2:2 . (F2) F2 F3 . C3 F2:2',
        '.:2 G2 G3 .:2 G2:2 . (G2) G2 G3 . D3 G2:2',
        '.:2 D2 D3 .:2 D2:2 . (D2) F2:2 . D2 F2:2',
      ],
      synth: {
        voicings: ['G4+Bb4+D5', 'A4+C5+F5', 'Bb4+D5+F5', 'A4+C5+F5'],
        rhythm: 'x--- ---- ---- ----',
      },
      epiano: {
        voicings: ['Bb3+D4+Eb4+G4', 'A3+C4+F4+A4', 'Bb3+D4+F4+Bb4', 'A3+C4+F4+A4'],
        rhythm: 'x-.x -.x- .x-. x-o.',
      },
    },
  ],
};
