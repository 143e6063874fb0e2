import { act, fireEvent, screen } from '@testing-library/react-native';

import { FREE_SAMPLE_BEATS } from '../../../dev/sampleBeats';
import { renderLibrary } from '../../features/library/__tests__/renderLibrary';
import { performAction } from './renderApp';

jest.useFakeTimers();

type TestApp = Awaited<ReturnType<typeof renderLibrary>>;

const finishAnimations = () => act(() => jest.advanceTimersByTimeAsync(500));
const getBackdrop = () =>
  screen.queryByTestId('sheet-backdrop', { includeHiddenElements: true });

async function tapBackdrop(): Promise<void> {
  fireEvent.press(getBackdrop()!);
  await finishAnimations();
}

const NAME_FIELD = {
  fieldLabel: 'Name',
  text: 'Day Bus',
  discardLabel: 'Discard name',
  initialValue: 'Night Bus',
  getValue: (app: TestApp) => app.listNames()[0],
};

const SHEETS = [
  {
    ...NAME_FIELD,
    submitLabel: 'Save',
    async openSheet(app: TestApp) {
      await app.pressButton(/^Night Bus,/);
      await app.pressButton('Save');
    },
  },
  {
    ...NAME_FIELD,
    submitLabel: 'Rename',
    async openSheet(app: TestApp) {
      await app.pressButton('Actions for Night Bus');
      await app.pressButton('Rename');
    },
  },
  {
    fieldLabel: 'Tempo in BPM',
    text: '93',
    discardLabel: 'Discard tempo',
    initialValue: '120',
    getValue: (app: TestApp) => String(app.editor.getBeat().bpm),
    submitLabel: 'Set tempo',
    async openSheet(app: TestApp) {
      await app.pressButton('New Beat');
      performAction('Tempo', 'activate');
    },
  },
];

describe.each(SHEETS)('closing the $submitLabel sheet', sheet => {
  async function typeAndClose(text: string) {
    const app = await renderLibrary(FREE_SAMPLE_BEATS);
    await sheet.openSheet(app);
    fireEvent.changeText(screen.getByLabelText(sheet.fieldLabel), text);
    await tapBackdrop();
    return app;
  }

  it('asks about typed text, also on a second attempt', async () => {
    await typeAndClose(sheet.text);
    await tapBackdrop();

    expect(screen.getByText(/^Keep the .* you typed\?$/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(sheet.text)).toBeOnTheScreen();
  });

  it.each([
    [sheet.submitLabel, sheet.text],
    [sheet.discardLabel, sheet.initialValue],
  ])('ends on "%s" with the value %s', async (buttonLabel, expectedValue) => {
    const app = await typeAndClose(sheet.text);
    await app.pressButton(buttonLabel);
    await finishAnimations();

    expect(getBackdrop()).toBeNull();
    expect(sheet.getValue(app)).toBe(expectedValue);
  });

  it.each([`${sheet.initialValue} `, ''])(
    'asks nothing about "%s"',
    async text => {
      await typeAndClose(text);

      expect(getBackdrop()).toBeNull();
    },
  );
});

it('reports a failed save in the sheet after it has asked', async () => {
  const app = await renderLibrary(FREE_SAMPLE_BEATS);
  await SHEETS[0]!.openSheet(app);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Day Bus');
  await tapBackdrop();
  app.storage.injectFaults(() => 'full');

  await app.pressButton('Save');

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
