import type { Microphone } from '../../src/sampler/microphone';
import { listChannels } from '../../src/samples/audioFileDecoder';

const BUFFER_FRAME_COUNT = 2048;
const CHANNEL_COUNT = 2;
/** The phone's recorder applies none of these either. */
const CONSTRAINTS = {
  audio: {
    autoGainControl: false,
    echoCancellation: false,
    noiseSuppression: false,
  },
};

function closeStream(stream: MediaStream | undefined): void {
  stream?.getTracks().forEach(track => track.stop());
}

export function createBrowserMicrophone(): Microphone {
  let stream: MediaStream | undefined;
  let context: AudioContext | undefined;
  return {
    async requestPermission() {
      try {
        closeStream(await navigator.mediaDevices.getUserMedia(CONSTRAINTS));
        return true;
      } catch (error) {
        // Any other error, such as a missing device, is for `start` to report.
        return (error as Error).name !== 'NotAllowedError';
      }
    },
    // A page cannot open the browser's settings.
    openPermissionSettings() {},
    async start({ onAudio }) {
      stream = await navigator.mediaDevices.getUserMedia(CONSTRAINTS);
      context = new AudioContext();
      const processor = context.createScriptProcessor(
        BUFFER_FRAME_COUNT,
        CHANNEL_COUNT,
      );
      processor.onaudioprocess = ({ inputBuffer }) =>
        onAudio(listChannels(inputBuffer), inputBuffer.sampleRate);
      context.createMediaStreamSource(stream).connect(processor);
      processor.connect(context.destination);
    },
    async stop() {
      closeStream(stream);
      await context?.close();
      stream = undefined;
      context = undefined;
    },
  };
}
