import isEqual from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';

import { findSection, getNotes } from '../core/beat';
import type { ReadonlyStore } from '../core/readonlyStore';
import { TRACK_KINDS } from '../core/soundIds';
import type { EntitlementService } from './entitlementService';
import { type GatedChange, isProRequired } from './gating';
import { getChangeReason, type PaywallReason } from './paywallReason';

interface ProAccessState {
  /** Set from a refused action until the Paywall has closed. */
  paywallRequest: { reason: PaywallReason; action?: () => void } | null;
}

export interface ProAccess {
  store: ReadonlyStore<ProAccessState>;
  isPro(): boolean;
  /**
   * Runs `action` now with Pro. Otherwise opens the Paywall and runs it after a
   * purchase, so an action that removes work must ask for confirmation itself.
   */
  requirePro(reason: PaywallReason, action?: () => void): void;
  /** The editor's change guard. A refusal opens the Paywall. */
  isChangeAllowed(change: GatedChange, retry: () => void): boolean;
  /** Called once the Paywall has closed, so that the deferred action can navigate. */
  settlePaywallRequest(): void;
}

/** True for an edit that leaves every existing note as it is. Undo and redo are never deferred. */
function isSafeToDefer({ before, after, origin }: GatedChange): boolean {
  return (
    origin === 'edit' &&
    before.sections.every(section => {
      const editedSection = findSection(after, section.id);
      return (
        editedSection !== undefined &&
        TRACK_KINDS.every(kind => {
          const editedNotes = getNotes(editedSection, kind);
          return getNotes(section, kind).every(note =>
            editedNotes.some(
              edited => edited.tick === note.tick && isEqual(edited, note),
            ),
          );
        })
      );
    })
  );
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

  function requirePro(reason: PaywallReason, action?: () => void): void {
    if (isPro()) {
      action?.();
    } else if (store.getState().paywallRequest === null) {
      store.setState({ paywallRequest: { reason, action } });
    }
  }

  function isChangeAllowed(change: GatedChange, retry: () => void): boolean {
    if (isPro() || !isProRequired(change)) {
      return true;
    }
    requirePro(
      getChangeReason(change),
      isSafeToDefer(change) ? retry : undefined,
    );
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
