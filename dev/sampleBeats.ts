import type { BarCount, Beat } from '../src/core/beat';
import { applyGroove, type Groove } from '../src/core/grooves';
import { LOFI } from '../src/core/grooves/styles/lofi';
import { SYNTHWAVE } from '../src/core/grooves/styles/synthwave';
import { makeSong } from '../src/core/arranger/makeSong';
import { combineHash, convertHashToFraction } from '../src/core/random';
import {
  type DrumVoiceId,
  type InstrumentId,
  KIT_IDS,
} from '../src/core/soundIds';
import { createIndexEntry, sortEntries } from '../src/storage/indexEntry';
import { serializeIndex } from '../src/storage/indexFormat';
import type { KeyValueStorage } from '../src/storage/keyValueStorage';
import { getBeatKey } from '../src/storage/storageKeys';
import { createTestBeat, type TestStep } from './testing/testBeats';

const HOUR_MS = 60 * 60 * 1000;
const NEWEST_TIME_MS = Date.UTC(2027, 0, 10, 1, 12);

const NAME_PREFIXES = ['Late', 'Dusty', 'Blue', 'Slow', 'Café', 'Neon', 'Low'];
const NAME_SUFFIXES = ['Train', 'Groove', 'Sketch', 'Bounce', 'Señal', 'Walk'];

/** One character a step: `x` is a hit, `o` a ghost note and `.` a rest. */
type DrumRows = Partial<Record<DrumVoiceId, string>>;
type Note = [index: number, midiNote: number, lengthInSteps: number];

function createDrumSteps(rows: DrumRows): TestStep[] {
  return Object.entries(rows).flatMap(([voice, row]) =>
    [...row].flatMap((symbol, index) =>
      symbol === '.' ? [] : [{ index, voice, ghost: symbol === 'o' }],
    ),
  );
}

function createPitchedSteps(
  trackKind: InstrumentId,
  notes: Note[],
): TestStep[] {
  return notes.map(([index, voice, lengthInSteps]) => ({
    trackKind,
    index,
    voice,
    lengthInSteps,
  }));
}

interface SampleBeatFields extends Partial<Beat> {
  bars?: BarCount;
  steps: TestStep[][];
}

function createSampleBeat(
  ageHours: number,
  { steps, ...fields }: SampleBeatFields,
): Beat {
  const createdAt = new Date(NEWEST_TIME_MS - ageHours * HOUR_MS).toISOString();
  return createTestBeat(steps.flat(), {
    ...fields,
    createdAt,
    updatedAt: createdAt,
  });
}

function createSampleSong(
  ageHours: number,
  groove: Groove,
  fields: Partial<Beat>,
): Beat {
  return makeSong(
    applyGroove(createSampleBeat(ageHours, { ...fields, steps: [] }), groove),
  );
}

/** Three beats that use only free sounds, newest first: exactly the free limit. */
export const FREE_SAMPLE_BEATS: Beat[] = [
  createSampleBeat(0, {
    id: 'night-bus',
    name: 'Night Bus',
    bpm: 92,
    bars: 2,
    swing: 30,
    steps: [
      createDrumSteps({
        kick: 'x.........x.....x.....x...x.....',
        snare: '....x.......x..o....x.......x...',
        hatClosed: 'x.x.x.x.x.x.x.x.x.x.x.x.x.x.x...',
        hatOpen: '..............................x.',
      }),
      createPitchedSteps('bass', [
        [0, 36, 6],
        [10, 39, 4],
        [16, 41, 4],
        [26, 34, 4],
      ]),
    ],
  }),
  makeSong(
    createSampleBeat(20, {
      id: 'kitchen-disco',
      name: 'Kitchen Disco',
      bpm: 122,
      steps: [
        createDrumSteps({
          kick: 'x...x...x...x...',
          snare: '....x.......x...',
          hatOpen: '..x...x...x...x.',
          hatPedal: 'x...x...x...x...',
        }),
      ],
    }),
  ),
  createSampleBeat(90, {
    id: 'stairwell',
    name: 'Stairwell',
    bpm: 168,
    steps: [
      createDrumSteps({
        kick: 'x.x.......xx....',
        snare: '....x..o.o..x..o',
        ride: 'x.x.x.x.x.x.x.x.',
      }),
    ],
  }),
];

/** Trap drums and E-Piano, which are locked without Pro, and a free Bass track. */
export const LAPSED_PRO_BEAT: Beat = createSampleBeat(60, {
  id: 'cold-open',
  name: 'Cold Open',
  bpm: 140,
  bars: 2,
  kitId: 'trap',
  steps: [
    createDrumSteps({
      kick: 'x......x.....x.....x.....x......',
      snare: '........x...............x.......',
      hatClosed: 'x.x.x.x.x.x.xxx.x.x.x.x.x.x.xxxx',
    }),
    createPitchedSteps('bass', [
      [0, 33, 7],
      [19, 29, 6],
    ]),
    createPitchedSteps('epiano', [
      [0, 57, 12],
      [0, 60, 12],
      [0, 64, 12],
      [16, 53, 12],
      [16, 57, 12],
      [16, 60, 12],
    ]),
  ],
});

/** A Pro user's library, with every kit. */
export const PRO_SAMPLE_BEATS: Beat[] = [
  ...FREE_SAMPLE_BEATS,
  LAPSED_PRO_BEAT,
  createSampleSong(190, LOFI, {
    id: 'sunday-tape',
    name: 'Sunday Tape',
    humanize: true,
  }),
  createSampleSong(520, SYNTHWAVE, { id: 'low-orbit', name: 'Low Orbit' }),
];

/** `beatCount` varied beats, newest first. The same `seed` gives the same beats. */
export function generateBeats(beatCount: number, seed = 1): Beat[] {
  let hash = seed;
  function getRandomIndex(length: number): number {
    hash = combineHash(hash, seed);
    return Math.floor(convertHashToFraction(hash) * length);
  }
  function pickItem<Item>(items: readonly Item[]): Item {
    return items[getRandomIndex(items.length)] as Item;
  }

  return Array.from({ length: beatCount }, (_, beatIndex) => {
    const bars = pickItem([1, 2] as const);
    const createRow = (...quarters: string[]) =>
      Array.from({ length: bars * 4 }, () => pickItem(quarters)).join('');
    return createSampleBeat(beatIndex * 7, {
      id: `00000000-0000-4000-8000-${String(beatIndex).padStart(12, '0')}`,
      name: `${pickItem(NAME_PREFIXES)} ${pickItem(NAME_SUFFIXES)} ${beatIndex + 1}`,
      bpm: 70 + getRandomIndex(100),
      bars,
      kitId: pickItem(KIT_IDS),
      steps: [
        createDrumSteps({
          kick: createRow('x...', 'x...', '..x.', '....'),
          snare: createRow('x...', '....', '....', '...o'),
          hatClosed: createRow('x.x.', '..x.', 'x.xx'),
        }),
      ],
    });
  });
}

/** Stores `beats` and replaces the index. Call it before the library loads. */
export function seedBeats(
  storage: KeyValueStorage,
  beats: readonly Beat[],
): Promise<void> {
  return storage.setMany({
    ...Object.fromEntries(
      beats.map(beat => [getBeatKey(beat.id), JSON.stringify(beat)]),
    ),
    ...serializeIndex(sortEntries(beats.map(createIndexEntry))),
  });
}
