import { createAudioEngine } from '../audio/audioEngine';
import { addDecodeTimeout } from '../audio/decodeTimeout';
import { addPadSampleReader } from '../audio/padSampleReader';
import { createBeatFileService } from '../beatFiles/beatFileService';
import { createEntitlementService } from '../billing/entitlementService';
import { createProAccess } from '../billing/proAccess';
import type { Application } from '../context/ApplicationContext';
import { createBeat } from '../core/beat';
import { listSampleIds } from '../core/edits/padSounds';
import { createBeatEditor } from '../editor/beatEditor';
import { createSequencerStore } from '../editor/sequencerStore';
import { createExportService } from '../export/exportService';
import { getDefaultName } from '../library/beatNames';
import { createLibraryService } from '../library/libraryService';
import { createRecorder } from '../recording/recorder';
import { createSampler } from '../sampler/sampler';
import { createSampleStore } from '../samples/sampleStore';
import { createSettingsService } from '../settings/settingsService';
import { createBackgroundClock } from './createBackgroundClock';
import type { Services } from './services';
import { shareKeepAwake } from './shareKeepAwake';

/** Call when the app may be about to end. */
export function preserveWork({
  engine,
  library,
}: Pick<Application, 'engine' | 'library'>): void {
  // This ends the take, so that the draft includes it.
  engine.interrupt();
  void library.flushDraft();
}

export function createApplication(baseServices: Services): Application {
  const { clock } = baseServices;
  const sampleStore = createSampleStore(baseServices);
  const audio = addPadSampleReader(
    addDecodeTimeout(baseServices),
    sampleStore,
    clock,
  );
  const services = { ...baseServices, audio };
  const backgroundClock = createBackgroundClock(clock, services.lifecycle);
  const createKeepAwake = shareKeepAwake(services.keepAwake);
  const settings = createSettingsService(services);
  const entitlement = createEntitlementService(services);
  const proAccess = createProAccess({ entitlement });
  const editor = createBeatEditor(
    createBeat({
      id: services.createId(),
      name: getDefaultName([]),
      createdAt: new Date(clock.getTimeMs()).toISOString(),
    }),
    proAccess.isChangeAllowed,
  );
  const engine = createAudioEngine({
    ...services,
    beatStore: editor.store,
    keepAwake: createKeepAwake(),
    settingsStore: settings.store,
  });
  const library = createLibraryService({
    ...services,
    autosaveClock: backgroundClock,
    editor,
    proAccess,
  });
  const recorder = createRecorder({
    ...services,
    editor,
    engine,
    proAccess,
    settingsStore: settings.store,
  });
  const beatFiles = createBeatFileService({
    ...services,
    library,
    sampleStore,
  });
  const exporter = createExportService({
    ...services,
    keepAwake: createKeepAwake(),
  });
  const sampler = createSampler({
    ...services,
    clock: backgroundClock,
    editor,
    engine,
    keepAwake: createKeepAwake(),
    sampleStore,
  });

  // Undo can bring back any sample that the editor has held.
  editor.store.subscribe(({ beat }) =>
    sampleStore.retainSamples(listSampleIds(beat)),
  );
  // The new sample may be one that a pad was missing.
  sampleStore.subscribeToAdditions(engine.reloadSounds);
  services.lifecycle.subscribe(state => {
    if (state === 'background') {
      preserveWork({ engine, library });
    }
  });

  return {
    beatFiles,
    clock,
    editor,
    engine,
    entitlement,
    exporter,
    library,
    proAccess,
    recorder,
    sampler,
    sampleStore,
    sequencerStore: createSequencerStore(editor),
    settings,
  };
}

async function loadLibrary({
  library,
  sampleStore,
}: Application): Promise<void> {
  await library.load();
  const usedSampleIds = await library.listUsedSampleIds();
  if (usedSampleIds !== undefined) {
    // The next launch removes what this one could not.
    await sampleStore.removeUnusedSamples(usedSampleIds).catch(() => undefined);
  }
}

/** Reads what is stored. Each service reports its own failure in its store. */
export async function startApplication(
  application: Application,
): Promise<void> {
  await Promise.all([
    application.settings.load(),
    application.entitlement.start(),
    loadLibrary(application),
    application.sampler.removeTemporaryFiles(),
    application.exporter.removeExpiredFiles(),
  ]);
}
