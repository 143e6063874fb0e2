import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../core/readonlyStore';
import type { SampleCache } from './sampleCache';
import type { SoundBank } from './soundBank';
import { listSampleSources, type SoundSelection } from './soundSelection';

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

  async function loadBank(selection: SoundSelection): Promise<SoundBank> {
    const samples = await cache.load(listSampleSources(selection));
    return { ...selection, samples };
  }

  async function loadSelection(
    selection: SoundSelection | undefined,
  ): Promise<void> {
    currentSelection = selection;
    if (selection === undefined) {
      store.setState({ status: 'idle', bank: undefined });
      await cache.load([]);
      return;
    }
    function setStateIfCurrent(state: Partial<SoundState>): void {
      if (selection === currentSelection) {
        store.setState(state);
      }
    }

    setStateIfCurrent({ status: 'loading' });
    // An instrument takes several times longer than a kit, so the pads do not wait for it.
    if (store.getState().bank === undefined) {
      loadBank({ ...selection, presetIds: {} }).then(
        bank => setStateIfCurrent({ bank }),
        // The complete load below reports the failure.
        () => {},
      );
    }
    setStateIfCurrent(
      await loadBank(selection).then(
        (bank): SoundState => ({ status: 'ready', bank }),
        (): Partial<SoundState> => ({ status: 'failed' }),
      ),
    );
  }

  return {
    store,
    select(selection) {
      if (!isEqual(selection, currentSelection)) {
        void loadSelection(selection);
      }
    },
    retry: () => void loadSelection(currentSelection),
  };
}
