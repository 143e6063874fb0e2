import { TONE_RANGE } from '../../core/beat';
import type { AudioNode, GainNode } from '../webAudio';
import { type GraphBuilder, STEREO, type Transition } from './graphBuilder';

/** The lowest cutoff rings out by 60 dB in about half this time. */
export const TONE_TAIL_SECONDS = 0.1;

/** Each filter's cutoff moves exponentially as the tone goes from 0 to `fullTone`. */
const FILTERS = [
  { type: 'lowpass', fullTone: TONE_RANGE.min, fromHz: 16000, toHz: 250 },
  { type: 'highpass', fullTone: TONE_RANGE.max, fromHz: 30, toHz: 3000 },
] as const;

/**
 * Filters the connection from `input` to `output`, and returns a function that
 * sets the tone. A filter runs beside that connection and fades in an inverted
 * copy of it, so that it can be added and removed without a click.
 */
export function createTone(
  builder: GraphBuilder,
  input: GainNode,
  output: AudioNode,
): (tone: number, transition: Transition) => void {
  const setters = FILTERS.map(({ type, fullTone, fromHz, toHz }) => {
    let frequencyHz: number = fromHz;
    const getNodes = builder.createOptionalNodes(() => {
      const filter = builder.createFilter(type, frequencyHz, output);
      const filtered = builder.createGain(STEREO, 0, filter);
      const inverted = builder.createGain(STEREO, 0, output);
      input.connect(filtered);
      input.connect(inverted);
      function remove(): void {
        input.disconnect(filtered);
        input.disconnect(inverted);
      }
      return { filter, filtered, inverted, remove };
    });

    return (tone: number, transition: Transition) => {
      const amount = tone / fullTone;
      const isUsed = amount > 0;
      if (isUsed) {
        frequencyHz = fromHz * (toHz / fromHz) ** amount;
      }
      const nodes = getNodes(isUsed);
      if (nodes !== undefined) {
        builder.setParameter(nodes.filter.frequency, frequencyHz, transition);
        builder.setParameter(nodes.filtered.gain, isUsed ? 1 : 0, transition);
        builder.setParameter(nodes.inverted.gain, isUsed ? -1 : 0, transition);
      }
    };
  });
  return (tone, transition) =>
    setters.forEach(setTone => setTone(tone, transition));
}
