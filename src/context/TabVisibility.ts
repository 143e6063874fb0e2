import { createContext, useContext } from 'react';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../core/readonlyStore';

/**
 * Whether the surrounding editor tab is the one shown; true outside the tabs.
 * It is a store, so that a tab switch renders only what asks for it.
 */
export const TabVisibilityContext = createContext<ReadonlyStore<boolean>>(
  createStore(() => true),
);

export function useTabVisibility(): ReadonlyStore<boolean> {
  return useContext(TabVisibilityContext);
}
