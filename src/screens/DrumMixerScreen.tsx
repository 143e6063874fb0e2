import { DrumMixerSheet } from '../features/mixer/DrumMixerSheet';

export function DrumMixerScreen() {
  return <DrumMixerSheet />;
}
