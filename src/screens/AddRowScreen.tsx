import { AddRowSheet } from '../features/sequencer/sheets/AddRowSheet';

export function AddRowScreen() {
  return <AddRowSheet />;
}
