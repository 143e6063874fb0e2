import { GroovesSheet } from '../features/grooves/GroovesSheet';
import type { RootScreenProps } from '../navigation/routes';

export function GroovesScreen({ route }: RootScreenProps<'Grooves'>) {
  return <GroovesSheet sectionId={route.params?.sectionId} />;
}
