import type { TrackKind } from '../core/soundIds';
import { INSTRUMENTS } from './instruments';

export { type Instrument, INSTRUMENTS } from './instruments';
export { type Kit, KITS, type KitVoice, type SampleLayer } from './kits';
export {
  type Preset,
  PRESETS,
  type PresetSample,
  type SustainLoop,
} from './presets';

export function getTrackName(kind: TrackKind): string {
  return kind === 'drums' ? 'Drums' : INSTRUMENTS[kind].name;
}
