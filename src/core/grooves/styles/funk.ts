import { parsePitchClass } from '../../harmony/scales';
import type { Groove } from '../groove';

// prettier-ignore
export const FUNK: Groove = {
  id: 'funk',
  name: 'Funk',
  bpm: 102,
  swing: 12,
  kitId: 'core',
  scaleLock: { root: parsePitchClass('E'), scale: 'minor' },
  echoTicks: 480,
  mixes: {
    drums: { volume: 76, reverb: 14 },
    bass: { presetId: 'finger', volume: 82 },
    synth: { presetId: 'pluck', volume: 78, pan: 45, tone: 25, reverb: 18, echo: 14 },
    epiano: { presetId: 'tine', volume: 72, pan: -35, reverb: 22 },
  },
  sections: [
    {
      drums: {
        hatOpen:   '.... .... .... .... | .... ..o. .... ..o.',
        hatClosed: 'xgog xgog xgog xgog | xgog xg.g xgog xg..',
        snare:     '.... X..g .g.g X..g | .g.. X..g .g.. X..g',
        kick:      'X.x. ..o. ..x. .o.. | X..o .... x.x. ..o.',
      },
      bass: [
        'E2:2 E2 .:2 (E2) D2 E2 .:2 G2 . (E2) A2 . G2',
        'E2:2 . E3 . (E2) D3 . B2 . A2:2 . G2 D2:2',
        'A1:2 A1 .:2 (A1) G1 A1 .:2 C2 . (A1) D2 . E2',
        'B1:2 . B2 . (B1) A2 . F#2 . D2:2 . B1 D2 ~E2',
      ],
      epiano: {
        voicings: ['G3+B3+D4+F#4', 'G3+B3+D4+F#4', 'G3+B3+C4+E4', 'A3+B3+D4+F#4'],
        rhythm: 'x-.g ..x. .g.x -... | .gx. ..x- ...g x.o.',
      },
    },
    {
      drums: {
        crash:     'o... .... .... .... | .... .... .... .... | .... .... .... .... | .... .... .... ....',
        cowbell:   'o... o..g ..o. o...',
        hatOpen:   '..o. ..o. ..o. ..o.',
        hatClosed: 'xg.g xg.g xg.g xg.g',
        clap:      '.... o... .... o...',
        snare:     '.... X..g .g.. X..g | .g.. X..g .g.g X.gg',
        kick:      'X... x..o X... x... | X... x..o X.o. x...',
      },
      bass: [
        'A1:2 A2 (A1) A1 . A2 G2 A1:2 A2 (A1) C2 . E2 G2',
        'B1:2 B2 (B1) B1 . B2 A2 B1:2 B2 (B1) D2 . F#2 A2',
        'C2:2 C3 (C2) C2 . C3 B2 C2:2 C3 (C2) E2 . G2 C2',
        'B1:2 B2 (B1) B1 . A2 ~B2 . (B1) F#2:2 E2 D2 B1:2',
      ],
      synth: [
        'E5 . E5 G5 . E5 D5 E5 .:2 B4 D5 . E5:2 .',
        '.:2 F#5 . D5 B4 . A4 B4:2 .:6',
        'E5 . E5 G5 . E5 D5 E5 .:2 G5 A5 . B5:2 .',
        '.:2 A5 . F#5 D5 . B4 D5:2 E5:2 .:4',
      ],
      epiano: {
        voicings: ['G3+B3+C4+E4', 'A3+B3+D4+F#4', 'B3+D4+E4+G4', 'A3+B3+D4+F#4'],
        rhythm: 'x--. .gx. x-.g .xo.',
      },
    },
  ],
};
