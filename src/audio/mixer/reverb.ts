import type { ReverbSize } from '../../core/beat';
import { convertDecibelsToGain } from '../../core/gain';
import { type AudioNode, SAMPLE_RATE } from '../webAudio';
import { type GraphBuilder, MONO } from './graphBuilder';

interface ReverbDesign {
  /** The time to fall by 60 dB, below and above `DAMPING_FREQUENCY_HZ`. */
  decaySeconds: number;
  trebleDecaySeconds: number;
  predelayFrameCount: number;
  /**
   * One delay for each stage. They roughly halve, which spreads the echoes
   * evenly, and were chosen by a search for the least repetition in the
   * spectrogram. The short last stage leaves the two outputs uncorrelated.
   */
  stageFrameCounts: readonly number[];
}

const REVERB_DESIGNS: Record<ReverbSize, ReverbDesign> = {
  room: {
    decaySeconds: 1,
    trebleDecaySeconds: 0.5,
    predelayFrameCount: 350,
    stageFrameCounts: [
      19828, 10335, 5596, 3207, 1994, 1082, 539, 277, 173, 107, 51, 26,
    ],
  },
  hall: {
    decaySeconds: 2.5,
    trebleDecaySeconds: 1.2,
    predelayFrameCount: 1000,
    stageFrameCounts: [
      49730, 25466, 14041, 8036, 4725, 2771, 1597, 850, 457, 198, 105, 45, 23,
    ],
  },
};

/** The input's band, which keeps the bass clear and the cymbals smooth. */
const LOW_CUT_HZ = 160;
const HIGH_CUT_HZ = 9000;
const DAMPING_FREQUENCY_HZ = 4000;
/** A stage that would lose less treble than this has no filter. */
const MIN_DAMPING_DB = 1.5;

/** The two signals that pass from stage to stage. */
interface StageInputs {
  direct: AudioNode;
  delayed: AudioNode;
}

function getDecayDb(frameCount: number, decaySeconds: number): number {
  return (-60 * frameCount) / SAMPLE_RATE / decaySeconds;
}

/** The response ends here, about 60 dB below its start. */
export function getReverbTailSeconds(size: ReverbSize): number {
  const { predelayFrameCount, stageFrameCounts } = REVERB_DESIGNS[size];
  const frameCount = stageFrameCounts.reduce((sum, count) => sum + count);
  return (predelayFrameCount + frameCount) / SAMPLE_RATE;
}

function createOutput(
  { context }: GraphBuilder,
  pan: number,
  destination: AudioNode,
): AudioNode {
  const panner = context.createStereoPanner();
  panner.pan.value = pan;
  panner.connect(destination);
  return panner;
}

/**
 * Returns the input of a wet-only reverb whose midrange is as loud as its input.
 *
 * The phone has no feedback and its convolver is too slow, so this is a chain
 * of butterflies. Each delays one of two signals and passes on their sum and
 * their difference, which doubles the echo count and keeps the spectrum flat.
 */
export function createReverb(
  builder: GraphBuilder,
  size: ReverbSize,
  destination: AudioNode,
): AudioNode {
  const design = REVERB_DESIGNS[size];
  // Built from the outputs to the input.
  let next: StageInputs = {
    direct: createOutput(builder, -1, destination),
    delayed: createOutput(builder, 1, destination),
  };
  let nextDecayGain = 1;
  let makeupGain = 1;

  for (const frameCount of [...design.stageFrameCounts].reverse()) {
    // sum = −(direct + delayed) / 2, and difference = sum + delayed.
    const difference = builder.createGain(MONO, nextDecayGain, next.delayed);
    const sum = builder.createGain(MONO, -0.5, difference, next.direct);
    const delay = builder.createDelay(MONO, frameCount);
    delay.connect(sum);
    delay.connect(difference);
    next = { direct: sum, delayed: delay };

    const decayDb = getDecayDb(frameCount, design.decaySeconds);
    const dampingDb =
      decayDb - getDecayDb(frameCount, design.trebleDecaySeconds);
    if (dampingDb >= MIN_DAMPING_DB) {
      const shelf = builder.createFilter(
        'highshelf',
        DAMPING_FREQUENCY_HZ,
        delay,
      );
      shelf.gain.value = -dampingDb;
      next.delayed = shelf;
    }
    nextDecayGain = convertDecibelsToGain(decayDb);
    makeupGain *= 2 / Math.hypot(1, nextDecayGain);
  }

  const predelay = builder.createDelay(MONO, design.predelayFrameCount);
  predelay.connect(next.direct);
  predelay.connect(builder.createGain(MONO, nextDecayGain, next.delayed));
  const highCut = builder.createFilter('lowpass', HIGH_CUT_HZ, predelay);
  const lowCut = builder.createFilter('highpass', LOW_CUT_HZ, highCut);
  return builder.createGain(MONO, makeupGain, lowCut);
}
