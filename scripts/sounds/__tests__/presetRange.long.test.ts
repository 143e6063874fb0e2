import { INSTRUMENT_IDS, PRESET_IDS } from '../../../src/core/soundIds';
import { measureHitLoudness } from '../dsp/loudness';
import { measureTuningCents, renderNote } from './measurements';

const TIMEOUT_MS = 300_000;

it.each(INSTRUMENT_IDS)(
  'plays every %s preset from MIDI 24 to 96 within 5 cents, and within 2 dB of the default',
  async instrumentId => {
    const violations = [];
    for (let midiNote = 24; midiNote <= 96; midiNote += 1) {
      let defaultLevelDb: number | undefined;
      for (const presetId of PRESET_IDS[instrumentId]) {
        const signal = await renderNote(instrumentId, presetId, midiNote);
        const errorCents = measureTuningCents(signal, midiNote);
        const levelDb = measureHitLoudness(signal);
        defaultLevelDb ??= levelDb;
        const errorDb = levelDb - defaultLevelDb;
        if (!(Math.abs(errorCents) <= 5 && Math.abs(errorDb) <= 2)) {
          violations.push({ presetId, midiNote, errorCents, errorDb });
        }
      }
    }
    expect(violations).toEqual([]);
  },
  TIMEOUT_MS,
);
