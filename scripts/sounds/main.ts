import { parseArgs } from 'node:util';

import type { KitId, PresetId } from '../../src/core/soundIds';
import { type Kit, KITS, type Preset, PRESETS } from '../../src/sounds/catalog';
import {
  computeWaveformPeaks,
  writeSample,
  writeSampleAssets,
  writeWaveformPeaks,
} from './generatedFiles';
import { masterNote, masterSample } from './mastering';
import { BASS_RECIPES } from './recipes/bass';
import { CORE_RECIPES } from './recipes/core';
import { ELECTRO_808_RECIPES } from './recipes/electro808';
import { EPIANO_RECIPES } from './recipes/epiano';
import { PRESET_LOUDNESS_DB, VOICE_LOUDNESS_DB } from './recipes/levels';
import { LOFI_RECIPES } from './recipes/lofi';
import type { KitRecipes, PresetRecipe } from './recipes/recipe';
import { SYNTH_RECIPES } from './recipes/synth';
import { TRAP_RECIPES } from './recipes/trap';
import {
  openRecordings,
  type RecordingPaths,
  type Recordings,
} from './recordings';
import { listSampleFiles } from './sampleFiles';

const USAGE = `Usage: npm run build:sounds -- --sonic-pi <directory> --audiophob <directory> --soundfont <file>
docs/sounds.md names the packages that contain these recordings.`;

const KIT_RECIPES: Record<KitId, KitRecipes> = {
  core: CORE_RECIPES,
  electro808: ELECTRO_808_RECIPES,
  lofi: LOFI_RECIPES,
  trap: TRAP_RECIPES,
};

const PRESET_RECIPES: Record<PresetId, PresetRecipe> = {
  ...BASS_RECIPES,
  ...SYNTH_RECIPES,
  ...EPIANO_RECIPES,
};

function parseRecordingPaths(): RecordingPaths {
  const { values } = parseArgs({
    options: {
      'sonic-pi': { type: 'string' },
      audiophob: { type: 'string' },
      soundfont: { type: 'string' },
    },
  });
  const {
    'sonic-pi': sonicPiDirectory,
    audiophob: audiophobDirectory,
    soundfont: soundFontFile,
  } = values;
  if (!sonicPiDirectory || !audiophobDirectory || !soundFontFile) {
    throw new Error(USAGE);
  }
  return { sonicPiDirectory, audiophobDirectory, soundFontFile };
}

/** Returns the waveform peaks of each voice's hardest layer. */
async function buildKit(recordings: Recordings, kit: Kit) {
  const peaks: Record<string, number[]> = {};
  for (const { id, layers } of Object.values(kit.voices)) {
    for (const [index, { sampleFile }] of layers.entries()) {
      const isSoft = index < layers.length - 1;
      const signal = await KIT_RECIPES[kit.id][id](recordings, isSoft);
      const sample = masterSample(signal, VOICE_LOUDNESS_DB[id]);
      await writeSample(sampleFile, sample);
      peaks[id] = computeWaveformPeaks(sample);
    }
  }
  return peaks;
}

async function buildPreset(
  recordings: Recordings,
  { id, loop, sampleMap }: Preset,
) {
  const { createNote, maxLoopLengthMs } = PRESET_RECIPES[id];
  for (const { rootNote, sampleFile } of sampleMap) {
    const signal = await createNote(recordings, rootNote);
    const sample = masterNote(
      signal,
      PRESET_LOUDNESS_DB[id],
      loop,
      maxLoopLengthMs,
    );
    await writeSample(sampleFile, sample);
  }
}

async function buildSounds(): Promise<void> {
  const recordings = await openRecordings(parseRecordingPaths());
  const peaks: Record<string, Record<string, number[]>> = {};
  for (const kit of Object.values(KITS)) {
    console.log(`Building ${kit.name}`);
    peaks[kit.id] = await buildKit(recordings, kit);
  }
  for (const preset of Object.values(PRESETS)) {
    console.log(`Building ${preset.name}`);
    await buildPreset(recordings, preset);
  }
  await writeWaveformPeaks(peaks);
  await writeSampleAssets(listSampleFiles());
}

buildSounds().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
