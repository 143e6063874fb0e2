import type { InstrumentId } from '../core/soundIds';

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
