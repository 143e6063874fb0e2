// Users have stores in this format. Never edit the fixture: when the format
// changes, migrate it in the app and add a fixture for the new format.
import { createFakeStorage } from '../../../dev/storage.fake';
import { createTestServices } from '../../../dev/testing/testServices';
import {
  createApplication,
  startApplication,
} from '../../app/createApplication';
import fixture from './fixtures/format1.json';

const FULL_BEAT_ID = '3f2b8c1e-5a47-4d09-9c63-7e1f0a2b4d58';
const MINIMAL_BEAT_ID = 'b7d40a96-12ce-4f3b-8a75-c09e6d3f2a11';

async function launchOnFixture() {
  const storage = createFakeStorage(
    Object.fromEntries(
      Object.entries(fixture).map(([key, value]) => [
        key,
        JSON.stringify(value),
      ]),
    ),
  );
  const services = createTestServices();
  services.billing.setReachable(false);
  const application = createApplication({ ...services, storage });
  await startApplication(application);
  return application;
}

describe('a store in format 1', () => {
  it('lists its beats with their details', async () => {
    const { library } = await launchOnFixture();

    expect(library.store.getState().entries).toMatchObject([
      {
        id: FULL_BEAT_ID,
        name: 'Señal "nocturna" 🥁',
        updatedAtMs: Date.UTC(2027, 0, 5, 8),
        details: {
          bpm: 92,
          bars: 2,
          kitId: 'trap',
          summary: {
            stepCount: 32,
            kickMask: 0x1,
            snareMask: 0x10,
            hatMask: 0x80000000,
            noteMask: 0x107,
          },
        },
      },
      { id: MINIMAL_BEAT_ID, name: 'Beat 1' },
    ]);
  });

  it.each([
    ['every optional field', FULL_BEAT_ID],
    ['no optional field', MINIMAL_BEAT_ID],
  ] as const)('opens a beat with %s', async (_, beatId) => {
    const { library } = await launchOnFixture();

    expect(await library.readBeat(beatId)).toEqual(fixture[`beat/${beatId}`]);
  });

  it('resumes its draft', async () => {
    const { editor, library } = await launchOnFixture();

    expect(library.store.getState().saveStatus).toBe('edited');
    expect(editor.getBeat()).toMatchObject({ id: MINIMAL_BEAT_ID, bpm: 133 });
  });

  it('restores its settings', async () => {
    const { settings } = await launchOnFixture();

    expect(settings.store.getState()).toMatchObject(fixture.settings);
  });

  it('keeps Pro while the store is unreachable', async () => {
    const { proAccess } = await launchOnFixture();

    expect(proAccess.isPro()).toBe(true);
  });
});
