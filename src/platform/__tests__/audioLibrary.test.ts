import OfflineAudioContext from 'react-native-audio-api/src/core/OfflineAudioContext';
import { createWorkletRuntime } from 'react-native-worklets';

jest.mock('react-native', () => ({
  Platform: { OS: 'android' },
  TurboModuleRegistry: { get: () => ({ install() {} }) },
}));
jest.mock('react-native-worklets', () => ({ createWorkletRuntime: jest.fn() }));

it('creates no worklet runtime for an offline context', () => {
  globalThis.createOfflineAudioContext = () => ({ destination: {} });
  expect(new OfflineAudioContext(2, 128, 44100).destination).toBeDefined();
  expect(createWorkletRuntime).not.toHaveBeenCalled();
});
