import { act, fireEvent, screen } from '@testing-library/react-native';

import { seedBeats } from '../../../../dev/sampleBeats';
import { createTestServices } from '../../../../dev/testing/testServices';
import { renderApp } from '../../../app/__tests__/renderApp';
import type { Beat } from '../../../core/beat';
import { setBpm } from '../../../core/edits/beatEdits';

interface RenderOptions {
  isPro?: boolean;
  prepareStorage?(storage: Services['storage']): unknown;
}
type Services = ReturnType<typeof createTestServices>;

/** The whole app at the Library, with `beats` saved and no draft. */
export async function renderLibrary(
  beats: Beat[],
  { isPro = false, prepareStorage }: RenderOptions = {},
) {
  const services = createTestServices();
  await seedBeats(services.storage, beats);
  await prepareStorage?.(services.storage);
  const app = await renderApp({ isPro, services });
  await act(async () => app.library.startNewBeat());

  return {
    ...app,
    storage: services.storage,
    listNames: () =>
      app.library.store.getState().entries.map(({ name }) => name),
    createDraft: () =>
      act(async () => void app.editor.apply(beat => setBpm(beat, 97))),
    /** Repeated presses arrive before React renders again, as in a fast double tap. */
    async pressButton(name: string | RegExp, pressCount = 1) {
      const button = screen.getAllByRole('button', { name }).at(-1)!;
      await act(async () => {
        for (let count = 0; count < pressCount; count += 1) {
          fireEvent.press(button);
        }
        await app.waitUntilIdle();
      });
    },
  };
}
