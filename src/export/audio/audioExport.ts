import type { AudioBackend } from '../../audio/audioPlatform';
import { createSampleCache, type SampleReader } from '../../audio/sampleCache';
import { loadBankForNotes } from '../../audio/soundBank';
import { convertDecibelsToGain } from '../../core/gain';
import type { AudioCodec } from '../../core/services/audioCodec';
import type { FileSystem } from '../../core/services/fileSystem';
import type { Task } from '../../core/task';
import { encodeWavHeader } from '../../core/wavHeader';
import type { ExportFile, StemId } from '../exportFiles';
import {
  convertSecondsToFrames,
  type ExportRequest,
  SilentExportError,
} from '../exportPlan';
import { listDistinctNotes, type Score } from '../score';
import { createBatchLister } from './batches';
import { createBatchRenderer } from './batchRenderer';
import {
  type Chunk,
  getBlockStart,
  listChunkBoundaries,
  MAX_CHUNK_FRAME_COUNT,
  measureBlockPeaks,
} from './chunks';
import { findLevel, type Level, listExcerpts } from './levels';
import { createLimiter, RELEASE_CHUNK_COUNT } from './limiter';
import { createMixdown, type Mixdown } from './mixdown';
import { encodePcm, PCM_FORMAT } from './pcm';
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
async function findFrameCount(mixdown: Mixdown, gain: number) {
  const { frameCount, loopFrameCount } = mixdown.score;
  if (loopFrameCount !== undefined) {
    return frameCount;
  }
  const chunkCount = Math.ceil(mixdown.tailFrameCount / MAX_CHUNK_FRAME_COUNT);
  const boundaries = Array.from(
    { length: chunkCount + 1 },
    (_, index) => frameCount + index * MAX_CHUNK_FRAME_COUNT,
  );
  let endFrame = frameCount;
  await mixdown.streamChunks(boundaries, undefined, chunk => {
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
  stemId: StemId | undefined,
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
  await mixdown.streamChunks(boundaries, stemId, async chunk => {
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
  const requestRender = createBatchRenderer(audio, beat, task);
  const mixScore = (each: Score) =>
    createMixdown(
      each,
      createBatchLister(beat, bank, each, task),
      requestRender,
      task,
    );

  const mixdown = await mixScore(score);
  if (!mixdown.hasVoices) {
    throw new SilentExportError();
  }
  const stemIds = files.flatMap(file => file.stemId ?? []);
  const excerpts = [];
  let totalWork = files.length * score.frameCount;
  for (const excerpt of listExcerpts(request, task)) {
    excerpts.push({ ...excerpt, mixdown: await mixScore(excerpt.score) });
    totalWork += (1 + stemIds.length) * excerpt.score.frameCount;
  }
  task.setTotalWork(totalWork);
  const level = await findLevel(request, excerpts, stemIds, task);
  const frameCount = await findFrameCount(mixdown, level.gain);

  for (const { path, stemId } of files) {
    const writePcm = (appendPcm: AppendPcm) =>
      streamPcm(mixdown, stemId, frameCount, level, task, appendPcm);
    await (format === 'm4a'
      ? writeM4a(path, services, writePcm)
      : writeWav(path, frameCount, services, writePcm));
  }
}
