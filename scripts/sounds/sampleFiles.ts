import { KITS, PRESETS } from '../../src/sounds/catalog';

/** Every `sampleFile` in the catalog. */
export function listSampleFiles(): string[] {
  const voices = Object.values(KITS).flatMap(kit => Object.values(kit.voices));
  return [
    ...voices.flatMap(voice => voice.layers),
    ...Object.values(PRESETS).flatMap(preset => preset.sampleMap),
  ].map(sample => sample.sampleFile);
}
