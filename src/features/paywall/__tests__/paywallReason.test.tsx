import { screen } from '@testing-library/react-native';

import type { PaywallReason } from '../../../billing/paywallReason';
import { getReasonText } from '../reasonText';
import { renderWithPlan } from './paywallDriver';

jest.useFakeTimers();

it('says why the Paywall opened', async () => {
  const { library, press, perform } = await renderWithPlan();
  await perform(library.startNewBeat);
  await press('New Beat');

  await press(/^Trap/, 'radio');

  expect(
    screen.getByRole('heading', { name: 'Trap is a Pro kit.' }),
  ).toBeOnTheScreen();
});

it.each<[PaywallReason, string]>([
  [{ kind: 'borrowedPad', kitId: 'lofi' }, 'Lo-Fi pads need Pro.'],
  [{ kind: 'instrument', instrumentId: 'synth' }, 'Synth needs Pro.'],
  [{ kind: 'preset', presetId: 'organ' }, 'Organ is a Pro sound.'],
  [{ kind: 'lockedTrack' }, 'This beat has Pro sounds.'],
  [{ kind: 'export' }, 'Export needs Pro.'],
  [{ kind: 'beatLimit' }, 'Free keeps 3 beats.'],
  [{ kind: 'import' }, 'No room for these beats.'],
])('explains the reason %j', (reason, expectedTitle) => {
  expect(getReasonText(reason, 3).title).toBe(expectedTitle);
});

it.each([
  [3, 'Deleting a beat makes room.'],
  [6, 'Deleting 4 beats makes room.'],
])('with %d saved beats says: %s', (savedCount, expectedAdvice) => {
  expect(getReasonText({ kind: 'beatLimit' }, savedCount).detail).toContain(
    expectedAdvice,
  );
});
