import { PartSheet } from '../features/song/PartSheet';
import type { RootScreenProps } from '../navigation/routes';

export function PartScreen({ route }: RootScreenProps<'Part'>) {
  return <PartSheet initialPartIndex={route.params.partIndex} />;
}
