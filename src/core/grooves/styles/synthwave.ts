import { parsePitchClass } from '../../harmony/scales';
import type { Groove } from '../groove';

// The 808 kick rings at G1.
// prettier-ignore
export const SYNTHWAVE: Groove = {
  id: 'synthwave',
  name: 'Synthwave',
  bpm: 100,
  swing: 0,
  kitId: 'electro808',
  scaleLock: { root: parsePitchClass('E'), scale: 'minor' },
  reverbSize: 'hall',
  mixes: {
    drums: { volume: 74, reverb: 34 },
    bass: { presetId: 'finger', volume: 72, duck: 55 },
    synth: { presetId: 'saw', volume: 72, pan: 20, tone: -20, reverb: 36, echo: 34, duck: 45 },
    epiano: { presetId: 'tine', volume: 70, pan: -30, reverb: 45, duck: 40 },
  },
  sections: [
    {
      drums: {
        hatClosed: 'o.x. o.x. o.x. o.xg',
        clap:      '.... o... .... o...',
        snare:     '.... x... .... x...',
        kick:      'x... .... x... .... | x... .... x.o. ....',
      },
      bass: [
        'E2:2 E2:2 E2:2 E2:2 E2:2 E2:2 E2:2 E2:2',
        'C2:2 C2:2 C2:2 C2:2 C2:2 C2:2 C2:2 C2:2',
        'G2:2 G2:2 G2:2 G2:2 G2:2 G2:2 G2:2 G2:2',
        'D2:2 D2:2 D2:2 D2:2 D2:2 D2:2 D2:2 D2:2',
      ],
      synth: [
        'E4 G4 B4 E5 B4 G4 B4 G4 E4 G4 B4 E5 B4 G4 B4 G4',
        'E4 G4 C5 E5 C5 G4 C5 G4 E4 G4 C5 E5 C5 G4 C5 G4',
        'D4 G4 B4 D5 B4 G4 B4 G4 D4 G4 B4 D5 B4 G4 B4 G4',
        'D4 F#4 A4 D5 A4 F#4 A4 F#4 D4 F#4 A4 D5 A4 F#4 A4 F#4',
      ],
      epiano: {
        voicings: ['G3+B3+E4', 'G3+C4+E4', 'G3+B3+D4', 'F#3+A3+D4'],
        rhythm: 'x--- ---- ---- ----',
      },
    },
    {
      drums: {
        crash:     'o... .... .... .... | .... .... .... .... | .... .... .... .... | .... .... .... ....',
        hatOpen:   '..o. ..o. ..o. ..o.',
        hatClosed: 'og.g og.g og.g og.g',
        tomHigh:   '.... .... .... .... | .... .... .... .... | .... .... .... .... | .... .... .xx. ....',
        tomMid:    '.... .... .... .... | .... .... .... .... | .... .... .... .... | .... .... ...x .x..',
        tomLow:    '.... .... .... .... | .... .... .... .... | .... .... .... .... | .... .... .... ..xx',
        clap:      '.... o... .... o...',
        snare:     '.... x... .... x...',
        kick:      'x... x... x... x...',
      },
      bass: [
        'C2:2 C3 C2 C2:2 C3 C2 C2:2 C3 C2 C2:2 C3 C2',
        'D2:2 D3 D2 D2:2 D3 D2 D2:2 D3 D2 D2:2 D3 D2',
        'E2:2 E3 E2 E2:2 E3 E2 E2:2 E3 E2 E2:2 E3 E2',
        'B1:2 B2 B1 B1:2 B2 B1 B1:2 B2 B1 B1:2 B2 B1',
      ],
      synth: [
        'E4+E5:6 G4+G5:6 B4+B5:4',
        'A4+A5:6 F#4+F#5:6 D4+D5:4',
        'E4+E5:6 G4+G5:6 B4+B5:4',
        'D5+D6:6 B4+B5:6 F#4+F#5:4',
      ],
      epiano: {
        voicings: ['G3+B3+C4+E4', 'A3+D4+F#4', 'G3+B3+E4+G4', 'F#3+B3+D4+F#4'],
        rhythm: 'x--- --x- ---- x---',
      },
    },
  ],
};
