import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createTestBeat,
  type TestStep,
} from '../../../../dev/testing/testBeats';
import type { TestEditor } from '../../../../dev/testing/testEditor';
import { openEditorTab, pressControl } from '../../../app/__tests__/renderApp';
import type { RowId } from '../../../core/rows';

/** Gives the grid columns of 20, at the 200 % text size of Jest's window. */
const GRID_LAYOUT = { x: 0, y: 0, width: 423, height: 400 };
const SHEET_CLOSE_MS = 500;

export async function openSequencer(
  steps: TestStep[] = [],
  {
    isPro = true,
    ...fields
  }: Parameters<typeof createTestBeat>[1] & { isPro?: boolean } = {},
) {
  const beat = createTestBeat(steps, fields);
  const app = await openEditorTab('Sequencer', { beat, isPro });
  fireEvent(screen.getByTestId('step-grid'), 'layout', {
    nativeEvent: { layout: GRID_LAYOUT },
  });
  return app;
}

export function selectRow(rowId: RowId): void {
  fireEvent.press(screen.getByTestId(`row-label-${rowId}`));
}

/** A sheet hides the buttons below it from screen readers, so hidden ones count. */
export function getStepButton(index: number) {
  return screen.getByTestId(`step-button-${index}`, {
    includeHiddenElements: true,
  });
}

export function getStepName(index: number): string {
  return getStepButton(index).props.accessibilityLabel;
}

export function getStepDetails(index: number): string | undefined {
  return getStepButton(index).props.accessibilityValue.text;
}

export function tapStep(index: number): void {
  fireEvent(getStepButton(index), 'accessibilityTap');
}

export function longPressStep(index: number): void {
  fireEvent(getStepButton(index), 'accessibilityAction', {
    nativeEvent: { actionName: 'longpress' },
  });
}

/** Starts the loop through the engine, so that a sheet can stay open. */
export function playUntil(app: TestEditor, timeMs: number): void {
  act(() => app.engine.play());
  act(() => app.advanceTo(timeMs));
}

/** The start times of the sequenced hits from 0 to `endTimeMs`, without auditions. */
export function listHitTimesMs(
  app: TestEditor,
  filePattern: RegExp,
  endTimeMs: number,
): number[] {
  return app
    .listStartTimesMs(filePattern)
    .filter(timeMs => timeMs >= 0 && timeMs < endTimeMs);
}

/** Presses a button of the open sheet and runs its closing animation on Jest's fake timers. */
export async function closeSheet(buttonName: string | RegExp): Promise<void> {
  pressControl('button', buttonName);
  await act(() => jest.advanceTimersByTimeAsync(SHEET_CLOSE_MS));
  expect(
    screen.queryAllByTestId('sheet-backdrop', { includeHiddenElements: true })
      .length,
  ).toBe(0);
}

export function undo(app: TestEditor): void {
  act(() => app.editor.undo());
}
