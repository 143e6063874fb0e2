import { AudioManager } from 'react-native-audio-api';

import { audioSession } from '../audioSession';

jest.mock('react-native-audio-api', () => ({
  AudioManager: {
    addSystemEventListener: jest.fn(),
    getDevicesInfo: jest.fn(),
    observeAudioInterruptions: jest.fn(),
    setAudioSessionOptions: jest.fn(),
  },
}));

beforeEach(() => jest.clearAllMocks());

it('acceptance check 3: selects the playback category, which ignores the silent switch', () => {
  audioSession.activate();
  expect(AudioManager.setAudioSessionOptions).toHaveBeenCalledWith({
    iosCategory: 'playback',
    iosMode: 'default',
  });
});

it('observes interruptions, so that iOS does not resume by itself', () => {
  audioSession.activate();
  expect(AudioManager.observeAudioInterruptions).toHaveBeenCalledWith(true);
});

it.each([
  ['interruption', { type: 'began' }, ['interrupted']],
  ['interruption', { type: 'ended', shouldResume: true }, []],
  ['routeChange', { reason: 'OldDeviceUnavailable' }, ['outputDisconnected']],
  ['routeChange', { reason: 'NewDeviceAvailable' }, ['routeChanged']],
])('reports %s %j as %j', (name, systemEvent, expectedEvents) => {
  const events = [];
  audioSession.subscribe(event => events.push(event));
  const listeners = new Map(AudioManager.addSystemEventListener.mock.calls);
  listeners.get(name)(systemEvent);
  expect(events).toEqual(expectedEvents);
});

it.each([
  [['Speaker'], [], 'speaker'],
  [['Headphones'], [], 'wired'],
  [['BluetoothA2DPOutput'], [], 'wireless'],
  [[], ['Built-in Earpiece', 'Built-in Speaker'], 'speaker'],
  [[], ['Built-in Speaker', 'Wired Headset'], 'wired'],
  [[], ['Built-in Speaker', 'Bluetooth A2DP'], 'wireless'],
  [[], ['Built-in Speaker', 'Other (11)'], 'wired'],
  [[], ['Built-in Speaker', 'Other (22)'], 'wired'],
  [[], ['Built-in Speaker', 'Other (23)'], 'wireless'],
  [[], ['Built-in Speaker', 'Other (26)'], 'wireless'],
  [[], ['Built-in Speaker', 'Other (27)'], 'wireless'],
  [[], ['Built-in Speaker', 'Other (18)', 'Other (24)'], 'speaker'],
])(
  'maps current outputs %j and available outputs %j to %s',
  async (current, available, expectedRoute) => {
    AudioManager.getDevicesInfo.mockResolvedValue({
      currentOutputs: current.map(category => ({ category })),
      availableOutputs: available.map(category => ({ category })),
    });
    expect(await audioSession.getOutputRoute()).toBe(expectedRoute);
  },
);
