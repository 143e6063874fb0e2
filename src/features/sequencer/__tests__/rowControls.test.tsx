import { act, screen } from '@testing-library/react-native';

import { listTestSteps } from '../../../../dev/testing/testBeats';
import { pressControl } from '../../../app/__tests__/renderApp';
import { createTrack } from '../../../core/beat';
import { setPadSound } from '../../../core/edits/padSounds';
import { setTrackMuted } from '../../../core/edits/trackEdits';
import {
  closeSheet,
  getStepName,
  longPressStep,
  openSequencer,
  selectRow,
  sendLayout,
  tapStep,
  undo,
} from './sequencerDriver';

jest.useFakeTimers();

describe('rows', () => {
  it('adds and selects a bass row', async () => {
    await openSequencer([], { isPro: false });
    pressControl('button', 'Add row');
    await closeSheet(/^Bass,/);
    expect(getStepName(0)).toBe('Bass, step 1, off');
  });

  it('keeps the selected row and the shown bar across tabs', async () => {
    await openSequencer([], { bars: 2 });
    selectRow('snare');
    pressControl('tab', 'Bar 2');
    pressControl('tab', 'Mixer');
    pressControl('tab', 'Sequencer');
    expect(await screen.findByLabelText('Snare, step 17, off')).toBeTruthy();
  });

  it('offers only the instruments that have no row', async () => {
    await openSequencer([{ index: 0, voice: '36' }]);
    pressControl('button', 'Add row');
    expect(
      screen.getAllByTestId(/^add-row-/).map(row => row.props.testID),
    ).toEqual(['add-row-synth', 'add-row-epiano']);
  });

  it('clears the selected row in both bars, and no other row', async () => {
    const app = await openSequencer(
      [
        { index: 0, voice: 'kick' },
        { index: 16, voice: 'kick' },
        { index: 4, voice: 'snare' },
      ],
      { bars: 2 },
    );
    pressControl('button', 'Clear row');
    expect(listTestSteps(app.editor.getBeat(), 'drums')).toMatchObject([
      { voice: 'snare' },
    ]);
    expect(screen.getByText('Kick row cleared')).toBeOnTheScreen();
  });

  it('keeps the row when Clear row is tapped twice', async () => {
    await openSequencer([{ index: 0, voice: '36' }]);
    selectRow('bass');
    pressControl('button', 'Clear row');
    pressControl('button', 'Clear row');
    expect(getStepName(0)).toBe('Bass, step 1, off');
  });

  it('removes a cleared melodic row, and undoes both edits', async () => {
    const app = await openSequencer([{ index: 0, voice: '36' }]);
    selectRow('bass');
    pressControl('button', 'Clear row');
    pressControl('button', 'Row tools');
    await closeSheet('Remove row');
    expect(screen.queryByTestId('row-label-bass')).toBeNull();
    expect(getStepName(0)).toBe('Kick, step 1, off');
    undo(app);
    undo(app);
    sendLayout('step-grid', { width: 426, height: 400 });
    selectRow('bass');
    expect(getStepName(0)).toBe('Bass, step 1, on');
  });
});

describe('a row label', () => {
  const steps = [{ voice: 'kick' }, { voice: 36 }];

  it('says that its row is muted', async () => {
    const app = await openSequencer(steps);
    act(() => void app.editor.apply(beat => setTrackMuted(beat, 'bass', true)));
    expect(
      screen.getByRole('button', { name: 'Bass, muted' }),
    ).toBeOnTheScreen();
  });

  it('says that a solo silences its row', async () => {
    const app = await openSequencer(steps);
    act(() => app.engine.toggleSolo('bass'));
    expect(
      screen.getByRole('button', { name: 'Kick, silenced by solo' }),
    ).toBeOnTheScreen();
  });

  it("shows the label of a pad's own sample", async () => {
    const app = await openSequencer();
    const sample = {
      kind: 'sample',
      sampleId: 'a'.repeat(64),
      label: 'Door slam',
    } as const;
    act(() => void app.editor.apply(beat => setPadSound(beat, 'kick', sample)));
    await act(app.waitUntilIdle);
    expect(screen.getByTestId('row-label-kick')).toHaveTextContent('Door slam');
  });
});

describe('without Pro', () => {
  it('opens the Paywall, and not the question, when locked notes would be dropped', async () => {
    await openSequencer([{ trackKind: 'synth', voice: 60 }], {
      isPro: false,
      bars: 2,
    });
    pressControl('button', 'Decrease length, locked');
    expect(await screen.findByText('Tactus Pro')).toBeOnTheScreen();
    expect(
      screen.queryByText('Drop bar 2?', { includeHiddenElements: true }),
    ).toBeNull();
  });

  it('removes an empty Synth row', async () => {
    const tracks = [createTrack('drums'), createTrack('synth')];
    const app = await openSequencer([], { isPro: false, tracks });
    selectRow('synth');
    pressControl('button', 'Row tools');
    await closeSheet('Remove row');
    expect(app.editor.getBeat().tracks).toHaveLength(1);
  });

  it('opens the Paywall instead of adding a Synth row', async () => {
    const app = await openSequencer([], { isPro: false });
    pressControl('button', 'Add row');
    pressControl('button', /^Synth, locked/);
    expect(await screen.findByText('Tactus Pro')).toBeOnTheScreen();
    expect(app.editor.getBeat().tracks).toHaveLength(1);
  });

  it.each([
    ['tap', tapStep],
    ['long-press', longPressStep],
  ])('opens the Paywall on a %s in a locked row', async (_, touchStep) => {
    const app = await openSequencer([], { isPro: false, kitId: 'trap' });
    expect(
      screen.getByRole('button', { name: 'Kick, locked' }),
    ).toBeOnTheScreen();
    touchStep(0);
    expect(await screen.findByText('Tactus Pro')).toBeOnTheScreen();
    expect(getStepName(0)).toBe('Kick, step 1, off');
    expect(app.listVoices()).toEqual([]);
  });
});
