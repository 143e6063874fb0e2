import type { StoreApi } from 'zustand/vanilla';

/** A store that only its owner writes. Components read it with zustand's `useStore`. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;
