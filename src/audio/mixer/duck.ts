import { type AudioNode, type GainNode, SAMPLE_RATE } from '../webAudio';
import { type GraphBuilder, MONO, type Transition } from './graphBuilder';

const ATTACK_FRAME_COUNT = 220;
/** The part of a dip that passes before the level starts to recover. */
const HOLD_RATIO = 0.15;

/** A dip lasts an eighth note. */
export function getDipSeconds(bpm: number): number {
  return 30 / bpm;
}

let lastDip = new Float32Array(0);

/** One dip, from 0 to 1 at full depth and back. The caller must not change it. */
export function getDip(bpm: number): Float32Array {
  const frameCount = Math.round(getDipSeconds(bpm) * SAMPLE_RATE);
  if (lastDip.length !== frameCount) {
    lastDip = new Float32Array(frameCount);
    const holdFrameCount = Math.round(frameCount * HOLD_RATIO);
    for (let frame = 0; frame < frameCount; frame += 1) {
      const phase =
        frame < holdFrameCount
          ? frame / ATTACK_FRAME_COUNT
          : (frameCount - frame) / (frameCount - holdFrameCount);
      lastDip[frame] = phase < 1 ? phase * phase * (3 - 2 * phase) : 1;
    }
  }
  return lastDip;
}

/**
 * Turns dips, played into its input as audio, into gain changes. Parameter
 * events would not do: the phone holds 64, and only in the order of their times.
 */
export interface Ducker {
  /** Undefined while no channel ducks. */
  getInput(): AudioNode | undefined;
  /** Returns a function that sets how much a full dip takes off the gain of `fader`. */
  addFader(fader: GainNode): (depth: number, transition: Transition) => void;
}

function createEnvelope(builder: GraphBuilder) {
  const output = builder.createGain(MONO, 1);
  // The identity within ±1, so that overlapping dips go no deeper than one.
  const clipper = builder.context.createWaveShaper();
  clipper.curve = Float32Array.of(-1, 1);
  clipper.connect(output);
  const input = builder.createGain(MONO, 1, clipper);
  return { input, output, stopRunning: builder.keepRunning(input) };
}

export function createDucker(builder: GraphBuilder): Ducker {
  let envelope: ReturnType<typeof createEnvelope> | undefined;
  let duckedFaderCount = 0;

  function createDepth(fader: GainNode) {
    envelope ??= createEnvelope(builder);
    const { output, stopRunning } = envelope;
    const depth = builder.createGain(MONO, 0);
    output.connect(depth);
    depth.connect(fader.gain);
    duckedFaderCount += 1;
    function remove(): void {
      // On the phone a parameter keeps a raw pointer to each of its inputs.
      depth.disconnect(fader.gain);
      output.disconnect(depth);
      duckedFaderCount -= 1;
      if (duckedFaderCount === 0) {
        stopRunning();
        envelope = undefined;
      }
    }
    return { gain: depth.gain, remove };
  }

  return {
    getInput: () => envelope?.input,
    addFader(fader) {
      const getDepth = builder.createOptionalNodes(() => createDepth(fader));
      return (depth, transition) => {
        const gain = getDepth(depth > 0)?.gain;
        if (gain !== undefined) {
          builder.setParameter(gain, -depth, transition);
        }
      };
    },
  };
}
