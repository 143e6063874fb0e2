import { FREE_SAMPLE_BEATS } from '../../../dev/sampleBeats';
import type { StorageFault } from '../../../dev/storage.fake';
import { convertToFormat1 } from '../../../dev/testing/format1Beats';
import { summarizeBeat } from '../../core/beatSummary';
import {
  createStoredValues,
  getFailure,
  launchLibrary,
  type TestLibrary,
} from './testLibrary';

const FAULTS: StorageFault[] = ['fail', 'full', 'killBefore', 'killAfter'];

/** The saved beats and the draft, each as "<name> <bpm>". */
interface Contents {
  beats: string[];
  draft: string | undefined;
}

interface Operation {
  name: string;
  /** Changes only memory. */
  prepare?(app: TestLibrary): void;
  run(app: TestLibrary): Promise<unknown>;
  callCount: number;
  expected: Contents;
}

const OLD_BEATS = ['Night Bus 92', 'Kitchen Disco 122', 'Stairwell 168'];
const OLD_CONTENTS: Contents = { beats: OLD_BEATS, draft: 'Night Bus 97' };

const OPERATIONS: Operation[] = [
  {
    name: 'saving a new beat',
    prepare(app) {
      app.library.startNewBeat();
      app.setBpm(140);
    },
    run: app => app.library.saveBeat('Fresh'),
    callCount: 3,
    expected: { beats: ['Fresh 140', ...OLD_BEATS], draft: undefined },
  },
  {
    name: 'saving an existing beat',
    prepare: app => app.setBpm(140),
    run: app => app.library.saveBeat('Bus'),
    callCount: 3,
    expected: { beats: ['Bus 140', ...OLD_BEATS.slice(1)], draft: undefined },
  },
  {
    name: 'saving a copy',
    run: app => app.library.saveCopy('Bus'),
    callCount: 3,
    expected: { beats: ['Bus 97', ...OLD_BEATS], draft: undefined },
  },
  {
    name: 'renaming',
    run: app => app.library.renameBeat('night-bus', 'Bus'),
    callCount: 4,
    expected: { beats: ['Bus 92', ...OLD_BEATS.slice(1)], draft: 'Bus 97' },
  },
  {
    name: 'duplicating',
    run: app => app.library.duplicateBeat('night-bus'),
    callCount: 4,
    expected: { ...OLD_CONTENTS, beats: ['Night Bus copy 92', ...OLD_BEATS] },
  },
  {
    name: 'deleting',
    run: app => app.library.deleteBeat('night-bus'),
    callCount: 3,
    expected: { beats: OLD_BEATS.slice(1), draft: undefined },
  },
  {
    name: 'adding beats',
    run: app =>
      app.library.addBeats(addBatch =>
        addBatch([
          {
            ...FREE_SAMPLE_BEATS[0],
            id: 'added',
            name: 'Added',
            updatedAt: '2027-02-01T00:00:00.000Z',
          },
        ]),
      ),
    callCount: 2,
    expected: { ...OLD_CONTENTS, beats: ['Added 92', ...OLD_BEATS] },
  },
  {
    name: 'writing the draft',
    prepare: app => app.setBpm(140),
    async run(app) {
      await app.library.flushDraft();
      if (app.getState().draftFailure !== undefined) {
        throw new Error('draftFailure is set');
      }
    },
    callCount: 1,
    expected: { ...OLD_CONTENTS, draft: 'Night Bus 140' },
  },
];

const [NIGHT_BUS, , STAIRWELL] = FREE_SAMPLE_BEATS;
const DRAFT = { ...NIGHT_BUS, bpm: 97 };

/** The values that each store has in addition to, or in place of, the sample beats. */
const STORES = {
  'format 2': { draft: JSON.stringify(DRAFT) },
  mixed: {
    index: '{"formatVersion":1,"rows":[]}',
    'beat/night-bus': JSON.stringify(convertToFormat1(NIGHT_BUS)),
    'beat/stairwell': JSON.stringify(convertToFormat1(STAIRWELL)),
    draft: JSON.stringify(convertToFormat1(DRAFT)),
  },
};

const CASES = Object.entries(STORES).flatMap(([storeName, values]) =>
  OPERATIONS.map(operation => ({ ...operation, storeName, values })),
);

/** Also checks that every beat is valid and agrees with its index entry. */
async function readContentsAfterRestart(app: TestLibrary): Promise<Contents> {
  const { library, editor, storage, getState } = await app.restart();
  const beats = [];
  for (const { id, name, details } of getState().entries) {
    const beat = await library.readBeat(id);
    expect([name, details?.bpm, details?.summary]).toEqual([
      beat.name,
      beat.bpm,
      summarizeBeat(beat),
    ]);
    beats.push(`${beat.name} ${beat.bpm}`);
  }
  expect(Object.keys(storage.getValues()).join()).not.toContain('temporary/');

  const { name, bpm } = editor.getBeat();
  const hasDraft = getState().saveStatus === 'edited';
  return { beats, draft: hasDraft ? `${name} ${bpm}` : undefined };
}

describe.each(CASES)('$name in a $storeName store', testCase => {
  const { prepare, run, callCount, expected, values } = testCase;

  async function launchWithOldContents(): Promise<TestLibrary> {
    const beatValues = await createStoredValues(FREE_SAMPLE_BEATS);
    return launchLibrary({ ...beatValues, ...values });
  }

  it(`makes ${callCount} storage calls and stores the new version`, async () => {
    const app = await launchWithOldContents();
    prepare?.(app);
    app.storage.calls.length = 0;
    await run(app);

    expect(app.storage.calls).toHaveLength(callCount);
    expect(await readContentsAfterRestart(app)).toEqual(expected);
  });

  const cases = FAULTS.flatMap(fault =>
    Array.from({ length: callCount }, (_, index) => [fault, index] as const),
  );

  it.each(cases)(
    'leaves the old or the new version after "%s" at call %i',
    async (fault, faultIndex) => {
      const app = await launchWithOldContents();
      prepare?.(app);
      app.storage.injectFaults((_, callIndex) =>
        callIndex === faultIndex ? fault : undefined,
      );
      const allowedContents = await Promise.race([
        getFailure(run(app)).then(failure => [
          failure ? OLD_CONTENTS : expected,
        ]),
        app.storage.killed.then(() => [OLD_CONTENTS, expected]),
      ]);

      expect(allowedContents).toContainEqual(
        await readContentsAfterRestart(app),
      );
    },
  );
});
