import { DropBarSheet } from '../features/sequencer/DropBarSheet';

export function DropBarScreen() {
  return <DropBarSheet />;
}
