import type { AudioContext } from 'react-native-audio-api';

/** Implements `AudioContext.waitUntilTime` with a silent source that ends then. */
export function waitUntilAudioTime(
  context: AudioContext,
  timeSeconds: number,
): Promise<void> {
  return new Promise(resolve => {
    const source = context.createConstantSource();
    source.offset.value = 0;
    source.connect(context.destination);
    // The callback retains `source`, which would lose it when garbage-collected.
    source.onEnded = () => {
      source.onEnded = null;
      resolve();
    };
    source.start(timeSeconds);
    source.stop(timeSeconds);
  });
}
