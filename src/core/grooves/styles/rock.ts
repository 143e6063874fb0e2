import { parsePitchClass } from '../../harmony/scales';
import type { Groove } from '../groove';

// prettier-ignore
export const ROCK: Groove = {
  id: 'rock',
  name: 'Rock',
  bpm: 116,
  swing: 0,
  kitId: 'core',
  scaleLock: { root: parsePitchClass('E'), scale: 'minor' },
  mixes: {
    drums: { volume: 78, reverb: 26 },
    bass: { presetId: 'finger' },
    synth: { presetId: 'saw', volume: 68, pan: 45, reverb: 22 },
    epiano: { presetId: 'organ', volume: 60, pan: -35, reverb: 30 },
  },
  sections: [
    {
      drums: {
        hatOpen:   '.... .... .... ..x. | .... .... .... ....',
        hatClosed: 'x.o. x.o. x.o. x... | x.o. x.o. x.o. x.o.',
        snare:     '.... X... .... X... | .... X..g .g.. X...',
        kick:      'X... .... X.x. .... | X... ..x. X.x. ....',
      },
      bass: [
        'E2:2 E2 . E2 . E2 . E2:2 E2 . G2:2 E2 .',
        'E2:2 E2 . E2 . E2 . E2:2 E2 . D2:2 B1 .',
        'C2:2 C2 . C2 . C2 . C2:2 C2 . G2:2 C2 .',
        'D2:2 D2 . D2 . D2 . D2:2 A1 . B1:2 D2:2',
      ],
      epiano: {
        voicings: ['E3+B3+E4+G4', 'E3+B3+E4+G4', 'E3+C4+E4+G4', 'D3+A3+D4+F#4'],
        rhythm: 'x--- --x- ---- ---. | x--- --x- --x- x--.',
      },
    },
    {
      drums: {
        crash:     'x... .... .... .... | .... .... .... ....',
        ride:      '..o. x.o. x.o. x.o. | x.o. x.o. x.o. x.o. | ..o. x.o. x.o. x.o. | x.o. x.o. x.o. ....',
        tomHigh:   '.... .... .... .... | .... .... .... .... | .... .... .... .... | .... .... .... .x..',
        tomMid:    '.... .... .... .... | .... .... .... .... | .... .... .... .... | .... .... .... ..x.',
        tomLow:    '.... .... .... .... | .... .... .... .... | .... .... .... .... | .... .... .... ...x',
        snare:     '.... X... .... X... | .... X..g .... X...',
        kick:      'X.x. ..x. X.x. .... | X.x. ..x. X.x. ....',
      },
      bass: [
        'C2:2 C2:2 C2:2 C2:2 C2:2 C2:2 B1:2 A1:2',
        'G1:2 G1:2 G1:2 G1:2 G1:2 G1:2 B1:2 C2:2',
        'D2:2 D2:2 D2:2 D2:2 D2:2 D2:2 F#2:2 D2:2',
        'E2:2 E2:2 E2:2 E2:2 E2:2 G2:2 E2:2 D2:2',
      ],
      synth: {
        voicings: ['C3+G3+C4', 'G2+D3+G3', 'D3+A3+D4', 'E3+B3+E4'],
        rhythm: 'X-o. o.X- o.o. X-x-',
      },
      epiano: {
        voicings: ['G4+C5+E5', 'G4+B4+D5', 'F#4+A4+D5', 'G4+B4+E5'],
        rhythm: 'x--- ---- ---- ----',
      },
    },
  ],
};
