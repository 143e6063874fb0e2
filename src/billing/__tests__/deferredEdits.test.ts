import {
  createTestBeat,
  listTestSteps,
  type TestStep,
} from '../../../dev/testing/testBeats';
import {
  openTestEditor,
  type TestEditor,
} from '../../../dev/testing/testEditor';
import type { Beat, BeatEdit } from '../../core/beat';
import { setKit } from '../../core/edits/beatEdits';
import { cycleCell, getCell } from '../../core/edits/cellEdits';
import { setPadSound } from '../../core/edits/padSounds';
import { clearRow } from '../../core/edits/rowEdits';
import { setSectionBars } from '../../core/edits/sectionEdits';
import { addTrack, setPreset } from '../../core/edits/trackEdits';
import { PRODUCT_IDS } from '../billing';
import type { PaywallReason } from '../paywallReason';

const KICK_ROW = { trackKind: 'drums', voice: 'kick' } as const;
const KICK_IN_EACH_BAR: TestStep[] = [
  { index: 0, voice: 'kick' },
  { index: 16, voice: 'kick' },
];

const addKick: BeatEdit = beat => cycleCell(beat, getCell('A', KICK_ROW, 4));
const shortenSection: BeatEdit = beat => setSectionBars(beat, 'A', 1);

function createTrapBeat(steps = KICK_IN_EACH_BAR): Beat {
  return createTestBeat(steps, { kitId: 'trap', bars: 2 });
}

async function refuseEdit(beat: Beat, edit: BeatEdit) {
  const app = await openTestEditor({ beat, isPro: false });
  expect(app.editor.apply(edit)).toBe(false);
  return app;
}

async function buyPro({ entitlement, proAccess }: TestEditor) {
  await entitlement.purchase(PRODUCT_IDS.yearly);
  proAccess.settlePaywallRequest();
}

it.each<[PaywallReason, Beat, BeatEdit]>([
  [
    { kind: 'kit', kitId: 'lofi' },
    createTestBeat(),
    beat => setKit(beat, 'lofi'),
  ],
  [
    { kind: 'borrowedPad', kitId: 'trap' },
    createTestBeat(),
    beat =>
      setPadSound(beat, 'kick', { kind: 'kit', kitId: 'trap', voice: 'kick' }),
  ],
  [
    { kind: 'preset', presetId: '808' },
    createTestBeat(),
    beat => setPreset(beat, 'bass', '808'),
  ],
  [
    { kind: 'instrument', instrumentId: 'synth' },
    createTestBeat(),
    beat => addTrack(beat, 'synth'),
  ],
  [{ kind: 'lockedTrack' }, createTrapBeat(), addKick],
])('gives the Paywall the reason %j', async (expectedReason, beat, edit) => {
  const { proAccess } = await refuseEdit(beat, edit);

  expect(proAccess.store.getState().paywallRequest?.reason).toEqual(
    expectedReason,
  );
});

describe('after a purchase, a refused edit', () => {
  it('is applied when it adds a note', async () => {
    const app = await refuseEdit(createTrapBeat(), addKick);

    await buyPro(app);

    expect(listTestSteps(app.editor.getBeat(), 'drums')).toHaveLength(3);
  });

  it('is applied when it removes only an empty bar', async () => {
    const app = await refuseEdit(
      createTrapBeat([{ index: 0, voice: 'kick' }]),
      shortenSection,
    );

    await buyPro(app);

    expect(app.editor.getSection().bars).toBe(1);
  });

  it.each<[string, BeatEdit]>([
    ['removes a bar with notes', shortenSection],
    ['clears a row', beat => clearRow(beat, 'A', KICK_ROW)],
    ['changes a note', beat => cycleCell(beat, getCell('A', KICK_ROW, 0))],
  ])('is dropped when it %s', async (_name, edit) => {
    const app = await refuseEdit(createTrapBeat(), edit);

    await buyPro(app);

    expect(app.editor.getBeat()).toEqual(createTrapBeat());
  });

  it('is dropped when another beat has opened since', async () => {
    const app = await refuseEdit(createTrapBeat(), addKick);
    app.editor.load(createTestBeat());

    await buyPro(app);

    expect(app.editor.getBeat()).toEqual(createTestBeat());
  });
});
