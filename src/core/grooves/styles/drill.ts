import { parsePitchClass } from '../../harmony/scales';
import type { Groove } from '../groove';

// prettier-ignore
export const DRILL: Groove = {
  id: 'drill',
  name: 'Drill',
  bpm: 142,
  swing: 0,
  kitId: 'trap',
  scaleLock: { root: parsePitchClass('F#'), scale: 'minor' },
  reverbSize: 'hall',
  mixes: {
    drums: { reverb: 10 },
    bass: { presetId: '808', volume: 84, duck: 20 },
    synth: { presetId: 'pad', volume: 60, pan: 30, tone: -25, reverb: 55 },
    epiano: { presetId: 'piano', volume: 80, pan: -15, tone: -15, reverb: 45, echo: 16 },
  },
  sections: [
    {
      drums: {
        hatClosed: 'x..x ..x. x..x ..x. | x..x ..x. x..x .3xg',
        rim:       '.... .... .... ..o. | ...o .... .... ....',
        snare:     '.... .... X... .... | .... .... .... X...',
        kick:      'X... .... .... ..x. | .... ..x. .... ....',
      },
      bass: [
        'F#1:12 .:2 F#1:2',
        '.:6 A1:4 ~A2:2 ~G#2:2 ~E2:2',
        'D2:12 .:2 D2:2',
        '.:6 C#2:4 ~C#3:2 ~G#1:4',
      ],
      epiano: [
        'F#3+C#5:3 A4:3 F#4:2 D5:3 C#5:3 A4:2',
        'F#3+C#5:3 A4:3 F#4:2 G#4:4 A4:4',
        'D3+D5:3 A4:3 F#4:2 E5:3 D5:3 A4:2',
        'C#3+C#5:3 G#4:3 E4:2 G#4:8',
      ],
    },
    {
      drums: {
        crash:     'o... .... .... .... | .... .... .... .... | .... .... .... .... | .... .... .... ....',
        hatOpen:   '.... .... .... .... | .o.. .... .... ....',
        hatClosed: 'x.gx .gx. x.gx .3x. | x..x .gx. x33x .3x2',
        rim:       '...o .... .... ..o. | .... .... .o.. ...o',
        snareAlt:  '.... .... .... .... | .... .... .... ..og',
        snare:     '.... .... X... .... | .... .... .... X...',
        kick:      'X... ..x. .... ..x. | ...x ..x. ..x. ....',
      },
      bass: [
        'F#1:6 F#1:4 ~F#2:2 ~C#3:2 F#1:2',
        '.:3 A1:3 A1:2 ~A2:2 G#1:2 ~G#2:2 ~E2:2',
        'D2:6 D2:4 ~D3:2 ~A2:2 D2:2',
        '.:3 C#2:3 C#2:2 ~C#3:2 E2:2 ~B2:2 ~G#1:2',
      ],
      synth: {
        voicings: ['F#3+A3+C#4+G#4', 'F#3+A3+C#4+E4', 'F#3+A3+D4+F#4', 'G#3+C#4+E4+G#4'],
        rhythm: 'x--- ---- ---- ----',
      },
      epiano: [
        'F#4+C#6:3 A5:3 F#5:2 D6:3 C#6:3 A5:2',
        'F#4+C#6:3 A5:3 F#5:2 G#5:4 A5:4',
        'D4+D6:3 A5:3 F#5:2 E6:3 D6:3 A5:2',
        'C#4+C#6:3 G#5:3 E5:2 G#5:8',
      ],
    },
  ],
};
