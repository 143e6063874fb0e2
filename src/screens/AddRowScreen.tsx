import { AddRowSheet } from '../features/sequencer/AddRowSheet';

export function AddRowScreen() {
  return <AddRowSheet />;
}
