import {
  LAPSED_PRO_BEAT,
  PRO_SAMPLE_BEATS,
  seedBeats,
} from '../../../dev/sampleBeats';
import { listTestSteps } from '../../../dev/testing/testBeats';
import {
  openTestEditor,
  type TestEditor,
} from '../../../dev/testing/testEditor';
import { createTestServices } from '../../../dev/testing/testServices';
import { type Beat, findTrack } from '../../core/beat';
import { setBpm, setKit } from '../../core/edits/beatEdits';
import { cycleCell, getCell } from '../../core/edits/cellEdits';
import { applyGroove, STARTER_GROOVES } from '../../core/grooves';
import { clearRow } from '../../core/edits/rowEdits';
import { setSectionBars } from '../../core/edits/sectionEdits';
import { setTrackMuted, setTrackVolume } from '../../core/edits/trackEdits';

const WEEK_MS = 7 * 86_400_000;
const CLAP = getCell('A', { trackKind: 'drums', voice: 'clap' }, 2);

const addClap = (beat: Beat) => cycleCell(beat, CLAP);

/** Opens "Cold Open", with Trap drums, Bass and E-Piano, from a library of six beats. */
async function openSubscribedEditor() {
  const services = createTestServices();
  services.billing.grantPlan('weekly');
  await seedBeats(services.storage, PRO_SAMPLE_BEATS);
  const app = await openTestEditor({ services, isPro: false });
  await app.library.openBeat(LAPSED_PRO_BEAT.id);
  await app.waitUntilIdle();
  return app;
}

async function expireSubscription(app: TestEditor) {
  app.services.billing.expireSubscription();
  await app.waitUntilIdle();
}

async function openLapsedEditor() {
  const app = await openSubscribedEditor();
  await expireSubscription(app);
  await app.library.openBeat(LAPSED_PRO_BEAT.id);
  await app.waitUntilIdle();
  return app;
}

function isPaywallRequested(app: TestEditor): boolean {
  return app.proAccess.store.getState().paywallRequest !== null;
}

function startRecording({ recorder, advanceTo }: TestEditor) {
  recorder.setOptions({ countInBars: 0 });
  recorder.toggleRecording();
  advanceTo(220);
}

/** Hits on a locked track go to the capture, which holds two or more. */
function playAndKeepPads({ recorder, clock }: TestEditor) {
  recorder.hitPad('clap', 100, clock.getTimeMs());
  recorder.hitPad('rim', 100, clock.getTimeMs());
  recorder.keepCapture();
}

it('opens the beat and plays its locked tracks', async () => {
  const app = await openLapsedEditor();

  app.engine.play();
  app.advanceTo(1000);

  expect(app.editor.getBeat()).toEqual(LAPSED_PRO_BEAT);
  expect(app.listStartTimesMs(/trap.*kick/).slice(0, 2)).toEqual([0, 750]);
  expect(app.listStartTimesMs(/tine/)).toEqual([0, 0, 0]);
  expect(isPaywallRequested(app)).toBe(false);
});

it('saves a new mix and tempo although the library exceeds the free limit', async () => {
  const app = await openLapsedEditor();
  app.editor.apply(beat => setTrackVolume(beat, 'drums', 40));
  app.editor.apply(beat => setTrackMuted(beat, 'epiano', true));
  app.editor.apply(beat => setBpm(beat, 100));

  await app.library.saveBeat('Cold Open');

  const saved = await app.library.readBeat(LAPSED_PRO_BEAT.id);
  expect(saved).toMatchObject({ bpm: 100, kitId: 'trap' });
  expect(findTrack(saved, 'drums')?.volume).toBe(40);
  expect(findTrack(saved, 'epiano')?.muted).toBe(true);
  expect(app.library.store.getState().entries).toHaveLength(6);
  expect(isPaywallRequested(app)).toBe(false);
});

it.each<[string, (app: TestEditor) => void]>([
  ['a step tap', ({ editor }) => editor.apply(addClap)],
  [
    'clearing a row',
    ({ editor }) =>
      editor.apply(beat => clearRow(beat, 'A', { trackKind: 'epiano' })),
  ],
  [
    'the bar count',
    ({ editor }) => editor.apply(beat => setSectionBars(beat, 'A', 1)),
  ],
  [
    'a starter groove',
    ({ editor }) =>
      editor.apply(beat => applyGroove(beat, STARTER_GROOVES[0]!)),
  ],
  [
    'keeping overdubbed pads',
    app => {
      startRecording(app);
      playAndKeepPads(app);
    },
  ],
  [
    'keeping pads recorded without overdub',
    app => {
      app.recorder.setOptions({ isOverdubOn: false });
      startRecording(app);
      playAndKeepPads(app);
    },
  ],
  [
    'keeping recorded keys',
    app => {
      app.engine.setKeyboardInstrument('epiano');
      startRecording(app);
      app.recorder.pressKey(1, 72, app.clock.getTimeMs());
      app.recorder.pressKey(2, 76, app.clock.getTimeMs());
      app.advanceTo(700);
      app.recorder.releaseKey(1, app.clock.getTimeMs());
      app.recorder.releaseKey(2, app.clock.getTimeMs());
      app.recorder.keepCapture();
    },
  ],
  [
    'keeping a captured pass',
    app => {
      app.engine.play();
      app.advanceTo(220);
      playAndKeepPads(app);
    },
  ],
])('answers %s with the Paywall and no change', async (_name, edit) => {
  const app = await openLapsedEditor();

  edit(app);

  expect(app.editor.getBeat()).toEqual(LAPSED_PRO_BEAT);
  expect(isPaywallRequested(app)).toBe(true);
});

it('refuses to undo a drum edit made before the lapse', async () => {
  const app = await openSubscribedEditor();
  app.editor.apply(addClap);
  const edited = app.editor.getBeat();
  await expireSubscription(app);

  app.editor.undo();

  expect(app.editor.getBeat()).toBe(edited);
  expect(isPaywallRequested(app)).toBe(true);
});

it('refuses to redo a drum edit undone before the lapse', async () => {
  const app = await openSubscribedEditor();
  app.editor.apply(addClap);
  app.editor.undo();
  await expireSubscription(app);

  app.editor.redo();

  expect(app.editor.getBeat()).toEqual(LAPSED_PRO_BEAT);
  expect(isPaywallRequested(app)).toBe(true);
});

it('edits the drums on the Core kit, and undoes back to Trap', async () => {
  const app = await openLapsedEditor();

  app.editor.apply(beat => setKit(beat, 'core'));
  expect(app.editor.apply(addClap)).toBe(true);
  app.editor.undo();
  app.editor.undo();

  expect(app.editor.getBeat()).toEqual(LAPSED_PRO_BEAT);
  expect(isPaywallRequested(app)).toBe(false);
});

it('keeps unsaved edits and locks the track when Pro expires offline while editing', async () => {
  const app = await openSubscribedEditor();
  app.services.billing.setReachable(false);
  expect(app.editor.apply(addClap)).toBe(true);
  const edited = app.editor.getBeat();

  app.clock.advance(WEEK_MS);
  await app.waitUntilIdle();

  expect(isPaywallRequested(app)).toBe(false);
  expect(app.editor.apply(addClap)).toBe(false);
  expect(app.editor.getBeat()).toBe(edited);
});

it('keeps the take so far and the loop playing when Pro expires while recording', async () => {
  const app = await openSubscribedEditor();
  startRecording(app);
  app.recorder.hitPad('clap', 100, app.clock.getTimeMs());
  await expireSubscription(app);

  app.advanceTo(640);
  app.recorder.hitPad('clap', 100, app.clock.getTimeMs());

  const steps = listTestSteps(app.editor.getBeat(), 'drums');
  expect(steps.filter(step => step.voice === 'clap')).toMatchObject([
    { index: 2 },
  ]);
  expect(app.recorder.store.getState().isRecording).toBe(false);
  expect(app.engine.transport.store.getState().status).toBe('playing');
});
