import { BackupSheet } from '../features/beatFiles/SendSheet';

export function BackupScreen() {
  return <BackupSheet />;
}
