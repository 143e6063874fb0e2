import { FREE_BEAT_LIMIT } from '../../billing/gating';
import type { PaywallReason } from '../../billing/paywallReason';
import { INSTRUMENTS, KITS, PRESETS } from '../../sounds/catalog';

/** Why the Paywall opened, and what the user can do without Pro. */
export function getReasonText(
  reason: PaywallReason,
  savedCount: number,
): {
  title: string;
  detail: string;
} {
  const deleteCount = savedCount - FREE_BEAT_LIMIT + 1;
  const limitAdvice = `Deleting ${deleteCount > 1 ? `${deleteCount} beats` : 'a beat'} makes room. Pro has no limit.`;
  switch (reason.kind) {
    case 'kit':
      return {
        title: `${KITS[reason.kitId].name} is a Pro kit.`,
        detail: `${KITS.core.name} stays free.`,
      };
    case 'borrowedPad':
      return {
        title: `${KITS[reason.kitId].name} pads need Pro.`,
        detail: `${KITS.core.name} and your own sounds stay free.`,
      };
    case 'instrument':
      return {
        title: `${INSTRUMENTS[reason.instrumentId].name} needs Pro.`,
        detail: `${INSTRUMENTS.bass.name} stays free.`,
      };
    case 'preset':
      return {
        title: `${PRESETS[reason.presetId].name} is a Pro sound.`,
        detail: `${PRESETS.finger.name} stays free.`,
      };
    case 'lockedTrack':
      return {
        title: 'This beat has Pro sounds.',
        detail: 'They still play. Changing their tracks needs Pro.',
      };
    case 'export':
      return {
        title: 'Export needs Pro.',
        detail: 'Send beat, in a saved beat’s menu, stays free.',
      };
    case 'beatLimit':
      return {
        title: `Free keeps ${FREE_BEAT_LIMIT} beats.`,
        detail: limitAdvice,
      };
    case 'import':
      return {
        title: 'No room for these beats.',
        detail: `Free keeps ${FREE_BEAT_LIMIT} beats. ${limitAdvice}`,
      };
  }
}
