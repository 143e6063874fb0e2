import type { Beat } from '../../src/core/beat';
import {
  FREE_SAMPLE_BEATS,
  generateBeats,
  PRO_SAMPLE_BEATS,
} from '../sampleBeats';
import type { Faults } from './faults';

const LARGE_LIBRARY_BEAT_COUNT = 500;

export interface Scenario extends Partial<Faults> {
  subscription?: 'active' | 'expired';
  isStoreUnreachable?: boolean;
  hasScreenReader?: boolean;
  /** A scenario with beats has its own database, seeded on the first visit. */
  library?: { name: string; createBeats(): Beat[] };
}

/** The values of `?scenario=`. */
const SCENARIOS = new Map<string, Scenario>(
  Object.entries<Scenario>({
    pro: { subscription: 'active' },
    'pro-lapsed': {
      subscription: 'expired',
      library: { name: 'pro-lapsed', createBeats: () => PRO_SAMPLE_BEATS },
    },
    'save-limit': {
      library: { name: 'save-limit', createBeats: () => FREE_SAMPLE_BEATS },
    },
    'sample-library': {
      library: { name: 'sample-library', createBeats: () => PRO_SAMPLE_BEATS },
    },
    'large-library': {
      library: {
        name: 'large-library',
        createBeats: () => generateBeats(LARGE_LIBRARY_BEAT_COUNT),
      },
    },
    'store-unreachable': { isStoreUnreachable: true },
    'storage-full': { isStorageFull: true },
    'storage-unreadable': { isStorageUnreadable: true },
    'audio-failure': { isAudioFailing: true },
    'sample-failure': { isSampleLoadingFailing: true },
    'screen-reader': { hasScreenReader: true },
  }),
);

function getScenario(name: string): Scenario {
  const scenario = SCENARIOS.get(name);
  if (scenario === undefined) {
    throw new Error(
      `Unknown scenario "${name}". Expected any of these, separated by commas: ` +
        `${[...SCENARIOS.keys()].join(', ')}.`,
    );
  }
  return scenario;
}

/** Merges a comma-separated list of scenarios. Where two conflict, the later wins. */
export function parseScenario(names: string): Scenario {
  return names
    .split(',')
    .map(name => name.trim().toLowerCase())
    .filter(name => name !== '')
    .reduce((merged, name) => ({ ...merged, ...getScenario(name) }), {});
}
