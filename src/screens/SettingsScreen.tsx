import { SettingsPage } from '../features/settings/SettingsPage';

export function SettingsScreen() {
  return <SettingsPage />;
}
