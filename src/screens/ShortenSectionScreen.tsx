import { ShortenSectionSheet } from '../features/sequencer/sheets/ShortenSectionSheet';
import type { RootScreenProps } from '../navigation/routes';

export function ShortenSectionScreen({
  route,
}: RootScreenProps<'ShortenSection'>) {
  return <ShortenSectionSheet {...route.params} />;
}
