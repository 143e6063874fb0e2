import fc from 'fast-check';

import { createTestBeat, fillRow } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { setBpm, setHumanize, setSwing } from '../../core/edits/beatEdits';
import { cycleCell, editCell, getCell } from '../../core/edits/cellEdits';
import { parseBeat } from '../../core/formats/parseBeat';
import { clearRow } from '../../core/edits/rowEdits';
import { setSectionBars } from '../../core/edits/sectionEdits';
import { setTrackMuted, updateVoiceMix } from '../../core/edits/trackEdits';

const OPTIONS = { seed: 20270110, numRuns: 150 };

/** No edit touches this row, and its velocity encodes the position in the bar. */
const MARKER_STEPS = fillRow('cowbell').map(step => ({
  ...step,
  velocity: 20 * 1.1 ** step.index,
}));
const getMarkerIndex = ({ gain }) =>
  Math.round(Math.log((gain * 127) / 20) / Math.log(1.1));

const rowArbitrary = fc.constantFrom(
  { trackKind: 'drums', voice: 'kick' },
  { trackKind: 'drums', voice: 'hatOpen' },
  { trackKind: 'drums', voice: 'hatClosed' },
  { trackKind: 'bass' },
  { trackKind: 'synth' },
);

const createCell = (beat, row, index) =>
  getCell('A', row, index % (beat.sections[0].bars * 16));

const editArbitrary = fc.oneof(
  fc.integer({ min: 40, max: 240 }).map(bpm => beat => setBpm(beat, bpm)),
  fc.nat(75).map(swing => beat => setSwing(beat, swing)),
  fc.constantFrom(1, 2).map(bars => beat => setSectionBars(beat, 'A', bars)),
  fc.boolean().map(muted => beat => setTrackMuted(beat, 'bass', muted)),
  fc
    .nat(12)
    .map(
      tuneSemitones => beat =>
        updateVoiceMix(beat, 'cowbell', { tuneSemitones }),
    ),
  rowArbitrary.map(row => beat => clearRow(beat, 'A', row)),
  fc.tuple(rowArbitrary, fc.nat(31)).map(
    ([row, index]) =>
      beat =>
        cycleCell(beat, createCell(beat, row, index)),
  ),
  fc.tuple(rowArbitrary, fc.nat(31)).map(
    ([row, index]) =>
      beat =>
        editCell(beat, createCell(beat, row, index), { velocity: 50 }),
  ),
);

function createActionsArbitrary(edits) {
  const action = fc.oneof(
    { weight: 4, arbitrary: edits.map(edit => editor => editor.apply(edit)) },
    { weight: 1, arbitrary: fc.constant(editor => editor.undo()) },
    { weight: 1, arbitrary: fc.constant(editor => editor.redo()) },
  );
  return fc.array(fc.tuple(fc.nat(300), action), {
    minLength: 10,
    maxLength: 60,
  });
}

const actionsArbitrary = createActionsArbitrary(editArbitrary);

async function runActions(actions) {
  const app = await openTestEditor({ beat: createTestBeat(MARKER_STEPS) });
  app.engine.play();
  for (const [delayMs, action] of actions) {
    app.clock.advance(delayMs);
    action(app.editor);
  }
  app.clock.advance(1000);
  return app;
}

it('keeps the beat valid', async () => {
  const property = fc.asyncProperty(actionsArbitrary, async actions => {
    const { editor } = await runActions(actions);
    expect(parseBeat(editor.getBeat()).error).toBeUndefined();
  });
  await fc.assert(property, OPTIONS);
});

it('restores the original beat by undoing everything', async () => {
  const property = fc.asyncProperty(actionsArbitrary, async actions => {
    const { editor } = await runActions(actions);
    actions.forEach(() => editor.undo());
    expect(editor.getBeat()).toEqual(createTestBeat(MARKER_STEPS));
  });
  await fc.assert(property, OPTIONS);
});

it('neither doubles nor skips a hit', async () => {
  const property = fc.asyncProperty(actionsArbitrary, async actions => {
    const indexes = (await runActions(actions))
      .listVoices(/cowbell/)
      .map(getMarkerIndex);
    expect(indexes.length).toBeGreaterThan(1);
    expect(indexes).toEqual(indexes.map((_, position) => position % 16));
  });
  await fc.assert(property, OPTIONS);
});

it('plays one hit a step while humanize is switched on and off', async () => {
  const edits = fc
    .boolean()
    .map(humanize => beat => setHumanize(beat, humanize));
  const property = fc.asyncProperty(
    createActionsArbitrary(edits),
    async actions => {
      const steps = (await runActions(actions))
        .listStartTimesMs()
        .map(timeMs => Math.round(timeMs / 125));
      expect(steps.length).toBeGreaterThan(7);
      expect(steps).toEqual(steps.map((_, position) => position));
    },
  );
  await fc.assert(property, OPTIONS);
});
