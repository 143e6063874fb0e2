// Users have stores in this format. Never edit the fixture: when the format
// changes, migrate it in the app and add a fixture for the new format.
import fixture from './fixtures/format1.json';
import { launchOnFixture } from './launchOnFixture';

const FULL_BEAT_ID = '3f2b8c1e-5a47-4d09-9c63-7e1f0a2b4d58';
const MINIMAL_BEAT_ID = 'b7d40a96-12ce-4f3b-8a75-c09e6d3f2a11';

describe('a store in format 1', () => {
  it('lists its beats with their details', async () => {
    const { library } = await launchOnFixture(fixture);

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
            kickMask: 0x1,
            snareMask: 0x10,
            hatMask: 0,
            noteMask: 0x107,
          },
        },
      },
      { id: MINIMAL_BEAT_ID, name: 'Beat 1' },
    ]);
  });

  it('opens a beat with every optional field as section A', async () => {
    const { library } = await launchOnFixture(fixture);
    const storedBeat = structuredClone(fixture[`beat/${FULL_BEAT_ID}`]);
    // Format 2 stores no default.
    delete storedBeat.tracks[0].voiceMixes.kick.muted;

    expect(await library.readBeat(FULL_BEAT_ID)).toEqual({
      ...storedBeat,
      schemaVersion: 2,
      bars: undefined,
      tracks: storedBeat.tracks.map(track => ({ ...track, steps: undefined })),
      sections: [
        {
          id: 'A',
          bars: 2,
          notes: {
            drums: [
              { tick: 0, voice: 'kick', velocity: 127 },
              { tick: 960, voice: 'snare', velocity: 100 },
              { tick: 1680, voice: 'snare', velocity: 60, ghost: true },
              {
                tick: 7440,
                voice: 'hatClosed',
                velocity: 80,
                ratchetCount: 3,
                probability: 50,
              },
            ],
            bass: [
              { tick: 0, midiNote: 36, velocity: 100, durationTicks: 720 },
            ],
            epiano: [
              { tick: 1920, midiNote: 60, velocity: 100 },
              { tick: 1920, midiNote: 63, velocity: 100 },
            ],
          },
        },
      ],
    });
  });

  it('opens a beat with no optional field', async () => {
    const { library } = await launchOnFixture(fixture);

    expect((await library.readBeat(MINIMAL_BEAT_ID)).sections).toEqual([
      {
        id: 'A',
        bars: 1,
        notes: { drums: [{ tick: 0, voice: 'kick', velocity: 100 }] },
      },
    ]);
  });

  it('keeps its beats and its draft in format 1 when they are only read', async () => {
    const { library, storage, initialValues } = await launchOnFixture(fixture);
    await library.readBeat(FULL_BEAT_ID);
    await library.openBeat(MINIMAL_BEAT_ID);
    await library.flushDraft();

    expect(storage.getValues()).toEqual({
      ...initialValues,
      index: expect.any(String),
    });
  });

  it('resumes its draft', async () => {
    const { editor, library } = await launchOnFixture(fixture);

    expect(library.store.getState().saveStatus).toBe('edited');
    expect(editor.getBeat()).toMatchObject({ id: MINIMAL_BEAT_ID, bpm: 133 });
  });

  it('restores its settings', async () => {
    const { settings } = await launchOnFixture(fixture);

    expect(settings.store.getState()).toMatchObject(fixture.settings);
  });

  it('keeps Pro while the store is unreachable', async () => {
    const { proAccess } = await launchOnFixture(fixture);

    expect(proAccess.isPro()).toBe(true);
  });
});
