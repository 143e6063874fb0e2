import { NavigationContainer } from '@react-navigation/native';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import {
  GestureDetector,
  GestureHandlerRootView,
} from 'react-native-gesture-handler';

import {
  createTestBeat,
  fillRow,
  listTestSteps,
} from '../../../../dev/testing/testBeats';
import { openTestEditor } from '../../../../dev/testing/testEditor';
import { performAction } from '../../../app/__tests__/renderApp';
import { ApplicationContext } from '../../../context/ApplicationContext';
import { PadGrid } from '../PadGrid';

const KICK_TOP = { id: 0, x: 40, y: 318 };
const SNARE_BOTTOM = { id: 1, x: 210, y: 418 };

async function renderPadGrid(beat = createTestBeat()) {
  const app = await openTestEditor({ beat });
  const onRender = jest.fn();
  render(
    <GestureHandlerRootView>
      <ApplicationContext value={app.application}>
        <NavigationContainer>
          <Profiler id="pads" onRender={onRender}>
            <PadGrid />
          </Profiler>
        </NavigationContainer>
      </ApplicationContext>
    </GestureHandlerRootView>,
  );
  fireEvent(screen.getByTestId('drum-pads'), 'layout', {
    nativeEvent: { layout: { width: 338, height: 418 } },
  });
  await act(app.waitUntilIdle);
  return { ...app, onRender };
}

/** gesture-handler's test utilities have no touch events, so this calls the gesture's callback. */
async function sendTouches(...changedTouches: (typeof KICK_TOP)[]) {
  const { config } = screen.UNSAFE_getByType(GestureDetector).props.gesture;
  await act(async () => config.onTouchesDown({ changedTouches }));
}

it('records each finger of one touch event with the velocity of its position', async () => {
  const app = await renderPadGrid();
  jest.spyOn(Date, 'now').mockImplementation(app.clock.getTimeMs);
  app.engine.play();
  app.recorder.toggleRecording();
  app.advanceTo(500);

  await sendTouches(KICK_TOP, SNARE_BOTTOM);

  expect(listTestSteps(app.editor.getBeat(), 'drums')).toMatchObject([
    { index: 4, voice: 'kick', velocity: 127, ghost: false },
    { index: 4, voice: 'snare', velocity: 40, ghost: false },
  ]);
});

it('does not render for touches, a recording or a playing loop', async () => {
  const app = await renderPadGrid(createTestBeat(fillRow('hatClosed')));
  jest.spyOn(Date, 'now').mockImplementation(app.clock.getTimeMs);
  expect(app.onRender).toHaveBeenCalled();
  app.onRender.mockClear();

  act(() => {
    app.engine.play();
    app.recorder.toggleRecording();
    app.advanceTo(500);
  });
  await sendTouches(KICK_TOP);
  await act(async () => app.advanceTo(3000));

  expect(app.listStartTimesMs(/kick/)).toEqual([500, 2500]);
  expect(app.onRender).not.toHaveBeenCalled();
});

it('plays a pad that a screen reader activates', async () => {
  const app = await renderPadGrid();
  performAction('Cowbell', 'activate');
  expect(app.listVoices().map(voice => voice.sampleFile)).toEqual([
    'core/cowbell.wav',
  ]);
});

it('repeats a pad for a quarter note when a screen reader activates it with Repeat on', async () => {
  const app = await renderPadGrid();
  act(() => app.recorder.setOptions({ isRepeatOn: true }));
  performAction('Cowbell', 'activate');
  app.clock.advance(1000);
  expect(app.listVoices()).toHaveLength(4);
});

afterEach(() => jest.restoreAllMocks());
