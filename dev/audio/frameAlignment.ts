import {
  type AudioBufferSourceNode,
  type BaseAudioContext,
  SAMPLE_RATE,
} from '../../src/audio/webAudio';

/** Makes sources start on a whole frame, as on the phone. Web Audio interpolates. */
export function truncateStartTimes<Context extends BaseAudioContext>(
  context: Context,
): Context {
  const createBufferSource = context.createBufferSource.bind(context);
  context.createBufferSource = (): AudioBufferSourceNode => {
    const source = createBufferSource();
    const start = source.start.bind(source);
    source.start = (time, offsetSeconds) =>
      start(
        time && Math.floor(time * SAMPLE_RATE) / SAMPLE_RATE,
        offsetSeconds,
      );
    return source;
  };
  return context;
}
