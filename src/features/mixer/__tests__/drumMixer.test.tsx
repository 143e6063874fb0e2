import { act, screen } from '@testing-library/react-native';

import { measurePeak } from '../../../../dev/testing/signal';
import { createTestBeat } from '../../../../dev/testing/testBeats';
import {
  openEditorTab,
  performAction,
  pressButton,
  pressControl,
} from '../../../app/__tests__/renderApp';
import { setPadSound } from '../../../core/edits/padSounds';

jest.useFakeTimers();

const SNARE_AND_KICK = createTestBeat([
  { index: 0, voice: 'snare' },
  { index: 12, voice: 'kick' },
]);

async function openDrumMixer(beat = SNARE_AND_KICK) {
  const app = await openEditorTab('Mixer', { beat });
  pressButton('Drums effects');
  pressButton(/Mix each drum/);
  return {
    ...app,
    getVoiceMixes: () => app.editor.getBeat().tracks[0]?.voiceMixes,
    /** Lets auditioned voices ring out, then renders one bar. */
    async renderBar() {
      act(() => app.clock.advance(3000));
      act(() => app.engine.play());
      act(() => app.advanceTo(1900));
      return app.render();
    },
  };
}

function repeatAction(name: string, count: number) {
  for (let index = 0; index < count; index += 1) {
    performAction(name, 'decrement');
  }
}

describe('the drum mixer', () => {
  it('plays a voice when it is selected and shows its default pan', async () => {
    const app = await openDrumMixer();
    pressControl('radio', 'Hat');
    expect(app.listVoices(/hat/i)).toHaveLength(1);
    expect(screen.getByLabelText('Hat pan')).toHaveAccessibilityValue({
      text: 'L25',
    });
  });

  it('plays the voice at the new tuning as it is set', async () => {
    const app = await openDrumMixer();
    repeatAction('Kick tune in semitones', 3);
    act(() => app.clock.advance(1000));
    expect(app.listVoices().map(voice => voice.detuneCents)).toEqual([
      -100, -300,
    ]);
  });

  it('adds no hit while the loop is playing that voice', async () => {
    const app = await openDrumMixer();
    act(() => app.engine.play());
    act(() => app.advanceTo(500));
    repeatAction('Kick volume', 1);
    act(() => app.advanceTo(1900));
    expect(app.listStartTimesMs(/kick/)).toEqual([1500]);
  });

  it('silences only the muted voice', async () => {
    const app = await openDrumMixer();
    pressControl('radio', 'Snare');
    pressControl('checkbox', 'Mute Snare');
    const { left } = await app.renderBar();
    expect(measurePeak(left, 0, 1.49)).toBeLessThan(0.001);
    expect(measurePeak(left, 1.5, 1.6)).toBeGreaterThan(0.02);
  });

  it('moves a voice panned fully left out of the right channel', async () => {
    const app = await openDrumMixer();
    pressControl('radio', 'Snare');
    repeatAction('Snare pan', 10);
    const { left, right } = await app.renderBar();
    expect(measurePeak(left, 0, 0.2)).toBeGreaterThan(0.02);
    expect(measurePeak(right, 0, 0.2)).toBeLessThan(0.001);
  });

  it.each([
    [{ volume: 90 }, () => repeatAction('Kick volume', 1)],
    [{ pan: -10 }, () => repeatAction('Kick pan', 1)],
    [{ tuneSemitones: -1 }, () => repeatAction('Kick tune in semitones', 1)],
    [{ muted: true }, () => pressControl('checkbox', 'Mute Kick')],
  ])('undoes and redoes %j', async (expectedMix, changeMix) => {
    const app = await openDrumMixer();
    changeMix();
    act(() => app.editor.undo());
    expect(app.editor.getBeat()).toEqual(SNARE_AND_KICK);
    act(() => app.editor.redo());
    expect(app.getVoiceMixes()).toEqual({ kick: expectedMix });
  });

  it('makes a drum louder than its default', async () => {
    const app = await openDrumMixer();
    performAction('Kick volume', 'increment');
    expect(app.getVoiceMixes()).toEqual({ kick: { volume: 110 } });
  });

  it('leaves the beat unedited after mute and unmute', async () => {
    const app = await openDrumMixer();
    pressControl('checkbox', 'Mute Kick');
    pressControl('checkbox', 'Mute Kick');
    expect(app.editor.getBeat()).toStrictEqual(SNARE_AND_KICK);
  });

  it('stores no pan that is back at the drum’s default', async () => {
    const app = await openDrumMixer();
    pressControl('radio', 'Hat');
    performAction('Hat pan', 'increment');
    performAction('Hat pan', 'decrement');
    expect(app.getVoiceMixes()).toBeUndefined();
  });

  it('names a pad after its own sample, which starts at the center', async () => {
    const sample = {
      kind: 'sample',
      sampleId: 'a'.repeat(64),
      label: 'Bottle',
    } as const;
    await openDrumMixer(setPadSound(SNARE_AND_KICK, 'crash', sample));
    pressControl('radio', 'Bottle');
    expect(screen.getByLabelText('Bottle pan')).toHaveAccessibilityValue({
      text: 'C',
    });
  });

  it('resets only the selected voice', async () => {
    const app = await openDrumMixer();
    repeatAction('Kick volume', 1);
    pressControl('radio', 'Clap');
    repeatAction('Clap pan', 1);
    pressButton('Reset Clap');
    expect(app.getVoiceMixes()).toEqual({ kick: { volume: 90 } });
    expect(screen.getByRole('button', { name: 'Reset Clap' })).toBeDisabled();
  });

  it('opens the Paywall instead for a locked kit', async () => {
    const beat = createTestBeat([], { kitId: 'trap' });
    const app = await openEditorTab('Mixer', { beat, isPro: false });
    pressButton('Drums effects, locked');
    await act(app.waitUntilIdle);
    expect(screen.getByText('Tactus Pro')).toBeOnTheScreen();
  });
});
