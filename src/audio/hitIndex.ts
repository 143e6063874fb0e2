import type { Sequence, TrackBar } from '../core/events/sequence';
import { TRACK_KINDS, type TrackKind } from '../core/soundIds';
import {
  createClickHits,
  createNoteHits,
  type Hit,
  type PlaybackSource,
} from './hits';
import { hasSameHitSettings } from './playbackInputs';

/** The hits of one track on one step. */
interface CacheEntry {
  kind: TrackKind;
  absoluteStep: number;
  hits: Hit[];
  /** Built at the first lookup. */
  hitsByKey?: Map<string, Hit>;
  /** By absolute bar: the step's own, and those searched for chokes and glides. */
  dependencies: Map<number, TrackBar | undefined>;
}

/** The hits of a changing source. They are created when first needed, and again only after a bar that they depend on has changed. */
export interface HitIndex {
  setSource(source: PlaybackSource): void;
  listHits(absoluteStep: number): Hit[];
  /** What `previous`, a hit of an earlier source, has become. */
  findHit(previous: Hit): Hit | undefined;
  evictStepsBefore(absoluteStep: number): void;
}

function getEntryKey(kind: TrackKind, absoluteStep: number): number {
  return absoluteStep * TRACK_KINDS.length + TRACK_KINDS.indexOf(kind);
}

function createEntry(
  { sequence, bank }: PlaybackSource,
  kind: TrackKind,
  absoluteStep: number,
  includesMuted: boolean,
): CacheEntry {
  const dependencies: CacheEntry['dependencies'] = new Map();
  function findTrackBar(_: TrackKind, absoluteBar: number) {
    if (!dependencies.has(absoluteBar)) {
      dependencies.set(absoluteBar, sequence.findTrackBar(kind, absoluteBar));
    }
    return dependencies.get(absoluteBar);
  }
  const hits = createNoteHits(
    { sequence: { ...sequence, findTrackBar }, bank },
    absoluteStep,
    { includesMuted, trackKinds: [kind] },
  );
  return { kind, absoluteStep, hits, dependencies };
}

/** Compares every input of a hit but the bars. */
function hasSameSettings(a: PlaybackSource, b: PlaybackSource): boolean {
  return (
    a.bank === b.bank &&
    a.sequence.seed === b.sequence.seed &&
    a.sequence.timeline === b.sequence.timeline &&
    hasSameHitSettings(a.sequence.beat, b.sequence.beat)
  );
}

function isSameBar(a: TrackBar | undefined, b: TrackBar | undefined): boolean {
  return (
    a?.hits === b?.hits &&
    a?.sectionStartTick === b?.sectionStartTick &&
    a?.isMuted === b?.isMuted
  );
}

function hasSameBars(entry: CacheEntry, sequence: Sequence): boolean {
  return [...entry.dependencies].every(([absoluteBar, bar]) =>
    isSameBar(bar, sequence.findTrackBar(entry.kind, absoluteBar)),
  );
}

export function createHitIndex(
  initialSource: PlaybackSource,
  { includesMuted = false } = {},
): HitIndex {
  const entries = new Map<number, CacheEntry>();
  let source = initialSource;

  function getEntry(kind: TrackKind, absoluteStep: number): CacheEntry {
    const key = getEntryKey(kind, absoluteStep);
    let entry = entries.get(key);
    if (entry === undefined) {
      entry = createEntry(source, kind, absoluteStep, includesMuted);
      entries.set(key, entry);
    }
    return entry;
  }

  function evictEntries(isEvicted: (entry: CacheEntry) => boolean): void {
    entries.forEach((entry, key) => isEvicted(entry) && entries.delete(key));
  }

  return {
    setSource(next) {
      const isCompatible = hasSameSettings(source, next);
      source = next;
      evictEntries(
        entry => !isCompatible || !hasSameBars(entry, next.sequence),
      );
    },
    listHits: absoluteStep =>
      createClickHits(source, absoluteStep).concat(
        ...TRACK_KINDS.map(kind => getEntry(kind, absoluteStep).hits),
      ),
    findHit({ key, absoluteStep, note }) {
      if (note === undefined) {
        return createClickHits(source, absoluteStep)[0];
      }
      const entry = getEntry(note.trackKind, absoluteStep);
      entry.hitsByKey ??= new Map(entry.hits.map(hit => [hit.key, hit]));
      return entry.hitsByKey.get(key);
    },
    evictStepsBefore: absoluteStep =>
      evictEntries(entry => entry.absoluteStep < absoluteStep),
  };
}
