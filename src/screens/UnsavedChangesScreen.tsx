import { UnsavedChangesSheet } from '../features/library/UnsavedChangesSheet';
import type { RootScreenProps } from '../navigation/routes';

export function UnsavedChangesScreen({
  route,
}: RootScreenProps<'UnsavedChanges'>) {
  return <UnsavedChangesSheet {...route.params} />;
}
