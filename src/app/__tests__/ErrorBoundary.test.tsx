import { act, screen } from '@testing-library/react-native';

import { setBpm } from '../../core/edits/beatEdits';
import * as recorderStateModule from '../../features/editor/useRecorderState';
import { openNewBeat, pressButton } from './renderApp';

async function failWhileEditing() {
  const app = await openNewBeat();
  act(() => void app.editor.apply(beat => setBpm(beat, 93)));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(recorderStateModule, 'useRecorderState').mockImplementation(() => {
    throw new Error('Render failed');
  });
  pressButton('Record');
  await act(app.waitUntilIdle);
  return app;
}

afterEach(() => jest.restoreAllMocks());

it('stops playback and writes the draft at once when a screen fails to render', async () => {
  const app = await failWhileEditing();
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  expect(app.engine.transport.store.getState().status).toBe('stopped');
  expect(Object.values(app.services.storage.getValues()).join()).toContain(
    '"bpm":93',
  );
});

it('returns to the Library, which offers the draft', async () => {
  const app = await failWhileEditing();
  pressButton('Back to Beats');
  await act(app.waitUntilIdle);
  expect(screen.getByTestId('draft-card')).toBeOnTheScreen();
});

it('does not subscribe to incoming files again, which would repeat the launch file', async () => {
  const app = await failWhileEditing();
  const subscribe = jest.spyOn(app.services.incomingFiles, 'subscribe');
  pressButton('Back to Beats');
  await act(app.waitUntilIdle);
  expect(subscribe).not.toHaveBeenCalled();
});

it('offers a file that arrived during the failure after the return', async () => {
  const app = await failWhileEditing();
  const { documentPicker, incomingFiles } = app.services;
  const { uri } = documentPicker.addDocument('file', new Uint8Array(1));
  act(() => incomingFiles.emit(uri));
  pressButton('Back to Beats');
  await act(app.waitUntilIdle);
  expect(screen.getByText('No beats in this file')).toBeOnTheScreen();
});
