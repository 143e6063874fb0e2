import { createContext, useContext } from 'react';

import type { AudioEngine } from '../audio/audioEngine';
import type { BeatFileService } from '../beatFiles/beatFileService';
import type { EntitlementService } from '../billing/entitlementService';
import type { ProAccess } from '../billing/proAccess';
import type { Clock } from '../core/services/clock';
import type { BeatEditor } from '../editor/beatEditor';
import type { SequencerStore } from '../editor/sequencerStore';
import type { ExportService } from '../export/exportService';
import type { LibraryService } from '../library/library';
import type { Recorder } from '../recording/recorder';
import type { Sampler } from '../sampler/sampler';
import type { SampleStore } from '../samples/sampleStore';
import type { SettingsService } from '../settings/settingsService';

/** The domain services of one app instance. They live outside React. */
export interface Application {
  beatFiles: BeatFileService;
  clock: Clock;
  editor: BeatEditor;
  engine: AudioEngine;
  entitlement: EntitlementService;
  exporter: ExportService;
  library: LibraryService;
  proAccess: ProAccess;
  recorder: Recorder;
  sampler: Sampler;
  sampleStore: SampleStore;
  sequencerStore: SequencerStore;
  settings: SettingsService;
}

export const ApplicationContext = createContext<Application | undefined>(
  undefined,
);

export function useApplication(): Application {
  const application = useContext(ApplicationContext);
  if (application === undefined) {
    throw new Error('useApplication requires an ApplicationContext provider');
  }
  return application;
}
