import { SAMPLE_RATE } from '../../src/audio/webAudio';
import type { StereoSamples } from '../audio/audioImplementation';
import type { FakeStream } from '../audio/stream.fake';
import type { NativeStream } from './library';

const QUANTUM_FRAME_COUNT = 128;

function concatenate(chunks: Float32Array[], frameCount: number): Float32Array {
  const samples = new Float32Array(frameCount + QUANTUM_FRAME_COUNT);
  let offset = 0;
  for (const chunk of chunks) {
    samples.set(chunk, offset);
    offset += chunk.length;
  }
  return samples.subarray(0, frameCount);
}

/**
 * Runs the audio callback of `nativeStream` as time passes on `stream`. Returns
 * a function that reads everything rendered so far.
 */
export function createStreamRecorder(
  stream: FakeStream,
  nativeStream: NativeStream,
): () => StereoSamples {
  const leftChunks: Float32Array[] = [];
  const rightChunks: Float32Array[] = [];
  let renderedFrameCount = 0;

  const getElapsedFrameCount = () => stream.getTimeSeconds() * SAMPLE_RATE;

  function renderQuanta(totalQuantumCount: number): void {
    const frameCount =
      totalQuantumCount * QUANTUM_FRAME_COUNT - renderedFrameCount;
    if (frameCount > 0) {
      const left = new Float32Array(frameCount);
      const right = new Float32Array(frameCount);
      nativeStream.render(left.buffer, right.buffer, frameCount);
      leftChunks.push(left);
      rightChunks.push(right);
      renderedFrameCount += frameCount;
    }
  }

  stream.subscribe(() => {
    nativeStream.setStarted(stream.isRunning());
    renderQuanta(Math.floor(getElapsedFrameCount() / QUANTUM_FRAME_COUNT));
  });

  return () => {
    const frameCount = Math.ceil(getElapsedFrameCount());
    renderQuanta(Math.ceil(frameCount / QUANTUM_FRAME_COUNT));
    return {
      left: concatenate(leftChunks, frameCount),
      right: concatenate(rightChunks, frameCount),
    };
  };
}
