import { createContext, useContext, useLayoutEffect, useRef } from 'react';

import { systemClock } from '../core/services/clock';
import { createTapGuard, type TapGuard } from './tapGuard';

/** The default serves controls outside the navigator, such as the error screen's. */
export const TapGuardContext = createContext(createTapGuard(systemClock));

export function useTapGuard(): TapGuard {
  return useContext(TapGuardContext);
}

/**
 * Guards the latest touch whenever `contentKey` changes. Needed only where a
 * control stays mounted but changes its action, or where no press caused the change.
 */
export function useTapGuardOnChange(contentKey: unknown): void {
  const guard = useTapGuard();
  const previousKeyRef = useRef(contentKey);
  useLayoutEffect(() => {
    if (previousKeyRef.current !== contentKey) {
      previousKeyRef.current = contentKey;
      guard.guardTouch();
    }
  }, [guard, contentKey]);
}
