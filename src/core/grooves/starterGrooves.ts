import type { Groove } from './groove';

// The long kicks of the 808 and Trap kits ring at G1, so every bass line is in
// a key that contains G.
// prettier-ignore
export const STARTER_GROOVES: readonly Groove[] = [
  {
    id: 'boomBap',
    name: 'Boom bap',
    bpm: 90,
    swing: 34,
    drums: {
      hatOpen:   '.... .... .... .... | .... .... .... ..o.',
      hatClosed: 'x.o. x.o. x.o. x.og | x.o. x.og x.o. x...',
      snare:     '.... X... .... X..g | .... X... .g.. X...',
      kick:      'X... ...o x.X. .... | X..o ...o ..X. .o..',
    },
    bassBars: [
      'G1 - - - | - . . G1 | G1 . Bb1 - | - - C2 -',
      'D2 - - - | - . . C2 | . . Bb1 - | - F1 - -',
    ],
  },
  {
    id: 'house',
    name: 'House',
    bpm: 124,
    swing: 16,
    drums: {
      shaker:    'gogo gogo gogo gogo | gogo gogo gogo gogo',
      hatOpen:   '..x. ..x. ..x. ..x. | ..x. ..x. ..x. ..x.',
      hatClosed: 'o... o..g o... o..g | o... o..g o... o..o',
      rim:       '.... ...o .... .... | ...o .... .o.. ....',
      clap:      '.... x... .... x... | .... x... .... x..g',
      kick:      'X... x... X... x... | X... x... X... x...',
    },
    bassBars: [
      '. . C2 - | . . C2 . | . (C2) C2 - | . Eb2 . C2',
      '. . Ab1 - | . . Ab1 . | . (Bb1) Bb1 - | . Bb2 G2 .',
    ],
  },
  {
    id: 'trap',
    name: 'Trap',
    bpm: 140,
    swing: 0,
    drums: {
      hatOpen:   '.... .... .... .... | .... ..o. .... ....',
      hatClosed: 'x.o. x.22 x.o. x.33 | x.o. xo.. x.oo 2244',
      clap:      '.... .... o... .... | .... .... o... ....',
      snareAlt:  '.... .... .... ..g. | .... .... .... .g.o',
      snare:     '.... .... x... .... | .... .... x... ....',
      kickAlt:   'X... ..x. .... .... | X... .... ..x. ....',
      kick:      '.... .... .... x... | .... x... .... ..x.',
    },
    bassBars: [
      'G2 - - - | - . G2 - | - - . . | Bb2 - A2 -',
      'G2 - - . | Eb2 - - - | - . D2 - | - - F2 -',
    ],
  },
  {
    id: 'lofi',
    name: 'Lo-fi',
    bpm: 76,
    swing: 48,
    drums: {
      shaker:    '...g .... ...g .... | ...g .... ...g .g..',
      hatPedal:  '.... .... .... .... | .... .... .... ..x.',
      hatClosed: 'x.o. o.og x.o. o.o. | x.o. o.og x.o. o...',
      rim:       '.... .... .... ...o | .... .... .o.. ....',
      snareAlt:  '.... ...g .... .... | .... .... .... ...g',
      snare:     '.... x... .... x... | .... x... .... x...',
      kick:      'X... .... .ox. .... | X... ...o ..x. ....',
    },
    bassBars: [
      'D2 - - - | - - . (D2) | . A1 G1 - | - - B1 -',
      'C2 - - - | - - . G1 | . . A1 - | - - E2 -',
    ],
  },
  {
    id: 'rock',
    name: 'Rock',
    bpm: 116,
    swing: 0,
    drums: {
      crash:     'o... .... .... .... | .... .... .... ....',
      hatOpen:   '.... .... .... ..x. | .... .... .... ....',
      hatClosed: '..o. x.o. x.o. x... | x.o. x.o. x.o. ....',
      tomHigh:   '.... .... .... .... | .... .... .... .x..',
      tomMid:    '.... .... .... .... | .... .... .... ..x.',
      tomLow:    '.... .... .... .... | .... .... .... ...x',
      snare:     '.... X... .... X... | .... X..g .g.. X...',
      kick:      'X... .... X.x. .... | X... ..x. X.x. ....',
    },
    bassBars: [
      'E2 - E2 . | E2 . E2 . | E2 - E2 . | G2 - E2 .',
      'C2 - C2 . | C2 . C2 . | D2 - D2 . | D2 . B1 -',
    ],
  },
  {
    id: 'funk',
    name: 'Funk',
    bpm: 102,
    swing: 12,
    drums: {
      hatOpen:   '.... .... .... .... | .... ..o. .... ..o.',
      hatClosed: 'xgog xgog xgog xgog | xgog xg.g xgog xg..',
      snare:     '.... X..g .g.g X..g | .g.. X..g .g.. X..g',
      kick:      'X.x. ..o. ..x. .o.. | X..o .... x.x. ..o.',
    },
    bassBars: [
      'E2 - E2 . | . (E2) D2 E2 | . . G2 . | (E2) A2 . G2',
      'E2 - . E3 | . (E2) D3 . | B2 . A2 - | . G2 D2 -',
    ],
  },
  {
    id: 'reggaeton',
    name: 'Reggaeton',
    bpm: 95,
    swing: 0,
    drums: {
      shaker:    '.g.g .g.g .g.g .g.g | .g.g .g.g .g.g .g.g',
      hatClosed: 'o.x. o.o. o.x. o.o. | o.x. o.o. o.x. o...',
      tomHigh:   '.... .... .... .... | .... .... .... .o.o',
      rim:       '.... .... .o.. .... | .... .... .o.. ....',
      snareAlt:  '...x ..X. ...x ..X. | ...x ..X. ..gx ..X.',
      kick:      'X... x... X... x... | X... x... X... x...',
    },
    bassBars: [
      'C2 - - C2 | - - C2 . | Ab1 - - Ab1 | - - Ab1 .',
      'Eb2 - - Eb2 | - - Eb2 . | Bb1 - - Bb1 | - - D2 -',
    ],
  },
  {
    id: 'drumAndBass',
    name: 'Drum and bass',
    bpm: 174,
    swing: 0,
    drums: {
      ride:      'o... o... o... o... | o... o... o... o...',
      hatOpen:   '.... .... .... .... | .... .... .... ..o.',
      hatClosed: 'o.x. o.xg o.x. o.xg | o.x. o.xg o.x. o...',
      snareAlt:  '.... ...g .g.. .... | .... ...g .g.. ...2',
      snare:     '.... X... .... X... | .... X... .... X...',
      kick:      'X... .... ..X. .... | X.o. .... ..X. ....',
    },
    bassBars: [
      'G1 - - - | - - - - | - . Bb1 - | - - - .',
      'Eb2 - - - | - - D2 - | - . F1 - | - - - .',
    ],
  },
];
