import fc from 'fast-check';

import {
  addTestSection,
  addTestSong,
  createTestBeat,
  fillRow,
  putTestSteps,
} from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import {
  addPart,
  duplicatePart,
  movePart,
  removePart,
  togglePartTrack,
  updatePart,
} from '../../core/edits/arrangementEdits';
import { setBpm, setSwing } from '../../core/edits/beatEdits';
import { parseBeat } from '../../core/formats/parseBeat';
import { deleteSection, setSectionBars } from '../../core/edits/sectionEdits';
import { getParts } from '../../core/song';

const OPTIONS = { seed: 20270111, numRuns: 100 };

/** Every bar of every section has this row, whose velocity encodes the position in the bar. */
const MARKER_STEPS = fillRow('cowbell').map(step => ({
  ...step,
  velocity: 20 * 1.1 ** step.index,
}));
const getMarkerIndex = ({ gain }) =>
  Math.round(Math.log((gain * 127) / 20) / Math.log(1.1));

const SONG = addTestSong(
  ['B', 'C', 'D'].reduce(
    (beat, id) => addTestSection(beat, id, MARKER_STEPS),
    createTestBeat(MARKER_STEPS),
  ),
  'ABCDABCD',
);

const pickSectionId = (beat, number) =>
  beat.sections[number % beat.sections.length].id;
const pickPartIndex = (beat, number) =>
  number % Math.max(1, getParts(beat).length);

const EDITS = [
  (beat, a) => setBpm(beat, 100 + a),
  (beat, a) => setSwing(beat, a),
  (beat, a, b) => setSectionBars(beat, pickSectionId(beat, a), 1 + (b % 2)),
  (beat, a, b) =>
    putTestSteps(beat, [{ index: b % 16, voice: 36 }], pickSectionId(beat, a)),
  (beat, a) => addPart(beat, pickSectionId(beat, a)),
  (beat, a) => removePart(beat, pickPartIndex(beat, a)),
  (beat, a) => duplicatePart(beat, pickPartIndex(beat, a)),
  (beat, a, b) =>
    movePart(beat, pickPartIndex(beat, a), pickPartIndex(beat, b)),
  (beat, a, b) =>
    updatePart(beat, pickPartIndex(beat, a), { repeatCount: 1 + (b % 3) }),
  (beat, a, b) =>
    updatePart(beat, pickPartIndex(beat, a), {
      sectionId: pickSectionId(beat, b),
    }),
  (beat, a) => togglePartTrack(beat, pickPartIndex(beat, a), 'bass'),
  (beat, a) => deleteSection(beat, pickSectionId(beat, a)),
];

const ACTIONS = [
  ...EDITS.map(
    edit =>
      ({ editor }, a, b) =>
        editor.apply(beat => edit(beat, a, b)),
  ),
  ({ editor }) => editor.undo(),
  ({ editor }) => editor.undo(),
  ({ editor }) => editor.redo(),
  ({ editor }, a) => editor.selectSection(pickSectionId(editor.getBeat(), a)),
  ({ editor, engine }, a) =>
    engine.playSong(pickPartIndex(editor.getBeat(), a)),
  ({ engine }) => engine.play(),
];

const actionsArbitrary = fc.array(
  fc.tuple(fc.nat(500), fc.nat(ACTIONS.length - 1), fc.nat(140), fc.nat(140)),
  { minLength: 10, maxLength: 40 },
);

async function runActions(actions) {
  const app = await openTestEditor({ beat: SONG });
  app.engine.setSongLooping(true);
  app.engine.playSong();
  for (const [delayMs, actionIndex, a, b] of actions) {
    app.clock.advance(delayMs);
    ACTIONS[actionIndex](app, a, b);
  }
  app.clock.advance(2500);
  return app;
}

it('keeps the beat valid', async () => {
  const property = fc.asyncProperty(actionsArbitrary, async actions => {
    const { editor } = await runActions(actions);
    expect(parseBeat(editor.getBeat()).error).toBeUndefined();
  });
  await fc.assert(property, OPTIONS);
});

it('neither doubles nor skips a hit', async () => {
  const property = fc.asyncProperty(actionsArbitrary, async actions => {
    const app = await runActions(actions);
    const indexes = app.listVoices(/cowbell/).map(getMarkerIndex);
    expect(indexes.length).toBeGreaterThan(15);
    expect(indexes).toEqual(indexes.map((_, position) => position % 16));
    expect(app.engine.transport.store.getState().status).toBe('playing');
  });
  await fc.assert(property, OPTIONS);
});
