import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../core/readonlyStore';
import type { SampleCache } from './sampleCache';
import {
  listSampleFiles,
  type SoundBank,
  type SoundSelection,
} from './soundBank';

export interface SoundState {
  status: 'idle' | 'loading' | 'ready' | 'failed';
  /** The last bank that loaded. It keeps sounding until the next one replaces it. */
  bank: SoundBank | undefined;
}

export interface SoundLoader {
  store: ReadonlyStore<SoundState>;
  /** Loads `selection`, unless it is already selected. Undefined frees every sample. */
  select(selection: SoundSelection | undefined): void;
  retry(): void;
}

export function createSoundLoader(cache: SampleCache): SoundLoader {
  const store = createStore<SoundState>(() => ({
    status: 'idle',
    bank: undefined,
  }));
  let currentSelection: SoundSelection | undefined;

  async function load(selection: SoundSelection | undefined): Promise<void> {
    currentSelection = selection;
    if (selection === undefined) {
      store.setState({ status: 'idle', bank: undefined });
      await cache.load([]);
      return;
    }
    store.setState({ status: 'loading' });
    const result = await cache.load(listSampleFiles(selection)).then(
      (samples): SoundState => ({
        status: 'ready',
        bank: { kitId: selection.kitId, samples },
      }),
      (): Partial<SoundState> => ({ status: 'failed' }),
    );
    if (selection === currentSelection) {
      store.setState(result);
    }
  }

  return {
    store,
    select(selection) {
      if (!isEqual(selection, currentSelection)) {
        void load(selection);
      }
    },
    retry: () => void load(currentSelection),
  };
}
