import { TempoSheet } from '../features/editor/TempoSheet';

export function TempoScreen() {
  return <TempoSheet />;
}
