import { Semaphore } from 'async-mutex';

import { updateTrack } from '../../core/edits/trackEdits';
import { convertDecibelsToGain } from '../../core/gain';
import type { Task } from '../../core/task';
import type { StemId } from '../exportFiles';
import { type ExportRequest, listExportParts } from '../exportPlan';
import { createScore, type Score } from '../score';
import { HEADROOM, MAX_CONCURRENT_CACHED_RENDERS } from './batchRenderer';
import { type Chunk, listChunkBoundaries, measureBlockPeaks } from './chunks';
import { type LimiterSettings, SAMPLE_PEAK_CEILING } from './limiter';
import { createLevelMeter, findLoudGain } from './loudness';
import type { Mixdown } from './mixdown';

/** Below −1 dBTP by the error of the true-peak meter, and for M4A by the codec's overshoot. */
const TRUE_PEAK_CEILING_DB = { wav: -1.4, m4a: -2 };

/** `gain` applies to a mixdown, so it includes `HEADROOM`. */
export interface Level extends LimiterSettings {
  /** Whether `ceiling` also bounds the signal between the samples. */
  limitsTruePeak: boolean;
}

const AS_MIXED: Level = {
  gain: HEADROOM,
  ceiling: SAMPLE_PEAK_CEILING,
  limitsTruePeak: false,
};

/** A loop that is measured to choose the level, and how often the file plays it. */
export interface Excerpt {
  score: Score;
  playCount: number;
}

type MixedExcerpt = Excerpt & { mixdown: Mixdown };

/** A loop stands for itself, and a song is represented by one loop of each different part. */
export function listExcerpts(request: ExportRequest, task: Task): Excerpt[] {
  if (request.format !== 'stems' && request.level === 'mix') {
    return [];
  }
  if (request.source !== 'song') {
    return [{ score: createScore(request, task), playCount: 1 }];
  }
  const excerpts = new Map<string, Excerpt>();
  for (const part of listExportParts(request)) {
    const { sectionId, mutedTracks = [], repeatCount } = part;
    const key = [sectionId, ...mutedTracks].join();
    const beat = mutedTracks.reduce(
      (result, kind) =>
        updateTrack(result, kind, track => ({ ...track, muted: true })),
      request.beat,
    );
    const loop = { ...request, beat, source: sectionId, loops: 1 } as const;
    excerpts.set(key, {
      score: createScore(loop, task),
      playCount: repeatCount + (excerpts.get(key)?.playCount ?? 0),
    });
  }
  return [...excerpts.values()];
}

/** An excerpt is often one batch, so several are measured at a time. */
function measureExcerpts<Measurement>(
  excerpts: MixedExcerpt[],
  stemId: StemId | undefined,
  createMeter: () => (chunk: Chunk) => Promise<Measurement> | Measurement,
) {
  const threads = new Semaphore(MAX_CONCURRENT_CACHED_RENDERS);
  async function measureExcerpt({ score, mixdown, playCount }: MixedExcerpt) {
    const measureChunk = createMeter();
    const chunks: Measurement[] = [];
    const boundaries = listChunkBoundaries({ frameCount: score.frameCount });
    await mixdown.streamChunks(boundaries, stemId, async chunk => {
      chunks.push(await measureChunk(chunk));
    });
    return { chunks, playCount };
  }
  return Promise.all(
    excerpts.map(each => threads.runExclusive(() => measureExcerpt(each))),
  );
}

/** One gain for all stems, at which neither a stem nor their sum needs the limiter. */
async function findStemLevel(excerpts: MixedExcerpt[], stemIds: StemId[]) {
  let peak = SAMPLE_PEAK_CEILING / HEADROOM;
  for (const stemId of [undefined, ...stemIds]) {
    await measureExcerpts(excerpts, stemId, () => chunk => {
      peak = Math.max(peak, ...measureBlockPeaks(chunk));
    });
  }
  return { ...AS_MIXED, gain: SAMPLE_PEAK_CEILING / peak };
}

/** Streams each excerpt once, and once more for each of `stemIds`. */
export async function findLevel(
  { format, level }: ExportRequest,
  excerpts: MixedExcerpt[],
  stemIds: StemId[],
  task: Task,
): Promise<Level> {
  if (format === 'stems') {
    return findStemLevel(excerpts, stemIds);
  }
  if (level === 'mix') {
    return AS_MIXED;
  }
  const loops = await measureExcerpts(excerpts, undefined, () =>
    createLevelMeter(task),
  );
  const ceiling = convertDecibelsToGain(
    TRUE_PEAK_CEILING_DB[format === 'm4a' ? 'm4a' : 'wav'],
  );
  const gain = await findLoudGain(loops, ceiling, task);
  return { gain, ceiling, limitsTruePeak: true };
}
