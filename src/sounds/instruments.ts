import type { InstrumentId } from '../core/soundIds';

/** One root every 6 semitones, so no note from 24 to 96 is shifted more than 3. */
const ROOT_NOTES = [24, 30, 36, 42, 48, 54, 60, 66, 72, 78, 84, 90, 96];

export interface InstrumentSample {
  /** The MIDI note that the file plays at its own rate. */
  rootNote: number;
  /** Relative to assets/sounds/. */
  sampleFile: string;
}

export interface Instrument {
  id: InstrumentId;
  name: string;
  proOnly: boolean;
  /** The length of the fade after a note ends. */
  releaseSeconds: number;
  /** Lowest root first. */
  sampleMap: InstrumentSample[];
}

function createSampleMap(id: InstrumentId): InstrumentSample[] {
  return ROOT_NOTES.map(rootNote => ({
    rootNote,
    sampleFile: `${id}/note_${rootNote}.wav`,
  }));
}

export const INSTRUMENTS: Record<InstrumentId, Instrument> = {
  bass: {
    id: 'bass',
    name: 'Bass',
    proOnly: false,
    releaseSeconds: 0.04,
    sampleMap: createSampleMap('bass'),
  },
  synth: {
    id: 'synth',
    name: 'Synth',
    proOnly: true,
    releaseSeconds: 0.12,
    sampleMap: createSampleMap('synth'),
  },
  epiano: {
    id: 'epiano',
    name: 'E-Piano',
    proOnly: true,
    releaseSeconds: 0.1,
    sampleMap: createSampleMap('epiano'),
  },
};
