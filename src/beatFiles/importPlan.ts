import isEqual from 'fast-deep-equal';

import type { Beat } from '../core/beat';
import { listSampleIds } from '../core/edits/padSounds';
import { hashText } from '../core/random';
import type { Task } from '../core/task';
import { getVisibleName } from '../core/text/visibleText';
import { getCopyName, normalizeName } from '../library/beatNames';
import type { LibraryService } from '../library/library';
import { getMetadata } from '../library/workingCopy';
import type { SampleStore } from '../samples/sampleStore';
import { parseBeatValue } from '../storage/beatValue';
import { createIndexEntry, type IndexEntry } from '../storage/indexEntry';
import { getBackupDraft } from './backupDraft';
import type {
  BeatFile,
  BeatSource,
  SampleSource,
  UnreadableBeat,
} from './beatFileReader';

/** An id becomes part of a storage key and of an entry name. */
const SAFE_ID_PATTERN = /^[\w-]{1,80}$/;

export interface BeatAddition {
  source: BeatSource;
  id: string;
  name: string;
  updatedAtMs: number;
  sampleIds: string[];
  /** True when a different beat has the id that this one has in the file. */
  isCopy: boolean;
  isDraft: boolean;
}

/** What importing a file would do, before the free limit is applied. */
export interface ImportPlan {
  createdAt: string | undefined;
  fileBeatCount: number;
  /** Describes the file's first readable beat. */
  firstEntry: IndexEntry | undefined;
  /** Newest first, but the draft last, so that it never takes a saved beat's free slot. */
  additions: BeatAddition[];
  existingCount: number;
  /** The samples of the beats that are already here, which may be missing on this phone. */
  existingSampleIds: Set<string>;
  unreadableBeats: UnreadableBeat[];
  /** The samples in use that the file has and this phone lacks. */
  newSamples: SampleSource[];
  /** The samples in use that neither has. */
  missingSampleCount: number;
}

export interface ImportSelection {
  additions: BeatAddition[];
  samples: SampleSource[];
}

function getImportedName({ name }: Beat): string {
  return getVisibleName(normalizeName(name));
}

/** Finds the id under which each beat of one file is, or would be, stored. */
function createIdResolver(library: LibraryService) {
  const savedIds = new Set(
    library.store.getState().entries.map(({ id }) => id),
  );
  const draft = getBackupDraft(library);
  const jsonHashesById = new Map<string, number>();

  /** A beat that cannot be read counts as different, so that a backup can stand in for it. */
  async function readLocalBeat(id: string): Promise<Beat | undefined> {
    return id === draft?.id
      ? draft
      : parseBeatValue(await library.readBeatValue(id).catch(() => null));
  }

  return async function resolveId(beat: Beat, json: string) {
    const jsonHash = hashText(json);
    // A copy's id derives from the contents, so that a second import finds the copy.
    const deriveId = (id: string) =>
      `import-${hashText(id) >>> 0}-${jsonHash >>> 0}`;
    let id = SAFE_ID_PATTERN.test(beat.id) ? beat.id : deriveId(beat.id);
    for (let isCopy = false; ; isCopy = true, id = deriveId(id)) {
      if (savedIds.has(id) || id === draft?.id) {
        const localBeat = await readLocalBeat(id);
        if (
          localBeat !== undefined &&
          (isCopy || getImportedName(localBeat) === getImportedName(beat)) &&
          isEqual({ ...beat, ...getMetadata(localBeat) }, localBeat)
        ) {
          return undefined;
        }
      } else if (!jsonHashesById.has(id)) {
        jsonHashesById.set(id, jsonHash);
        return { id, isCopy };
      } else if (jsonHashesById.get(id) === jsonHash) {
        return undefined;
      }
    }
  };
}

/** Reads every beat of `file` once, and keeps none in memory. */
export async function createImportPlan(
  file: BeatFile,
  {
    library,
    sampleStore,
    task,
  }: { library: LibraryService; sampleStore: SampleStore; task: Task },
): Promise<ImportPlan> {
  const plan: ImportPlan = {
    createdAt: file.createdAt,
    fileBeatCount: file.beats.length,
    firstEntry: undefined,
    additions: [],
    existingCount: 0,
    existingSampleIds: new Set(),
    unreadableBeats: [],
    newSamples: [],
    missingSampleCount: 0,
  };
  const resolveId = createIdResolver(library);
  const usedNames = new Set(
    library.store.getState().entries.map(({ name }) => name),
  );
  // Continuing from the last copy keeps many beats of one name linear.
  const lastCopyNames = new Map<string, string>();
  const usedSampleIds = new Set<string>();

  async function addBeat(
    source: BeatSource,
    beat: Beat,
    json: string,
  ): Promise<void> {
    let name = getImportedName(beat);
    plan.firstEntry ??= createIndexEntry({ ...beat, name });
    const sampleIds = listSampleIds(beat);
    sampleIds.forEach(id => usedSampleIds.add(id));
    const target = await resolveId(beat, json);
    if (target === undefined) {
      plan.existingCount += 1;
      sampleIds.forEach(id => plan.existingSampleIds.add(id));
      return;
    }
    if (target.isCopy && usedNames.has(name)) {
      const copyName = getCopyName(lastCopyNames.get(name) ?? name, usedNames);
      lastCopyNames.set(name, copyName);
      name = copyName;
    }
    usedNames.add(name);
    const updatedAtMs = Date.parse(beat.updatedAt);
    plan.additions.push({
      ...target,
      source,
      name,
      updatedAtMs,
      sampleIds,
      isDraft: beat.id === file.draftId,
    });
  }

  task.setTotalWork(file.beats.length);
  for (const source of file.beats) {
    const fileBeat = await source.readBeat(task);
    if (fileBeat.error === undefined) {
      await addBeat(source, fileBeat.beat, fileBeat.json);
    } else {
      plan.unreadableBeats.push(fileBeat.error);
    }
    await task.advance(1);
  }
  plan.additions.sort(
    (a, b) =>
      Number(a.isDraft) - Number(b.isDraft) || b.updatedAtMs - a.updatedAtMs,
  );

  for (const sampleId of usedSampleIds) {
    if (!(await sampleStore.hasIntactSample(sampleId))) {
      const sample = file.samples.get(sampleId);
      if (sample === undefined) {
        plan.missingSampleCount += 1;
      } else {
        plan.newSamples.push(sample);
      }
    }
    await task.advance();
  }
  return plan;
}

/** The first `maxBeatCount` additions, with the new samples that the library would then use. */
export function selectImport(
  plan: ImportPlan,
  maxBeatCount: number,
): ImportSelection {
  const additions = plan.additions.slice(0, maxBeatCount);
  const usedSampleIds = new Set([
    ...plan.existingSampleIds,
    ...additions.flatMap(addition => addition.sampleIds),
  ]);
  return {
    additions,
    samples: plan.newSamples.filter(({ id }) => usedSampleIds.has(id)),
  };
}
