import { act, screen } from '@testing-library/react-native';

import * as playheadModule from '../../context/usePlayhead';
import { setBpm } from '../../core/beatEdits';
import { openNewBeat, pressButton } from './renderApp';

async function failWhileEditing() {
  const app = await openNewBeat();
  act(() => void app.editor.apply(beat => setBpm(beat, 93)));
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(playheadModule, 'usePlayhead').mockImplementation(() => {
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
