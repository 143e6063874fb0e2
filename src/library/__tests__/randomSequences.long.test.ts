import fc from 'fast-check';

import { FREE_SAMPLE_BEATS } from '../../../dev/sampleBeats';
import type { StorageFault } from '../../../dev/storage.fake';
import type { Beat } from '../../core/beat';
import { parseBeat } from '../../core/formats/parseBeat';
import { getCopyName } from '../beatNames';
import { getFailure, launchWithBeats, type TestLibrary } from './testLibrary';

const TIMEOUT_MS = 180_000;
const BLANK_METADATA = { id: '', createdAt: '', updatedAt: '' };

const ACTIONS = [
  'start',
  'open',
  'save',
  'rename',
  'duplicate',
  'delete',
  'writeDraft',
  'restart',
] as const;

const commandArbitrary = fc.record({
  action: fc.constantFrom(...ACTIONS),
  /** An edit made before the action. */
  bpm: fc.option(fc.integer({ min: 40, max: 240 }), { freq: 2 }),
  name: fc.constantFrom('A', '🥁', 'שלום', '"B"'),
  beatIndex: fc.nat(5),
  fault: fc.option(
    fc.constantFrom<StorageFault>('fail', 'full', 'killBefore', 'killAfter'),
    { freq: 3 },
  ),
  faultIndex: fc.nat(3),
});
type Command =
  typeof commandArbitrary extends fc.Arbitrary<infer T> ? T : never;

/** A comparable form of an unordered set of beats, without ids and dates. */
function serializeContents(beats: Beat[]): string {
  const serializeBeat = (beat: Beat) =>
    JSON.stringify({ ...parseBeat(beat).beat, ...BLANK_METADATA });
  return beats.map(serializeBeat).sort().join('\n');
}

async function readSavedBeats({ library, getState }: TestLibrary) {
  const { entries } = getState();
  const beats = await Promise.all(
    entries.map(({ id }) => library.readBeat(id)),
  );
  expect(entries.map(({ name, details }) => [name, details?.bpm])).toEqual(
    beats.map(({ name, bpm }) => [name, bpm]),
  );
  return beats;
}

/** Returns the operation and the beats that are saved once it has succeeded. */
function planCommand(
  { library, editor }: TestLibrary,
  { action, name, beatIndex }: Command,
  beats: Beat[],
): [() => Promise<unknown>, Beat[]] {
  const omitBeat = ({ id }: Beat) => beats.filter(beat => beat.id !== id);
  const target = beats[beatIndex % beats.length];
  const openBeat = editor.getBeat();

  if (action === 'save') {
    const newBeats = [...omitBeat(openBeat), { ...openBeat, name }];
    return [() => library.saveBeat(name), newBeats];
  }
  if (action === 'writeDraft' || action === 'restart') {
    return [library.flushDraft, beats];
  }
  if (action === 'start' || target === undefined) {
    return [async () => library.startNewBeat(), beats];
  }
  switch (action) {
    case 'open':
      return [() => library.openBeat(target.id), beats];
    case 'rename':
      return [
        () => library.renameBeat(target.id, name),
        [...omitBeat(target), { ...target, name }],
      ];
    case 'duplicate':
      return [
        () => library.duplicateBeat(target.id),
        [
          ...beats,
          {
            ...target,
            name: getCopyName(
              target.name,
              new Set(beats.map(beat => beat.name)),
            ),
          },
        ],
      ];
    case 'delete':
      return [() => library.deleteBeat(target.id), omitBeat(target)];
  }
}

/** Runs one command, checks a restart from its result, and returns the live app. */
async function runCommand(app: TestLibrary, command: Command) {
  if (command.bpm !== null) {
    app.setBpm(command.bpm);
  }
  const oldBeats = await readSavedBeats(app);
  const [operation, newBeats] = planCommand(app, command, oldBeats);
  const oldEditorBeat = app.editor.getBeat();

  app.storage.injectFaults((_, callIndex) =>
    callIndex === command.faultIndex ? (command.fault ?? undefined) : undefined,
  );
  const outcome = await Promise.race([
    getFailure(operation()).then(failure => (failure ? 'failed' : 'done')),
    app.storage.killed.then(() => 'killed' as const),
  ]);
  app.storage.clearFaults();

  const restarted = await app.restart();
  const allowedBeats = {
    done: [newBeats],
    failed: [oldBeats],
    killed: [oldBeats, newBeats],
  }[outcome];
  expect(allowedBeats.map(serializeContents)).toContain(
    serializeContents(await readSavedBeats(restarted)),
  );

  if (outcome === 'failed') {
    expect(app.editor.getBeat()).toBe(oldEditorBeat);
  }
  const { saveStatus, draftFailure } = app.getState();
  const isDraftWritten =
    operation === app.library.flushDraft && outcome === 'done' && !draftFailure;
  if (isDraftWritten && saveStatus === 'edited') {
    expect(restarted.editor.getBeat()).toEqual(oldEditorBeat);
  }
  if (command.action === 'save' && outcome === 'done') {
    expect(restarted.getState().saveStatus).not.toBe('edited');
  }
  return outcome === 'killed' || command.action === 'restart' ? restarted : app;
}

it(
  'keeps every beat whole, in its old or new version, over 1,000 random sequences with faults',
  async () => {
    const commandsArbitrary = fc.array(commandArbitrary, {
      minLength: 3,
      maxLength: 8,
    });
    await fc.assert(
      fc.asyncProperty(commandsArbitrary, async commands => {
        let app = await launchWithBeats([
          FREE_SAMPLE_BEATS[0],
          FREE_SAMPLE_BEATS[2],
        ]);
        for (const command of commands) {
          app = await runCommand(app, command);
        }
      }),
      { seed: 20270110, numRuns: 1000 },
    );
  },
  TIMEOUT_MS,
);
