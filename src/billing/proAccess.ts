import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../core/readonlyStore';
import type { EntitlementService } from './entitlementService';
import { type GatedChange, isProRequired } from './gating';

interface ProAccessState {
  /** Set from a refused action until the Paywall has closed. */
  paywallRequest: { action?: () => void } | null;
}

export interface ProAccess {
  store: ReadonlyStore<ProAccessState>;
  isPro(): boolean;
  /** Runs `action` now with Pro. Otherwise opens the Paywall and runs it after a purchase. */
  requirePro(action?: () => void): void;
  /** The editor's change guard. A refusal opens the Paywall. */
  isChangeAllowed(change: GatedChange, retry: () => void): boolean;
  /** Called once the Paywall has closed, so that the deferred action can navigate. */
  settlePaywallRequest(): void;
}

export function createProAccess({
  entitlement,
}: {
  entitlement: Pick<EntitlementService, 'store'>;
}): ProAccess {
  const store = createStore<ProAccessState>(() => ({ paywallRequest: null }));

  function isPro(): boolean {
    return entitlement.store.getState().isPro;
  }

  function requirePro(action?: () => void): void {
    if (isPro()) {
      action?.();
    } else if (store.getState().paywallRequest === null) {
      store.setState({ paywallRequest: { action } });
    }
  }

  function isChangeAllowed(change: GatedChange, retry: () => void): boolean {
    if (isPro() || !isProRequired(change)) {
      return true;
    }
    requirePro(retry);
    return false;
  }

  function settlePaywallRequest(): void {
    const { paywallRequest } = store.getState();
    store.setState({ paywallRequest: null });
    if (isPro()) {
      paywallRequest?.action?.();
    }
  }

  return { store, isPro, requirePro, isChangeAllowed, settlePaywallRequest };
}
