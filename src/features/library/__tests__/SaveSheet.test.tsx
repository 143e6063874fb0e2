import { act, fireEvent, screen } from '@testing-library/react-native';

import { FREE_SAMPLE_BEATS } from '../../../../dev/sampleBeats';
import { renderLibrary } from './renderLibrary';

// The list and the toast update on timers, which must not fire between assertions.
jest.useFakeTimers();

async function openSaveSheet() {
  const app = await renderLibrary([]);
  await app.pressButton('New Beat');
  await app.pressButton('Save');
  return app;
}

function typeName(name: string): void {
  fireEvent.changeText(screen.getByLabelText('Name'), name);
}

it('saves one beat under the default name on a double tap', async () => {
  const app = await openSaveSheet();
  await app.pressButton('Save', 2);

  expect(app.listNames()).toEqual(['Beat 1']);
  expect(screen.getByText('Beat saved')).toBeTruthy();
});

it('says that Save replaces the saved beat, and saves a copy instead', async () => {
  const app = await renderLibrary(FREE_SAMPLE_BEATS, { isPro: true });
  await app.pressButton(/^Night Bus,/);
  await app.pressButton('Save');
  typeName('Day Bus');
  expect(screen.getByText(/^Save replaces “Night Bus”/)).toBeTruthy();

  await app.pressButton('Save as a copy');
  expect(app.listNames().slice(0, 2)).toEqual(['Day Bus', 'Night Bus']);
});

it('makes one copy on a double tap of Duplicate', async () => {
  const app = await renderLibrary(FREE_SAMPLE_BEATS, { isPro: true });
  await app.pressButton('Actions for Stairwell');
  await app.pressButton('Duplicate', 2);

  expect(app.listNames()).toHaveLength(4);
});

it('hides the toast of a copy, which would cover the name field', async () => {
  const app = await renderLibrary(FREE_SAMPLE_BEATS, { isPro: true });
  await app.pressButton('Actions for Stairwell');
  await app.pressButton('Duplicate');
  await act(() => jest.advanceTimersByTimeAsync(500));
  expect(screen.getByText('Copy added at the top')).toBeTruthy();

  await app.pressButton('Actions for Stairwell copy');
  await app.pressButton('Rename');
  expect(screen.queryByText('Copy added at the top')).toBeNull();
});

it('counts and saves 40 emoji', async () => {
  const app = await openSaveSheet();
  typeName('🥁'.repeat(40));
  expect(screen.getByText('40/40')).toBeTruthy();

  await app.pressButton('Save');
  expect(app.listNames()).toEqual(['🥁'.repeat(40)]);
});

it.each([
  ['   ', 'Give your beat a name.'],
  ['a'.repeat(41), 'Use 40 characters or fewer.'],
])('refuses the name "%s" and keeps the text', async (name, expectedError) => {
  const app = await openSaveSheet();
  typeName(name);
  await app.pressButton('Save');

  expect(screen.getByText(expectedError)).toBeTruthy();
  expect(screen.getByLabelText('Name').props.value).toBe(name);
  expect(app.listNames()).toEqual([]);
});

it('reports a failure other than a full disk and keeps the typed name', async () => {
  const app = await openSaveSheet();
  typeName('First take');
  app.storage.injectFaults(() => 'fail');
  await app.pressButton('Save');
  expect(screen.getByText('Something went wrong')).toBeTruthy();

  app.storage.clearFaults();
  await app.pressButton('Try again');
  expect(app.listNames()).toEqual(['First take']);
});

it('reports a failure in a toast when the sheet is closed during the save', async () => {
  const app = await openSaveSheet();
  app.storage.injectFaults(() => 'full');
  fireEvent.press(screen.getAllByRole('button', { name: 'Save' }).at(-1)!);
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  await act(app.waitUntilIdle);

  expect(screen.getByText('Not enough space')).toBeTruthy();
  expect(screen.queryByText('Not saved')).toBeNull();
});
