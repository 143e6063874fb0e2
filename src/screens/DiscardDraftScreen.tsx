import { DiscardDraftSheet } from '../features/library/DiscardDraftSheet';

export function DiscardDraftScreen() {
  return <DiscardDraftSheet />;
}
