import { convertDecibelsToGain } from '../core/gain';
import { findPeak } from '../core/math';
import type { Task } from '../core/task';
import { updateTrack } from '../core/edits/trackEdits';
import { type Chunk, listChunkBoundaries } from './chunks';
import type { StemId } from './exportFiles';
import { type ExportRequest, listExportParts } from './exportPlan';
import { type LimiterSettings, SAMPLE_PEAK_CEILING } from './limiter';
import { type ChunkLevels, createLevelMeter, findLoudGain } from './loudness';
import { type Mixdown, streamMixdown } from './mixdown';
import { createScore, type Score } from './score';

/** Below −1 dBTP by the error of the true-peak meter, and for M4A by the codec's overshoot. */
const TRUE_PEAK_CEILING_DB = { wav: -1.4, m4a: -2 };

export interface Level extends LimiterSettings {
  /** Whether `ceiling` also bounds the signal between the samples. */
  limitsTruePeak: boolean;
}

/** How to choose the level of an export before its first frame is written. */
export interface LevelSearch {
  /** The work that `findLevel` reports. */
  work: number;
  findLevel(): Promise<Level>;
}

export type CreateMixdown = (score: Score, stemId?: StemId) => Promise<Mixdown>;

interface Excerpt {
  score: Score;
  playCount: number;
}

/** A loop stands for itself. A song is represented by one loop of each different part. */
async function listExcerpts(
  request: ExportRequest,
  score: Score,
  task: Task,
): Promise<Excerpt[]> {
  if (request.source !== 'song') {
    return [{ score, playCount: 1 }];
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
    const excerpt = excerpts.get(key) ?? {
      score: await createScore(
        { ...request, beat, source: sectionId, loops: 1 },
        task,
      ),
      playCount: 0,
    };
    excerpt.playCount += repeatCount;
    excerpts.set(key, excerpt);
  }
  return [...excerpts.values()];
}

/** `stemIds` is empty for a mix. */
export async function createLevelSearch(
  request: ExportRequest,
  score: Score,
  stemIds: StemId[],
  createMixdown: CreateMixdown,
  task: Task,
): Promise<LevelSearch> {
  const asMixed = {
    gain: 1,
    ceiling: SAMPLE_PEAK_CEILING,
    limitsTruePeak: false,
  };
  if (request.format !== 'stems' && request.level === 'mix') {
    return { work: 0, findLevel: async () => asMixed };
  }
  const excerpts = await listExcerpts(request, score, task);

  async function streamExcerpt(
    excerpt: Excerpt,
    stemId: StemId | undefined,
    onChunk: (chunk: Chunk) => Promise<void> | void,
  ): Promise<void> {
    const mixdown = await createMixdown(excerpt.score, stemId);
    const boundaries = listChunkBoundaries({
      frameCount: excerpt.score.frameCount,
    });
    await streamMixdown(mixdown, boundaries, task, onChunk);
  }

  /** One gain for all stems, at which neither a stem nor their sum needs the limiter. */
  async function findStemLevel(): Promise<Level> {
    let peak = SAMPLE_PEAK_CEILING;
    for (const stemId of [undefined, ...stemIds]) {
      for (const excerpt of excerpts) {
        await streamExcerpt(excerpt, stemId, ({ channels, frameCount }) => {
          const peaks = channels.map(channel =>
            findPeak(channel, 0, frameCount),
          );
          peak = Math.max(peak, ...peaks);
        });
      }
    }
    return { ...asMixed, gain: SAMPLE_PEAK_CEILING / peak };
  }

  async function findLoudLevel(): Promise<Level> {
    const loops = [];
    for (const excerpt of excerpts) {
      const measureLevels = createLevelMeter(task);
      const chunks: ChunkLevels[] = [];
      await streamExcerpt(excerpt, undefined, async chunk => {
        chunks.push(await measureLevels(chunk));
      });
      loops.push({ chunks, playCount: excerpt.playCount });
    }
    const ceiling = convertDecibelsToGain(
      TRUE_PEAK_CEILING_DB[request.format === 'm4a' ? 'm4a' : 'wav'],
    );
    const gain = await findLoudGain(loops, ceiling, task);
    return { gain, ceiling, limitsTruePeak: true };
  }

  const frameCount = excerpts.reduce(
    (sum, each) => sum + each.score.frameCount,
    0,
  );
  return {
    work: frameCount * (1 + stemIds.length),
    findLevel: request.format === 'stems' ? findStemLevel : findLoudLevel,
  };
}
