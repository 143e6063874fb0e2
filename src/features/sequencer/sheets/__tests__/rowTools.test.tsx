import { act, screen } from '@testing-library/react-native';

import {
  addTestSection,
  listTestSteps,
} from '../../../../../dev/testing/testBeats';
import { pressButton, pressControl } from '../../../../app/__tests__/renderApp';
import type { RowId } from '../../../../core/rows';
import {
  closeSheet,
  listHitIndexes,
  openSequencer,
  selectRow,
  undo,
} from '../../__tests__/sequencerDriver';

jest.useFakeTimers();

async function openRowTools(
  rowId: RowId,
  ...options: Parameters<typeof openSequencer>
) {
  const app = await openSequencer(...options);
  selectRow(rowId);
  pressButton('Row tools');
  return app;
}

describe('Transpose', () => {
  const steps = [{ voice: 36 }, { index: 4, voice: 43 }];

  it('moves every note by semitones and octaves', async () => {
    const app = await openRowTools('bass', steps);
    pressButton('Increase transpose');
    pressButton('Increase transpose');
    pressButton('Increase octave');
    expect(listTestSteps(app.editor.getBeat(), 'bass')).toMatchObject([
      { voice: '50' },
      { voice: '57' },
    ]);
  });

  it('offers no octave that would take a note off the keyboard', async () => {
    await openRowTools('bass', steps);
    pressButton('Decrease transpose');
    expect(
      screen.getByRole('button', { name: 'Decrease octave' }),
    ).toBeDisabled();
  });
});

it("shifts a row by its own grid's steps", async () => {
  const app = await openRowTools('kick', [{ voice: 'kick' }]);
  pressControl('radio', 'Triplets');
  pressButton('Decrease shift');
  expect(app.editor.getSection().notes.drums).toMatchObject([{ tick: 3520 }]);
});

it('fills a drum row, and shows the interval that it has', async () => {
  const app = await openRowTools('hatClosed');
  pressControl('radio', 'Every 2 steps');
  expect(listHitIndexes(app, 'hatClosed')).toEqual([0, 2, 4, 6, 8, 10, 12, 14]);
  expect(screen.getByRole('radio', { name: 'Every 2 steps' })).toBeChecked();
});

describe('copy and paste', () => {
  const steps = [
    { voice: 'kick' },
    { index: 4, voice: 'snare' },
    { index: 8, voice: 36 },
    { index: 18, voice: 'kick' },
  ];

  async function pasteInSecondBar(copyName: string, pasteName: string) {
    const app = await openRowTools('kick', steps, { bars: 2 });
    pressButton(copyName);
    await closeSheet('Done');
    pressControl('tab', 'Bar 2');
    pressButton('Row tools');
    pressButton(pasteName);
    return app;
  }

  it("replaces a row's bar with another", async () => {
    const app = await pasteInSecondBar('Copy bar 1', 'Paste bar 2');
    expect(listHitIndexes(app, 'kick')).toEqual([0, 16]);
    expect(listHitIndexes(app, 'snare')).toEqual([4]);
  });

  it('replaces a bar of every row, as one undo entry', async () => {
    const app = await pasteInSecondBar(
      'Copy bar 1, all rows',
      'Paste bar 2, all rows',
    );
    expect(listHitIndexes(app, 'snare')).toEqual([4, 20]);
    expect(listTestSteps(app.editor.getBeat(), 'bass')).toMatchObject([
      { index: 8 },
      { index: 24 },
    ]);
    undo(app);
    expect(listHitIndexes(app, 'kick')).toEqual([0, 18]);
  });

  it('takes a row to another section', async () => {
    const app = await openRowTools('bass', steps, { bars: 2 });
    pressButton('Copy row');
    await closeSheet('Done');
    act(() => {
      app.editor.apply(beat => addTestSection(beat, 'B', []));
      app.editor.selectSection('B');
    });
    pressButton('Row tools');
    pressButton('Paste row');
    expect(listTestSteps(app.editor.getBeat(), 'bass', 'B')).toMatchObject([
      { index: 8, voice: '36' },
    ]);
  });

  it("offers no drum's copy to an instrument", async () => {
    await openRowTools('kick', steps, { bars: 2 });
    pressButton('Copy row');
    await closeSheet('Done');
    selectRow('bass');
    pressButton('Row tools');
    expect(screen.getByRole('button', { name: 'Paste row' })).toBeDisabled();
  });
});

it('offers no removal of a row that has notes in another section', async () => {
  const app = await openSequencer();
  act(
    () =>
      void app.editor.apply(beat => addTestSection(beat, 'B', [{ voice: 36 }])),
  );
  selectRow('bass');
  pressButton('Row tools');
  expect(screen.queryByRole('button', { name: 'Remove row' })).toBeNull();
});

it('shows a locked row no tools, and why', async () => {
  await openRowTools('synth', [{ trackKind: 'synth', voice: 60 }], {
    isPro: false,
  });
  expect(screen.getByText('Unlock this row')).toBeOnTheScreen();
  expect(screen.queryByText('Transpose')).toBeNull();
});
