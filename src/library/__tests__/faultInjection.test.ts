import { FREE_SAMPLE_BEATS } from '../../../dev/sampleBeats';
import type { StorageFault } from '../../../dev/storage.fake';
import { summarizeBeat } from '../../core/beatSummary';
import { getFailure, launchWithBeats, type TestLibrary } from './testLibrary';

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

async function launchWithOldContents(): Promise<TestLibrary> {
  const app = await launchWithBeats(FREE_SAMPLE_BEATS);
  await app.library.openBeat('night-bus');
  app.setBpm(97);
  await app.library.flushDraft();
  return app;
}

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

describe.each(OPERATIONS)('$name', ({ prepare, run, callCount, expected }) => {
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
