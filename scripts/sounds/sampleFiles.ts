import { INSTRUMENTS, KITS } from '../../src/sounds/catalog';

export function listDrumFiles(): string[] {
  return Object.values(KITS)
    .flatMap(kit => Object.values(kit.voices))
    .flatMap(voice => voice.layers)
    .map(layer => layer.sampleFile);
}

export function listSampleFiles(): string[] {
  const instrumentFiles = Object.values(INSTRUMENTS)
    .flatMap(instrument => instrument.sampleMap)
    .map(sample => sample.sampleFile);
  return [...listDrumFiles(), ...instrumentFiles];
}
