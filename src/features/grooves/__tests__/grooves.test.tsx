import { act, fireEvent, screen } from '@testing-library/react-native';

import { measurePeak } from '../../../../dev/testing/signal';
import {
  addTestSection,
  createTestBeat,
} from '../../../../dev/testing/testBeats';
import {
  openEditorTab,
  pressButton,
  pressControl,
} from '../../../app/__tests__/renderApp';
import { hasNotes } from '../../../core/beat';
import { addTrack } from '../../../core/edits/trackEdits';

jest.useFakeTimers();

type Options = Parameters<typeof openEditorTab>[1];

async function previewHouse(options?: Options) {
  const app = await openEditorTab('Sequencer', options);
  pressButton('Starter grooves');
  pressControl('radio', /^House/);
  await act(app.waitUntilIdle);
  return app;
}

async function closeSheet(app, buttonName: string) {
  pressButton(buttonName);
  await act(app.waitUntilIdle);
  await act(() => jest.advanceTimersByTimeAsync(500));
}

const getStatus = app => app.engine.transport.store.getState().status;

const listDirectories = app =>
  [
    ...new Set(app.listVoices().map(voice => voice.sampleFile.split('/')[0])),
  ].sort();

describe('starter grooves', () => {
  it('are twelve, and none is chosen at first', async () => {
    await openEditorTab('Sequencer');
    pressButton('Starter grooves');
    expect(screen.getAllByRole('radio', { name: /BPM/ })).toHaveLength(12);
    expect(
      screen.getByRole('button', { name: 'Tap a groove to hear it' }),
    ).toBeDisabled();
  });

  it('are offered only while the beat has no notes', async () => {
    await openEditorTab('Sequencer', {
      beat: createTestBeat([{ voice: 'kick' }]),
    });
    expect(screen.queryByRole('button', { name: /grooves/i })).toBeNull();
  });

  it('are offered on Pads until recording starts', async () => {
    await openEditorTab('Pads');
    expect(screen.getByRole('button', { name: 'Grooves' })).toBeOnTheScreen();
    pressButton('Record');
    expect(screen.queryByRole('button', { name: 'Grooves' })).toBeNull();
  });

  it('play on their own sounds without changing the beat', async () => {
    const app = await previewHouse();
    act(() => app.advanceTo(600));
    expect(app.listStartTimesMs(/kick/)).toEqual([0, 484]);
    expect(listDirectories(app)).toEqual(['electro808', 'finger', 'piano']);
    expect(measurePeak((await app.render()).left)).toBeGreaterThan(0.1);
    expect(hasNotes(app.editor.getBeat())).toBe(false);
  });

  it('play on free sounds for a free user', async () => {
    const app = await previewHouse({ isPro: false });
    act(() => app.advanceTo(600));
    expect(listDirectories(app)).toEqual(['core', 'finger']);
  });

  it('stop on a second tap', async () => {
    const app = await previewHouse();
    pressControl('radio', /^House/);
    await act(app.waitUntilIdle);
    expect(getStatus(app)).toBe('stopped');
  });

  it('stop when the sheet closes', async () => {
    const app = await previewHouse();
    await closeSheet(app, 'Close');
    expect(getStatus(app)).toBe('stopped');
  });

  it('keep playing in time when one is used', async () => {
    const app = await previewHouse();
    act(() => app.advanceTo(700));
    await closeSheet(app, 'Use House');
    act(() => app.advanceTo(2000));
    expect(app.listStartTimesMs(/kick/)).toEqual([0, 484, 968, 1452, 1935]);
    expect(app.engine.store.getState().previewBeat).toBeUndefined();
  });

  it.each([
    ['a free user', createTestBeat()],
    [
      'a lapsed user with locked, empty tracks',
      addTrack(createTestBeat([], { kitId: 'trap' }), 'synth'),
    ],
  ])('become the beat of %s, as one undo entry', async (_, beat) => {
    const app = await previewHouse({ beat, isPro: false });
    await closeSheet(app, 'Use House');
    expect(app.editor.getBeat()).toMatchObject({
      bpm: 124,
      kitId: 'core',
      sections: [{ bars: 4 }, { bars: 4 }],
    });
    pressButton('Undo');
    await act(app.waitUntilIdle);
    expect(app.editor.getBeat()).toEqual(beat);
  });
});

it('replaces only the section whose sheet was opened, at the tempo of the beat', async () => {
  const beat = addTestSection(createTestBeat([{ voice: 'kick' }]), 'B', [
    { voice: 'snare' },
  ]);
  const app = await openEditorTab('Sequencer', { beat });
  act(() => app.editor.selectSection('B'));
  fireEvent.press(screen.getByTestId('section-B'));
  pressButton('Replace with a groove');
  pressControl('radio', /^House/);
  await act(app.waitUntilIdle);
  await closeSheet(app, 'Use House');
  expect(app.editor.getBeat()).toMatchObject({
    bpm: 120,
    sections: [beat.sections[0], { id: 'B', bars: 4 }],
  });
  expect(app.engine.transport.store.getState()).toMatchObject({
    status: 'playing',
    sectionId: 'B',
  });
});
