import { PresetSheet } from '../features/presets/PresetSheet';
import type { RootScreenProps } from '../navigation/routes';

export function PresetScreen({ route }: RootScreenProps<'Preset'>) {
  return <PresetSheet instrumentId={route.params.instrumentId} />;
}
