declare module 'fili' {
  interface BiquadCoefficients {
    a: number[];
    b: number[];
  }

  export type BiquadType =
    'lowpass' | 'highpass' | 'bandpass' | 'peak' | 'highshelf';

  export const IirCoeffs: new () => Record<
    BiquadType,
    (options: {
      Fs: number;
      Fc: number;
      Q: number;
      gain: number;
    }) => BiquadCoefficients
  >;

  export class IirFilter {
    constructor(cascade: BiquadCoefficients[]);
    singleStep(input: number): number;
  }
}

declare module 'soundfont2' {
  export class SoundFont2 {
    constructor(file: Uint8Array);
    samples: {
      data: Int16Array;
      header: {
        name: string;
        sampleRate: number;
        startLoop: number;
        endLoop: number;
      };
    }[];
  }
}
