import type { AudioBackend } from '../audio/audioPlatform';
import { createSampleCache, type SampleReader } from '../audio/sampleCache';
import { loadBankForNotes } from '../audio/soundBank';
import type { AudioCodec } from '../core/services/audioCodec';
import type { FileSystem } from '../core/services/fileSystem';
import { convertDecibelsToGain } from '../core/gain';
import type { Task } from '../core/task';
import { encodeWavHeader } from '../core/wavHeader';
import { createBatches } from './batches';
import { createBatchRenderer } from './batchRenderer';
import {
  type Chunk,
  getBlockStart,
  listChunkBoundaries,
  measureBlockPeaks,
} from './chunks';
import type { ExportFile } from './exportFiles';
import {
  convertSecondsToFrames,
  type ExportRequest,
  SilentExportError,
} from './exportPlan';
import { createLevelSearch, type CreateMixdown, type Level } from './levels';
import { createLimiter, RELEASE_CHUNK_COUNT } from './limiter';
import { type Mixdown, streamMixdown } from './mixdown';
import { encodePcm, PCM_FORMAT } from './pcm';
import { listDistinctNotes, type Score } from './score';
import { createTruePeakMeter } from './truePeak';

const SILENCE_GAIN = convertDecibelsToGain(-60);
/** A song's file lasts this much longer than its last sample above −60 dBFS. */
const ENDING_MARGIN_FRAME_COUNT = convertSecondsToFrames(0.1);

export interface AudioExportServices {
  audio: AudioBackend & SampleReader;
  codec: AudioCodec;
  fileSystem: FileSystem;
  task: Task;
}

type AppendPcm = (pcm: Uint8Array) => Promise<void>;

/** A song ends after its last bar and its last audible tail. A WAV header needs that first. */
async function findFrameCount(mix: Mixdown, gain: number, task: Task) {
  const { frameCount, loopFrameCount } = mix.score;
  const tailFrameCount = mix.batches.reduce(
    (longest, { startFrame, batch }) =>
      Math.max(longest, startFrame + batch.frameCount - frameCount),
    0,
  );
  if (loopFrameCount !== undefined || tailFrameCount === 0) {
    return frameCount;
  }
  const boundaries = listChunkBoundaries({ frameCount: tailFrameCount }).map(
    frame => frameCount + frame,
  );
  let endFrame = frameCount;
  await streamMixdown(mix, boundaries, task, chunk => {
    measureBlockPeaks(chunk).forEach((peak, block) => {
      if (peak * gain >= SILENCE_GAIN) {
        endFrame =
          chunk.startFrame +
          getBlockStart(chunk, block + 1) +
          ENDING_MARGIN_FRAME_COUNT;
      }
    });
  });
  return endFrame;
}

/** The limiter also sees the audio around the file, so its gain is continuous across a loop's seam. */
async function streamPcm(
  mixdown: Mixdown,
  frameCount: number,
  level: Level,
  task: Task,
  appendPcm: AppendPcm,
): Promise<void> {
  const boundaries = listChunkBoundaries({
    frameCount,
    periodFrameCount: mixdown.score.loopFrameCount,
    leadingChunkCount: RELEASE_CHUNK_COUNT,
    trailingChunkCount: 1,
  });
  const measurePeaks = level.limitsTruePeak
    ? createTruePeakMeter(level.ceiling / level.gain, task)
    : measureBlockPeaks;
  const limit = createLimiter(level);
  let previousChunk: Chunk | undefined;
  await streamMixdown(mixdown, boundaries, task, async chunk => {
    const gains = limit(await measurePeaks(chunk));
    if (previousChunk !== undefined && previousChunk.startFrame >= 0) {
      await task.advance();
      const pcm = encodePcm(previousChunk, gains);
      await task.advance();
      await appendPcm(pcm);
    }
    previousChunk = chunk;
  });
}

async function writeWav(
  path: string,
  frameCount: number,
  { fileSystem }: AudioExportServices,
  writePcm: (appendPcm: AppendPcm) => Promise<void>,
): Promise<void> {
  await fileSystem.appendFile(
    path,
    encodeWavHeader({ ...PCM_FORMAT, frameCount }),
  );
  await writePcm(pcm => fileSystem.appendFile(path, pcm));
}

async function writeM4a(
  path: string,
  { codec }: AudioExportServices,
  writePcm: (appendPcm: AppendPcm) => Promise<void>,
): Promise<void> {
  const encoder = await codec.createM4aEncoder(path, PCM_FORMAT);
  try {
    await writePcm(encoder.append);
    await encoder.finish();
  } catch (error) {
    await encoder.cancel();
    throw error;
  }
}

/** Writes the mix, or each stem, to its `path`. It holds only a few seconds of audio at a time. */
export async function exportAudio(
  request: ExportRequest,
  score: Score,
  files: (ExportFile & { path: string })[],
  services: AudioExportServices,
): Promise<void> {
  const { beat, format } = request;
  const { audio, task } = services;
  const bank = await loadBankForNotes(
    createSampleCache(audio),
    beat,
    await listDistinctNotes(score, task),
  );
  const renderer = createBatchRenderer(audio, beat, task);
  const createMixdown: CreateMixdown = async (mixedScore, stemId) => ({
    score: mixedScore,
    renderer,
    batches: await createBatches(
      { beat, bank, score: mixedScore },
      stemId,
      task,
    ),
  });

  const mix = await createMixdown(score);
  if (mix.batches.every(({ batch }) => batch.vinyl !== undefined)) {
    throw new SilentExportError();
  }
  const stemIds = files.flatMap(file => file.stemId ?? []);
  const search = await createLevelSearch(
    request,
    score,
    stemIds,
    createMixdown,
    task,
  );
  task.setTotalWork(search.work + files.length * score.frameCount);
  const level = await search.findLevel();
  const frameCount = await findFrameCount(mix, level.gain, task);

  for (const { path, stemId } of files) {
    const mixdown = stemId ? await createMixdown(score, stemId) : mix;
    const writePcm = (appendPcm: AppendPcm) =>
      streamPcm(mixdown, frameCount, level, task, appendPcm);
    await (format === 'm4a'
      ? writeM4a(path, services, writePcm)
      : writeWav(path, frameCount, services, writePcm));
  }
}
