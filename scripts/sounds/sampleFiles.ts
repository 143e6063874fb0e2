import { INSTRUMENTS, KITS } from '../../src/sounds/catalog';

/** Every `sampleFile` in the catalog. */
export function listSampleFiles(): string[] {
  const voices = Object.values(KITS).flatMap(kit => Object.values(kit.voices));
  return [
    ...voices.flatMap(voice => voice.layers),
    ...Object.values(INSTRUMENTS).flatMap(instrument => instrument.sampleMap),
  ].map(sample => sample.sampleFile);
}
