import { Linking } from 'react-native';
import { AudioManager, AudioRecorder } from 'react-native-audio-api';

import type { Microphone } from '../sampler/microphone';
import { listChannels } from '../samples/audioFileDecoder';
import { audioSession } from './audioSession';

/** About 43 ms, which is also the rate of the level meter. */
const BUFFER_FRAME_COUNT = 2048;
/** With one channel, iOS would drop the right input of a stereo interface. */
const CHANNEL_COUNT = 2;

let recorder: AudioRecorder | undefined;

function assertSuccess(result: { status: string; message?: string }): void {
  if (result.status === 'error') {
    throw new Error(`AudioRecorder failed: ${result.message}`);
  }
}

export const microphone: Microphone = {
  requestPermission: async () =>
    (await AudioManager.requestRecordingPermissions()) === 'Granted',
  openPermissionSettings: () => void Linking.openSettings(),
  async start({ onAudio, onFailure }) {
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playAndRecord',
      iosMode: 'default',
      iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
    });
    // At the device's own rate the library does not resample, which it does poorly.
    const sampleRate = AudioManager.getDevicePreferredSampleRate();
    recorder = new AudioRecorder();
    recorder.onError(({ message }) => onFailure(new Error(message)));
    assertSuccess(
      recorder.onAudioReady(
        {
          sampleRate,
          bufferLength: BUFFER_FRAME_COUNT,
          channelCount: CHANNEL_COUNT,
        },
        ({ buffer, numFrames }) => {
          const channels = listChannels(buffer).map(samples =>
            samples.subarray(0, numFrames),
          );
          onAudio(channels, sampleRate);
        },
      ),
    );
    assertSuccess(await recorder.start());
  },
  async stop() {
    const stopping = recorder;
    recorder = undefined;
    try {
      await stopping?.stop();
      stopping?.clearOnAudioReady();
      stopping?.clearOnError();
    } finally {
      audioSession.activate();
    }
  },
};
