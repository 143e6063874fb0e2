import { measureLargestJump, measurePeak } from '../../../dev/testing/signal';
import { createTestBeat } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { setMasterVolume } from '../../core/edits/beatEdits';
import {
  addTrack,
  removeTrack,
  setTrackMuted,
  setTrackVolume,
  updateVoiceMix,
} from '../../core/edits/trackEdits';

const KICK = { index: 0, voice: 'kick' };
const LONG_BASS_NOTE = { index: 0, voice: '36', lengthInSteps: 16 };

async function renderBeat(beat, prepare = () => {}) {
  const app = await openTestEditor({ beat });
  prepare(app);
  app.engine.play();
  app.advanceTo(500);
  const { left, right } = await app.render();
  return { left: measurePeak(left), right: measurePeak(right) };
}

describe.each([
  ['track', (beat, volume) => setTrackVolume(beat, 'drums', volume)],
  ['master', setMasterVolume],
  ['drum voice', (beat, volume) => updateVoiceMix(beat, 'kick', { volume })],
])('the %s volume', (_, setVolume) => {
  it('gives a quarter of the level at half the value', async () => {
    const beat = createTestBeat([KICK]);
    const loud = await renderBeat(setVolume(beat, 80));
    const quiet = await renderBeat(setVolume(beat, 40));
    expect(quiet.left / loud.left).toBeCloseTo(0.25, 3);
  });
});

describe('panning', () => {
  it('centres the kick', async () => {
    const { left, right } = await renderBeat(createTestBeat([KICK]));
    expect(left).toBeCloseTo(right, 5);
  });

  it('places the hi-hat left of centre by default', async () => {
    const { left, right } = await renderBeat(
      createTestBeat([{ index: 0, voice: 'hatClosed' }]),
    );
    expect(left).toBeGreaterThan(1.2 * right);
  });

  it('silences the left channel of a voice panned right', async () => {
    const beat = updateVoiceMix(createTestBeat([KICK]), 'kick', { pan: 100 });
    expect((await renderBeat(beat)).left).toBeCloseTo(0, 5);
  });
});

it('detunes a drum voice by its tune', async () => {
  const beat = updateVoiceMix(createTestBeat([KICK]), 'kick', {
    tuneSemitones: -12,
  });
  const app = await openTestEditor({ beat });
  app.engine.play();
  app.advanceTo(100);
  expect(app.listVoices()[0].detuneCents).toBe(-1200);
});

describe('muting a ringing note', () => {
  async function renderMute() {
    const app = await openTestEditor({
      beat: createTestBeat([LONG_BASS_NOTE]),
    });
    app.engine.play();
    app.advanceTo(500);
    app.editor.apply(beat => setTrackMuted(beat, 'bass', true));
    app.advanceTo(1000);
    return (await app.render()).left;
  }

  it('silences it within 30 ms', async () => {
    expect(measurePeak(await renderMute(), 0.53)).toBeLessThan(0.001);
  });

  it('does not click', async () => {
    const left = await renderMute();
    expect(measureLargestJump(left, 0.499, 0.6)).toBeLessThan(
      1.5 * measureLargestJump(left, 0.4, 0.499),
    );
  });
});

describe('solo', () => {
  const beat = createTestBeat([KICK, { index: 15, voice: '36' }]);

  it('silences the other tracks', async () => {
    const { left } = await renderBeat(beat, ({ engine }) =>
      engine.toggleSolo('bass'),
    );
    expect(left).toBeLessThan(0.001);
  });

  it('does not return when the soloed track is removed and added again', async () => {
    const { left } = await renderBeat(beat, ({ engine, editor }) => {
      engine.toggleSolo('bass');
      editor.apply(current => removeTrack(current, 'bass'));
      editor.apply(current => addTrack(current, 'bass'));
    });
    expect(left).toBeGreaterThan(0.1);
  });

  it('has no effect once the soloed track is removed', async () => {
    const { left } = await renderBeat(beat, ({ engine, editor }) => {
      engine.toggleSolo('bass');
      editor.apply(current => removeTrack(current, 'bass'));
    });
    expect(left).toBeGreaterThan(0.1);
  });
});

it("ends a one-minute fader drag on an idle track at the right level, within the phone's parameter limit", async () => {
  const beat = createTestBeat([LONG_BASS_NOTE]);
  const reference = await renderBeat(setTrackVolume(beat, 'bass', 30));
  const dragged = await renderBeat(beat, ({ editor, clock }) => {
    for (let frame = 0; frame <= 7530; frame += 1) {
      editor.apply(current => setTrackVolume(current, 'bass', frame % 100));
      clock.advance(8);
    }
  });
  expect(dragged.left).toBeCloseTo(reference.left, 3);
});
