import { MasterSheet } from '../features/mixer/MasterSheet';

export function MasterChannelScreen() {
  return <MasterSheet />;
}
