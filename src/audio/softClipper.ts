import { clipSoftly } from '../core/gain';
import type { AudioNode, BaseAudioContext } from './webAudio';

/** A WaveShaper's curve covers ±1, so the input is scaled down to represent ±4. */
const INPUT_RANGE = 4;
const KNEE = 0.7;
const CEILING = 0.98;
/** Odd, so that silence maps to exactly zero. */
const CURVE_LENGTH = 2049;

/**
 * Returns the input of a clipper that feeds `destination`. The phone's engine
 * has no compressor, and it distorts any block that exceeds full scale.
 */
export function createSoftClipper(
  context: BaseAudioContext,
  destination: AudioNode,
): AudioNode {
  const input = context.createGain();
  input.gain.value = 1 / INPUT_RANGE;
  const shaper = context.createWaveShaper();
  shaper.curve = Float32Array.from({ length: CURVE_LENGTH }, (_, index) =>
    clipSoftly(
      ((index / (CURVE_LENGTH - 1)) * 2 - 1) * INPUT_RANGE,
      KNEE,
      CEILING,
    ),
  );
  input.connect(shaper);
  shaper.connect(destination);
  return input;
}
