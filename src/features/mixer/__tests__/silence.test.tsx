import { act, screen } from '@testing-library/react-native';

import { createTestBeat } from '../../../../dev/testing/testBeats';
import {
  openEditorTab,
  pressButton,
  pressControl,
} from '../../../app/__tests__/renderApp';
import { setMasterVolume } from '../../../core/edits/beatEdits';

jest.useFakeTimers();

const BEAT = createTestBeat([
  { index: 0, voice: 'kick' },
  { index: 0, voice: 36 },
]);

async function toggleThenOpenTab(switchName: string, tabName: string) {
  const app = await openEditorTab('Mixer', { beat: BEAT });
  pressControl('switch', switchName);
  pressControl('tab', tabName);
  await act(app.waitUntilIdle);
  return app;
}

describe('outside the Mixer', () => {
  it('Pads names the soloed track and can end the solo', async () => {
    const app = await toggleThenOpenTab('Solo Bass', 'Pads');
    expect(screen.getByText('Solo is on for Bass.')).toBeOnTheScreen();
    pressButton('End solo');
    expect(app.engine.store.getState().soloedTracks).toEqual([]);
  });

  it('Keys says that its instrument is muted and can unmute it', async () => {
    const app = await toggleThenOpenTab('Mute Bass', 'Keys');
    expect(screen.getByText('Bass muted.')).toBeOnTheScreen();
    pressButton('Unmute');
    expect(app.editor.getBeat()).toEqual(BEAT);
  });

  it('Keys leads to the Mixer when the master is at 0', async () => {
    await openEditorTab('Keys', { beat: setMasterVolume(BEAT, 0) });
    pressButton('Open Mixer');
    expect(screen.getByRole('tab', { name: 'Mixer' })).toBeSelected();
  });
});
