import { SaveSheet } from '../features/library/SaveSheet';

export function SaveScreen() {
  return <SaveSheet />;
}
