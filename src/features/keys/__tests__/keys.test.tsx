import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  createTestBeat,
  listTestSteps,
} from '../../../../dev/testing/testBeats';
import type { TestEditor } from '../../../../dev/testing/testEditor';
import * as touchSurface from '../../../components/useTouchSurface';
import {
  openEditorTab,
  performAction,
  pressButton,
  pressControl,
} from '../../../app/__tests__/renderApp';

// `scheduleOnRN` uses `queueMicrotask`.
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

// Gesture Handler has no touch events in Jest, so tests call the surface's worklets.
const surfaceSpy = jest.spyOn(touchSurface, 'useTouchSurface');

/** Points in the upper row of a 320×400 keyboard, where C is MIDI 48 at octave −1. */
const POINTS = {
  c: { x: 20, y: 180 },
  cSharp: { x: 40, y: 50 },
  d: { x: 60, y: 180 },
  e: { x: 100, y: 180 },
  g: { x: 180, y: 180 },
  outside: { x: 20, y: -30 },
};
type PointName = keyof typeof POINTS;

async function openKeys(options?: Parameters<typeof openEditorTab>[1]) {
  const app = await openEditorTab('Keys', options);
  fireEvent(screen.getByTestId('keyboard'), 'layout', {
    nativeEvent: { layout: { width: 320, height: 400 } },
  });

  function createSender(event: 'onTouchStart' | 'onTouchMove' | 'onTouchEnd') {
    return (pointName: PointName, id = 0) =>
      act(async () => {
        const touch = {
          ...POINTS[pointName],
          id,
          timeMs: app.clock.getTimeMs(),
        };
        surfaceSpy.mock.lastCall?.[0][event]?.(touch);
        await app.waitUntilIdle();
        app.clock.advance(50);
      });
  }

  return {
    ...app,
    touchDown: createSender('onTouchStart'),
    touchMove: createSender('onTouchMove'),
    touchUp: createSender('onTouchEnd'),
    async selectInstrument(name: string) {
      pressControl('radio', name);
      await act(app.waitUntilIdle);
    },
    /** The MIDI notes started so far, and whether each is still held. */
    listNotes: () =>
      app.listVoices(/note_/).map(voice => ({
        midiNote:
          Number(/note_(\d+)/.exec(voice.sampleFile)?.[1]) +
          voice.detuneCents / 100,
        isHeld: voice.stopTimeMs === Infinity,
      })),
  };
}

describe('the keyboard', () => {
  it('has 25 accessible keys, from C2 to C4 by default', async () => {
    await openKeys();
    const names = screen
      .getAllByTestId(/^key-/)
      .map(key => key.props['aria-label']);
    expect([names.length, names[0], names[1], names[24]]).toEqual([
      25,
      'C2',
      'C sharp 2',
      'C4',
    ]);
  });

  it('holds each note of a chord until its own finger lifts', async () => {
    const app = await openKeys();
    await app.selectInstrument('Synth');
    pressButton('Decrease octave');
    await app.touchDown('c', 0);
    await app.touchDown('e', 1);
    await app.touchDown('g', 2);
    await app.touchUp('e', 1);
    expect(app.listNotes()).toEqual([
      { midiNote: 48, isHeld: true },
      { midiNote: 52, isHeld: false },
      { midiNote: 55, isHeld: true },
    ]);
  });

  it('plays each key of a slide once', async () => {
    const app = await openKeys();
    await app.selectInstrument('Synth');
    pressButton('Decrease octave');
    await app.touchDown('c');
    for (const pointName of ['c', 'd', 'd', 'outside', 'e'] as const) {
      await app.touchMove(pointName);
    }
    expect(app.listNotes()).toEqual([
      { midiNote: 48, isHeld: false },
      { midiNote: 50, isHeld: false },
      { midiNote: 52, isHeld: true },
    ]);
  });

  it('does not render for a key press', async () => {
    const app = await openKeys();
    surfaceSpy.mock.calls.splice(0, surfaceSpy.mock.calls.length - 1);
    await app.touchDown('c');
    await app.touchUp('c');
    expect(app.listNotes()).toHaveLength(1);
    expect(surfaceSpy.mock.calls).toHaveLength(1);
  });

  it('ignores a touch that arrives after the tab has changed', async () => {
    const app = await openKeys();
    pressControl('tab', 'Mixer');
    await app.touchDown('c');
    expect(app.listNotes()).toEqual([]);
  });

  it('plays and releases a note that a screen reader activates', async () => {
    const app = await openKeys();
    performAction('E flat 2', 'activate');
    act(() => app.clock.advance(250));
    expect(app.listNotes()).toEqual([{ midiNote: 39, isHeld: false }]);
  });

  it('records the held length into a new track of the chosen instrument', async () => {
    const app = await openKeys();
    await app.selectInstrument('E-Piano');
    pressButton('Play');
    pressButton('Record');
    act(() => app.advanceTo(500));
    await app.touchDown('e');
    act(() => app.advanceTo(875));
    await app.touchUp('e');
    expect(listTestSteps(app.editor.getBeat(), 'epiano')).toMatchObject([
      { index: 4, voice: '64', velocity: 100, ghost: false, lengthInSteps: 3 },
    ]);
  });
});

describe('a held note', () => {
  it('stops at an octave change, after which the key plays 72 instead of 60', async () => {
    const app = await openKeys();
    pressButton('Increase octave');
    await app.touchDown('c');
    pressButton('Increase octave');
    await app.touchMove('c');
    await app.touchUp('c');
    await app.touchDown('c');
    expect(app.listNotes()).toEqual([
      { midiNote: 60, isHeld: false },
      { midiNote: 72, isHeld: true },
    ]);
  });

  it.each<[string, (app: TestEditor) => void]>([
    ['the instrument changes', () => pressControl('radio', 'Synth')],
    ['the tab changes', () => pressControl('tab', 'Mixer')],
    ['a sheet opens', () => pressButton(/^Scale lock/)],
    ['the editor closes', () => pressButton('Back')],
    [
      'the app goes to the background',
      app => act(() => app.services.lifecycle.emit('background')),
    ],
  ])('stops when %s', async (_, interrupt) => {
    const app = await openKeys();
    await app.touchDown('c');
    interrupt(app);
    await act(app.waitUntilIdle);
    expect(app.listNotes()).toEqual([{ midiNote: 48, isHeld: false }]);
  });
});

describe('the octave shift', () => {
  const readOctave = () =>
    screen.getByLabelText('Octave').props['aria-valuenow'];

  it('is remembered for each instrument', async () => {
    const app = await openKeys();
    pressButton('Decrease octave');
    await app.selectInstrument('E-Piano');
    expect(readOctave()).toBe(0);
    await app.selectInstrument('Bass');
    expect(readOctave()).toBe(-2);
  });

  it('starts from the octave that version 1.0 stored', async () => {
    const app = await openKeys();
    await act(async () => {
      await app.settings.flush();
      await app.services.storage.setItem('settings', '{"keyboardOctave":1}');
      await app.settings.load();
    });
    await app.selectInstrument('Synth');
    expect(readOctave()).toBe(1);
  });

  it.each([
    ['decrement', 'key-24', 'Decrease octave'],
    ['increment', 'key-96', 'Increase octave'],
  ] as const)('ends at the limit on %s', async (action, testId, buttonName) => {
    await openKeys();
    for (let index = 0; index < 5; index += 1) {
      performAction('Octave', action);
    }
    expect(screen.getByTestId(testId)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: buttonName })).toBeDisabled();
  });
});

describe('the instrument picker', () => {
  it('opens the Paywall for a locked instrument and stays on Bass', async () => {
    const app = await openKeys({ isPro: false });
    await app.selectInstrument('Synth, locked');
    expect(screen.getByText('Tactus Pro')).toBeOnTheScreen();
    expect(app.engine.store.getState().keyboardInstrumentId).toBe('bass');
  });

  it('returns to Bass when Pro expires', async () => {
    const app = await openKeys({ isPro: false });
    act(() => app.services.billing.grantPlan('weekly'));
    await act(app.waitUntilIdle);
    await app.selectInstrument('Synth');
    expect(screen.getByRole('radio', { name: 'Synth' })).toBeChecked();
    act(() => app.services.billing.expireSubscription());
    await act(app.waitUntilIdle);
    expect(screen.getByRole('radio', { name: 'Bass' })).toBeChecked();
  });
});

describe('scale lock', () => {
  const scaleLock = { root: 0, scale: 'pentatonic' } as const;

  it('plays the nearest note of the scale', async () => {
    const app = await openKeys({ beat: createTestBeat([], { scaleLock }) });
    await app.touchDown('e');
    expect(app.listNotes()).toEqual([{ midiNote: 51, isHeld: true }]);
    expect(screen.getByLabelText('E3, out of scale')).toBeOnTheScreen();
  });

  it('does not repeat a note on a slide between two keys that share it', async () => {
    const app = await openKeys({ beat: createTestBeat([], { scaleLock }) });
    await app.touchDown('c');
    await app.touchMove('cSharp');
    expect(app.listNotes()).toEqual([{ midiNote: 48, isHeld: true }]);
  });

  it('undoes and redoes each choice made in the sheet', async () => {
    const app = await openKeys();
    pressButton('Scale lock, Off');
    pressControl('radio', 'minor');
    pressControl('radio', 'E flat');
    pressButton('Turn off');

    const locks = (['undo', 'undo', 'undo', 'redo', 'redo'] as const).map(
      direction => {
        act(() => app.editor[direction]());
        return app.editor.getBeat().scaleLock;
      },
    );

    expect(locks).toEqual([
      { root: 3, scale: 'minor' },
      { root: 0, scale: 'minor' },
      undefined,
      { root: 0, scale: 'minor' },
      { root: 3, scale: 'minor' },
    ]);
    expect(screen.getByRole('heading', { name: 'Eb minor' })).toBeOnTheScreen();
  });
});

describe('chords', () => {
  async function openChords(
    instrumentName: string,
    options?: Parameters<typeof openKeys>[0],
  ) {
    const app = await openKeys(options);
    await app.selectInstrument(instrumentName);
    pressControl('radio', 'Chords');
    fireEvent(screen.getByTestId('chord-pads'), 'layout', {
      nativeEvent: { layout: { width: 320, height: 400 } },
    });
    return app;
  }

  const listHeldPitches = (app: Awaited<ReturnType<typeof openKeys>>) =>
    app
      .listNotes()
      .filter(note => note.isHeld)
      .map(note => note.midiNote);

  it('are those of C minor without a scale, and set none', async () => {
    const app = await openChords('E-Piano');
    await app.touchDown('cSharp');
    expect(listHeldPitches(app)).toEqual([55, 58, 60, 63]);
    expect(app.editor.getBeat().scaleLock).toBeUndefined();
  });

  it('play their root on Bass', async () => {
    const app = await openChords('Bass');
    await app.touchDown('c');
    expect(listHeldPitches(app)).toEqual([39]);
  });

  it('take the chosen size', async () => {
    const app = await openChords('E-Piano');
    pressControl('radio', 'Triad');
    await app.touchDown('cSharp');
    expect(listHeldPitches(app)).toEqual([55, 60, 63]);
  });

  it('have names that a screen reader can pronounce', async () => {
    await openChords('E-Piano');
    expect(
      screen
        .getAllByTestId(/^chord-\d/)
        .slice(0, 3)
        .map(pad => pad.props['aria-label']),
    ).toEqual([
      'C minor 7: C, E flat, G, B flat',
      'D minor 7 flat 5: D, F, A flat, C',
      'E flat major 7: E flat, G, B flat, D',
    ]);
  });

  it('record a borrowed chord unsnapped, for one bar from a screen reader', async () => {
    const beat = createTestBeat([], {
      bars: 2,
      scaleLock: { root: 0, scale: 'minor' },
    });
    const app = await openChords('E-Piano', { beat });
    pressButton('Play');
    pressButton('Record');
    act(() => app.advanceTo(0));
    performAction('G 7: G, B, D, F', 'activate');
    act(() => app.advanceTo(2100));
    expect(
      listTestSteps(app.editor.getBeat(), 'epiano').map(step => [
        step.voice,
        step.lengthInSteps,
      ]),
    ).toEqual([
      ['55', 16],
      ['59', 16],
      ['62', 16],
      ['65', 16],
    ]);
  });
});
