import { act, screen } from '@testing-library/react-native';

import { createTestBeat } from '../../../../dev/testing/testBeats';
import {
  openEditorTab,
  performAction,
  pressButton,
  pressControl,
} from '../../../app/__tests__/renderApp';
import { findTrack } from '../../../core/beat';
import { setTrackEffect } from '../../../core/edits/effects';

jest.useFakeTimers();

const BEAT = createTestBeat([
  { index: 12, voice: 'snare' },
  { index: 12, voice: 36 },
]);

async function openSheet(name: string, isPro = true) {
  const app = await openEditorTab('Mixer', { beat: BEAT, isPro });
  pressButton(`${name} effects`);
  return app;
}

function listSliderNames(): string[] {
  return screen
    .getAllByRole('adjustable')
    .map(slider => slider.props['aria-label']);
}

describe('a channel’s sheet', () => {
  it.each([
    [
      'Bass',
      ['Bass pan', 'Bass tone', 'Bass reverb', 'Bass echo', 'Bass duck'],
    ],
    ['Drums', ['Drums tone', 'Drums reverb', 'Drums echo']],
  ])('has the effects of %s', async (name, expected) => {
    await openSheet(name);
    expect(listSliderNames()).toEqual(expected);
  });

  it('lets a free user set every effect', async () => {
    const app = await openSheet('Bass', false);
    listSliderNames().forEach(name => performAction(name, 'increment'));
    expect(findTrack(app.editor.getBeat(), 'bass')).toMatchObject({
      pan: 10,
      tone: 10,
      reverb: 5,
      echo: 5,
      duck: 5,
    });
  });

  it('undoes a change', async () => {
    const app = await openSheet('Bass');
    performAction('Bass tone', 'decrement');
    expect(screen.getByLabelText('Bass tone')).toHaveAccessibilityValue({
      text: 'Dark 10',
    });
    act(() => app.editor.undo());
    expect(screen.getByLabelText('Bass tone')).toHaveAccessibilityValue({
      text: 'Off',
    });
  });

  it('plays the track after a change while the beat is stopped', async () => {
    const app = await openSheet('Drums');
    performAction('Drums reverb', 'increment');
    expect(app.listVoices(/snare/)).toHaveLength(1);
  });

  it('adds no hit to a track that is playing', async () => {
    const app = await openSheet('Drums');
    act(() => app.engine.play());
    act(() => app.advanceTo(500));
    performAction('Drums reverb', 'increment');
    act(() => app.advanceTo(1900));
    expect(app.listStartTimesMs(/snare/)).toEqual([1500]);
  });
});

describe('the master’s sheet', () => {
  it('sets the reverb size, the echo time and the vinyl', async () => {
    const app = await openSheet('Master');
    pressControl('radio', 'Hall');
    pressControl('radio', 'Quarter note');
    performAction('Vinyl', 'increment');
    expect(app.editor.getBeat()).toMatchObject({
      reverbSize: 'hall',
      echoTicks: 960,
      vinyl: 5,
    });
  });

  it('stores nothing for a setting that is back at its default', async () => {
    const app = await openSheet('Master');
    pressControl('radio', 'Hall');
    pressControl('radio', 'Room');
    expect(app.editor.getBeat()).toStrictEqual(BEAT);
  });
});

it('tells a screen reader the sends on a channel’s head', async () => {
  await openEditorTab('Mixer', {
    beat: setTrackEffect(BEAT, 'bass', 'reverb', 30),
  });
  expect(screen.getByRole('button', { name: 'Bass effects' })).toHaveProp(
    'accessibilityHint',
    'Reverb 30, echo Off',
  );
});
