import { act, screen } from '@testing-library/react-native';

import {
  measureLargestJump,
  measurePeak,
} from '../../../../dev/testing/signal';
import { createTestBeat } from '../../../../dev/testing/testBeats';
import {
  openEditorTab,
  performAction,
  pressButton,
  pressControl,
} from '../../../app/__tests__/renderApp';

jest.useFakeTimers();

/** One bass note that rings through the bar, and a snare at 1.5 s. */
const BASS_AND_SNARE = createTestBeat([
  { index: 0, voice: '36', lengthInSteps: 16 },
  { index: 12, voice: 'snare' },
]);
const SILENCE = 0.001;
const AUDIBLE = 0.02;

function openMixer() {
  return openEditorTab('Mixer', { beat: BASS_AND_SNARE });
}

/** Plays one bar, calls `changeMix` after 0.5 s and returns the left channel. */
async function renderMixChange(changeMix: () => void) {
  const app = await openMixer();
  pressButton('Play');
  act(() => app.advanceTo(500));
  changeMix();
  act(() => app.advanceTo(1900));
  return (await app.render()).left;
}

function getVolume(name: string) {
  return screen.getByLabelText(`${name} volume`).props['aria-valuenow'];
}

describe('the mixer', () => {
  it('has a fader for each track and for the master', async () => {
    await openMixer();
    const faders = screen.getAllByTestId(/^fader-/);
    expect(faders.map(fader => fader.props['aria-label'])).toEqual([
      'Drums volume',
      'Bass volume',
      'Master volume',
    ]);
  });

  it('acceptance check 9: silences a muted bass at once while the drums continue', async () => {
    const samples = await renderMixChange(() =>
      pressControl('switch', 'Mute Bass'),
    );
    expect(screen.getByRole('switch', { name: 'Mute Bass' })).toBeChecked();
    expect(screen.getByText('Muted')).toBeOnTheScreen();
    expect(measurePeak(samples, 0.45, 0.5)).toBeGreaterThan(AUDIBLE);
    expect(measurePeak(samples, 0.53, 1.49)).toBeLessThan(SILENCE);
    expect(measurePeak(samples, 1.5, 1.6)).toBeGreaterThan(AUDIBLE);
  });

  it('mutes a ringing note without a click', async () => {
    const samples = await renderMixChange(() =>
      pressControl('switch', 'Mute Bass'),
    );
    expect(measureLargestJump(samples, 0.495, 0.55)).toBeLessThanOrEqual(
      measureLargestJump(samples, 0.4, 0.495),
    );
  });

  it('silences every other track on solo', async () => {
    const samples = await renderMixChange(() =>
      pressControl('switch', 'Solo Drums'),
    );
    expect(measurePeak(samples, 0.53, 1.49)).toBeLessThan(SILENCE);
    expect(measurePeak(samples, 1.5, 1.6)).toBeGreaterThan(AUDIBLE);
  });

  it('keeps solo out of the beat and its history', async () => {
    const app = await openMixer();
    pressControl('switch', 'Solo Bass');
    expect(screen.getByRole('switch', { name: 'Solo Bass' })).toBeChecked();
    expect(app.editor.getBeat()).toEqual(BASS_AND_SNARE);
    expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  });

  it('silences everything at master volume 0', async () => {
    const samples = await renderMixChange(() => {
      for (let index = 0; index < 20; index += 1) {
        performAction('Master volume', 'decrement');
      }
    });
    expect(measurePeak(samples, 0.56)).toBeLessThan(SILENCE);
  });

  it('undoes and redoes each volume change separately', async () => {
    await openMixer();
    performAction('Bass volume', 'increment');
    performAction('Master volume', 'decrement');
    pressButton('Undo');
    expect([getVolume('Bass'), getVolume('Master')]).toEqual([85, 100]);
    pressButton('Redo');
    expect([getVolume('Bass'), getVolume('Master')]).toEqual([85, 95]);
  });

  it('undoes a mute', async () => {
    await openMixer();
    pressControl('switch', 'Mute Drums');
    pressButton('Undo');
    expect(
      screen.getByRole('switch', { name: 'Mute Drums' }),
    ).not.toBeChecked();
  });

  it('allows volume and mute on a locked track', async () => {
    const beat = createTestBeat([], { kitId: 'trap' });
    const app = await openEditorTab('Mixer', { beat, isPro: false });
    performAction('Drums volume', 'decrement');
    pressControl('switch', 'Mute Drums');
    expect(app.editor.getBeat().tracks).toMatchObject([
      { volume: 75, muted: true },
    ]);
  });
});

describe('the meters', () => {
  it.each([
    ['the tab changes', () => pressControl('tab', 'Keys')],
    ['a sheet opens', () => pressButton('Drums effects')],
  ])('stop polling when %s', async (_, hideMixer) => {
    const app = await openMixer();
    const readPeak = jest.spyOn(app.engine, 'readPeak');
    act(() => app.clock.advance(33));
    hideMixer();
    act(() => app.clock.advance(1000));
    expect(readPeak.mock.calls).toEqual([['drums'], ['bass'], ['master']]);
  });
});
