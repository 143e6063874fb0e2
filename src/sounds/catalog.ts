import type { TrackKind } from '../core/soundIds';
import { INSTRUMENTS } from './instruments';

export {
  type Instrument,
  INSTRUMENTS,
  type InstrumentSample,
} from './instruments';
export { type Kit, KITS, type KitVoice, type SampleLayer } from './kits';

export function getTrackName(kind: TrackKind): string {
  return kind === 'drums' ? 'Drums' : INSTRUMENTS[kind].name;
}
