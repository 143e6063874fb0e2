import {
  getPoint,
  openSavedBeat,
  openSequencer,
  type ScreenshotState,
  selectRow,
  switchTab,
  tapButton,
  tapTargets,
  touchDown,
  waitForText,
} from '../support';

const scenario = 'pro,sample-library';
const BEAT_NAME = 'Sunday Tape';

/** The screens of docs/images/screens.png. */
export const SCREENSHOTS: ScreenshotState[] = [
  { name: 'library', scenario, setUp: page => waitForText(page, BEAT_NAME) },
  {
    name: 'pads',
    scenario,
    async setUp(page) {
      await openSavedBeat(page, BEAT_NAME);
      await tapButton(page, 'Got it');
      await tapButton(page, 'Play');
      await tapButton(page, 'Record');
      await touchDown(page, await getPoint(page.getByTestId('pad-kick')));
    },
  },
  {
    name: 'piano-roll',
    scenario,
    async setUp(page) {
      await openSequencer(page, BEAT_NAME);
      await tapButton(page, 'Section C');
      await selectRow(page, 'synth');
      const roll = page.getByTestId('piano-roll');
      await tapTargets(page, await getPoint(roll, 0.9, 0.65));
    },
  },
  {
    name: 'song',
    scenario,
    async setUp(page) {
      await openSavedBeat(page, BEAT_NAME);
      await switchTab(page, 'Song');
      await tapButton(page, /^Hook, part 4/);
      await tapButton(page, 'Play from here');
    },
  },
];
