import type { InstrumentId, TrackKind } from '../core/soundIds';

export { type Kit, KITS, type KitVoice, type SampleLayer } from './kits';
export {
  type Preset,
  PRESETS,
  type PresetSample,
  type SustainLoop,
} from './presets';

export interface Instrument {
  id: InstrumentId;
  name: string;
  proOnly: boolean;
}

export const INSTRUMENTS: Record<InstrumentId, Instrument> = {
  bass: { id: 'bass', name: 'Bass', proOnly: false },
  synth: { id: 'synth', name: 'Synth', proOnly: true },
  epiano: { id: 'epiano', name: 'E-Piano', proOnly: true },
};

export function getTrackName(kind: TrackKind): string {
  return kind === 'drums' ? 'Drums' : INSTRUMENTS[kind].name;
}
