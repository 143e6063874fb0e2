import { act, screen } from '@testing-library/react-native';

import {
  createTestBeat,
  listTestSteps,
} from '../../../../dev/testing/testBeats';
import {
  openNewBeat,
  pressButton,
  pressControl,
} from '../../../app/__tests__/renderApp';

const KEEP_LABEL = 'Keep what I played';
const TRAP_BEAT = createTestBeat([], { kitId: 'trap' });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

async function openBeat({ beat = createTestBeat(), isPro = true } = {}) {
  const app = await openNewBeat({ isPro });
  await act(async () => {
    app.editor.load(beat);
    await app.waitUntilIdle();
  });
  return app;
}

/** Plays a snare and a kick along to the loop, and waits until `endTimeMs`. */
async function playAlong(
  options?: Parameters<typeof openBeat>[0],
  endTimeMs = 2100,
) {
  const app = await openBeat(options);
  pressButton('Play');
  act(() => {
    app.advanceTo(500);
    app.recorder.hitPad('snare', 90, app.clock.getTimeMs());
    app.advanceTo(1000);
    app.recorder.hitPad('kick', 70, app.clock.getTimeMs());
    app.advanceTo(endTimeMs);
  });
  return {
    ...app,
    listDrums: () => listTestSteps(app.editor.getBeat(), 'drums'),
  };
}

const isEditorOpen = () => screen.queryByRole('tab', { name: 'Pads' }) !== null;

describe('Keep what I played', () => {
  it('makes Save say that the unkept hits are left out', async () => {
    await playAlong();
    pressButton('Save');
    expect(
      screen.getByText(/isn’t in the beat until you keep it/),
    ).toBeOnTheScreen();
  });

  it.each(['Pads', 'Keys', 'Sequencer', 'Mixer', 'Song'])(
    'adds the unrecorded hits from the %s tab',
    async tabName => {
      const app = await playAlong();
      pressControl('tab', tabName);
      await act(app.waitUntilIdle);
      pressButton(KEEP_LABEL);
      expect(app.listDrums()).toMatchObject([
        { index: 4, voice: 'snare', velocity: 90, ghost: false },
        { index: 8, voice: 'kick', velocity: 70, ghost: false },
      ]);
      expect(screen.queryByLabelText(KEEP_LABEL)).toBeNull();
    },
  );
});

describe('Back with an unrecorded performance', () => {
  it('asks, even before the offer has appeared, and stays on Cancel', async () => {
    await playAlong(undefined, 1100);
    pressButton('Back');
    pressButton('Cancel');
    await act(() => jest.advanceTimersByTimeAsync(1000));
    expect(isEditorOpen()).toBe(true);
  });

  it.each([
    ['Keep it', 2],
    ['Discard', 0],
  ])('leaves the editor on %s with %d notes', async (buttonName, noteCount) => {
    const app = await playAlong();
    pressButton('Back');
    pressButton(buttonName);
    await act(app.waitUntilIdle);
    expect(app.engine.store.getState().isEditorOpen).toBe(false);
    expect(app.listDrums()).toHaveLength(noteCount);
  });
});

describe('after Pro has lapsed', () => {
  it('Record shows a lock on a Trap beat, and opens the Paywall without starting', async () => {
    const app = await openBeat({ beat: TRAP_BEAT, isPro: false });
    pressButton('Record, locked');
    await act(app.waitUntilIdle);
    expect(screen.getByText('Tactus Pro')).toBeOnTheScreen();
    expect(app.engine.transport.store.getState().status).toBe('stopped');
  });

  it('Record still works for Bass on Keys', async () => {
    const app = await openBeat({ beat: TRAP_BEAT, isPro: false });
    pressControl('tab', 'Keys');
    pressButton('Record');
    expect(app.recorder.store.getState().isRecording).toBe(true);
  });

  it('Keep shows a lock for hits on a Trap beat', async () => {
    await playAlong({ beat: TRAP_BEAT, isPro: false });
    expect(screen.getByLabelText(`${KEEP_LABEL}, locked`)).toBeOnTheScreen();
  });
});
