import { setImmediate } from 'node:timers/promises';

import { createFakeStorage } from '../../../dev/storage.fake';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { createTestServices } from '../../../dev/testing/testServices';
import { createSettingsService } from '../settingsService';

const DEFAULTS = {
  haptics: true,
  countInBars: 1,
  metronomeVolume: 70,
  keyboardOctaves: {},
  latencyCalibration: {},
  dismissedHints: [],
};

function createTestSettings(value?: string) {
  const storage = createFakeStorage(value ? { settings: value } : {});
  const { clock, reportError } = createTestServices();
  const settings = createSettingsService({ storage, clock, reportError });
  return {
    clock,
    storage,
    settings,
    getStoredFields: () => JSON.parse(storage.getValues().settings),
  };
}

describe('loading', () => {
  it.each([undefined, '{"haptics":fal', 'null', '[false]', '7'])(
    'uses the defaults for the value %s',
    async value => {
      const { settings } = createTestSettings(value);
      await settings.load();

      expect(settings.store.getState()).toEqual(DEFAULTS);
    },
  );

  it('falls back field by field', async () => {
    const { settings } = createTestSettings(
      JSON.stringify({
        haptics: false,
        countInBars: 3,
        metronomeVolume: '20',
        keyboardOctave: 2,
        keyboardOctaves: { bass: -2, synth: 7 },
        latencyCalibration: { speaker: -5, wireless: 200 },
        dismissedHints: ['unknown', 'padVelocity'],
      }),
    );
    await settings.load();

    expect(settings.store.getState()).toEqual({
      haptics: false,
      countInBars: 1,
      metronomeVolume: 70,
      keyboardOctave: 2,
      keyboardOctaves: { bass: -2 },
      latencyCalibration: { wireless: 200 },
      dismissedHints: ['padVelocity'],
    });
  });

  it('keeps a change made while it loads', async () => {
    const { settings } = createTestSettings('{"countInBars":2}');
    const load = settings.load();
    settings.update({ countInBars: 0 });
    await load;

    expect(settings.store.getState().countInBars).toBe(0);
  });
});

describe('writing', () => {
  it('keeps the stored fields after a failed load', async () => {
    const { settings, storage, getStoredFields } = createTestSettings(
      '{"countInBars":2,"laterField":1}',
    );
    storage.injectFaults(() => 'fail');
    await settings.load();
    storage.clearFaults();
    settings.update({ haptics: false });
    await settings.flush();

    expect(getStoredFields()).toEqual({
      countInBars: 2,
      laterField: 1,
      haptics: false,
    });
  });

  it('applies the stored fields with the first write after a failed load', async () => {
    const { settings, storage } = createTestSettings('{"countInBars":2}');
    storage.injectFaults((_, index) => (index === 0 ? 'fail' : undefined));
    await settings.load();
    settings.update({ haptics: false });
    await settings.flush();

    expect(settings.store.getState()).toMatchObject({
      countInBars: 2,
      haptics: false,
    });
  });

  it('reports a write that never answers', async () => {
    const { settings, storage, clock } = createTestSettings();
    storage.injectFaults(({ method }) =>
      method === 'setItem' ? 'delay' : undefined,
    );
    settings.update({ haptics: false });
    await setImmediate();
    clock.advance(10_000);
    await setImmediate();

    expect(settings.store.getState().writeFailure).toBe('storageFailed');
  });

  it('stores a burst of changes in one write', async () => {
    const { settings, storage, getStoredFields } = createTestSettings();
    for (let metronomeVolume = 0; metronomeVolume <= 50; metronomeVolume += 1) {
      settings.update({ metronomeVolume });
    }
    await settings.flush();

    expect(getStoredFields()).toEqual({ metronomeVolume: 50 });
    expect(storage.calls.map(({ method }) => method)).toEqual([
      'getItem',
      'setItem',
    ]);
  });

  it('reports a failed write, applies the change and stores it with the next', async () => {
    const { settings, storage, getStoredFields } = createTestSettings();
    storage.injectFaults(() => 'full');
    settings.update({ haptics: false });
    await settings.flush();
    expect(settings.store.getState()).toMatchObject({
      haptics: false,
      writeFailure: 'storageFull',
    });

    storage.clearFaults();
    settings.update({ countInBars: 0 });
    await settings.flush();
    expect(settings.store.getState().writeFailure).toBeUndefined();
    expect(getStoredFields()).toEqual({ haptics: false, countInBars: 0 });
  });
});

it.each([
  [true, 1],
  [false, 0],
])(
  'acceptance check 2: after a restart with haptics %s, a pad sounds and fires %i haptics',
  async (haptics, expectedCount) => {
    const services = createTestServices();
    const settings = createSettingsService(services);
    settings.update({ haptics });
    await settings.flush();

    const { recorder, clock, listVoices } = await openTestEditor({ services });
    recorder.hitPad('kick', 100, clock.getTimeMs());

    expect(listVoices(/kick/)).toHaveLength(1);
    expect(services.haptics.impactCount).toBe(expectedCount);
  },
);
