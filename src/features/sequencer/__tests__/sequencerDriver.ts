import { act, fireEvent, screen } from '@testing-library/react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import {
  createTestBeat,
  listTestSteps,
  type TestStep,
} from '../../../../dev/testing/testBeats';
import type { TestEditor } from '../../../../dev/testing/testEditor';
import { openEditorTab, pressControl } from '../../../app/__tests__/renderApp';
import type { RowId } from '../../../core/rows';

/** Gives the grid columns of 20 and the large buttons a width of 40, at the 200 % text size of Jest's window. */
const GRID_SIZE = { width: 426, height: 400 };
const BUTTONS_SIZE = { width: 320, height: 94 };
const SHEET_CLOSE_MS = 500;

export type Point = [x: number, y: number];

export async function openSequencer(
  steps: TestStep[] = [],
  {
    isPro = true,
    ...fields
  }: Parameters<typeof createTestBeat>[1] & { isPro?: boolean } = {},
) {
  const beat = createTestBeat(steps, fields);
  const app = await openEditorTab('Sequencer', { beat, isPro });
  sendLayout('step-grid', GRID_SIZE);
  sendLayout('step-buttons', BUTTONS_SIZE);
  return app;
}

export function sendLayout(
  testID: string,
  size: { width: number; height: number },
): void {
  fireEvent(screen.getByTestId(testID), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, ...size } },
  });
}

type TouchPhase = 'Down' | 'Move' | 'Up' | 'Cancel';

/** gesture-handler's test utilities have no touch events, so this calls the gesture's callback. */
export function sendTouch(
  testID: string,
  phase: TouchPhase,
  [x, y]: Point,
  id = 0,
): void {
  const { gesture } = screen
    .UNSAFE_getAllByType(GestureDetector)
    .find(detector => detector.props.children.props?.testID === testID)!.props;
  const { config } = gesture.gestures?.[0] ?? gesture;
  act(() => {
    config[`onTouches${phase}`]({ changedTouches: [{ id, x, y }] });
    // The worklet reaches the JS thread through a microtask, which Jest's fake timers hold.
    jest.runAllTicks();
  });
}

/** Puts a finger on the first point, moves it through the others and lifts it. */
export function touchSurface(
  testID: string,
  ...[start, ...path]: [Point, ...Point[]]
): void {
  sendTouch(testID, 'Down', start);
  for (const point of path) {
    sendTouch(testID, 'Move', point);
  }
  sendTouch(testID, 'Up', path.at(-1) ?? start);
}

/** The step indexes of a drum's hits in section A, ascending. */
export function listHitIndexes(app: TestEditor, voice: string): number[] {
  return listTestSteps(app.editor.getBeat(), 'drums')
    .filter(step => step.voice === voice)
    .map(step => step.index)
    .sort((a, b) => a - b);
}

export function selectRow(rowId: RowId | 'drums'): void {
  fireEvent.press(screen.getByTestId(`row-label-${rowId}`));
}

/** A sheet hides the buttons below it from screen readers, so hidden ones count. */
function getStepButton(index: number) {
  return screen.getByTestId(`step-button-${index}`, {
    includeHiddenElements: true,
  });
}

export function getStepName(index: number): string {
  return getStepButton(index).props['aria-label'];
}

export function getStepDetails(index: number): string | undefined {
  return getStepButton(index).props['aria-valuetext'];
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
