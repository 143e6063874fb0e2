import type { Page } from '@playwright/test';

import {
  expect,
  openSavedBeat,
  type ScreenshotState,
  startNewBeat,
  switchTab,
  tapButton,
  waitForText,
} from '../support';

async function openEmptySong(page: Page): Promise<void> {
  await openSavedBeat(page, 'Cold Open');
  await switchTab(page, 'Song');
}

async function makeSong(page: Page): Promise<void> {
  await openEmptySong(page);
  await tapButton(page, 'Make a song');
  await expect(page.getByTestId('song-duration')).toBeVisible();
}

async function openSectionSheet(page: Page): Promise<void> {
  await makeSong(page);
  await tapButton(page, 'Stop');
  await switchTab(page, 'Pads');
  await tapButton(page, 'Section A');
  await waitForText(page, 'Duplicate with a fill');
}

function createSectionsState(name: string, count: number): ScreenshotState {
  return {
    name,
    async setUp(page) {
      await startNewBeat(page);
      for (let sectionCount = 1; sectionCount < count; sectionCount += 1) {
        await tapButton(page, 'Add section');
      }
      await tapButton(page, 'Play');
    },
  };
}

const scenario = 'pro,sample-library';

export const SCREENSHOTS: ScreenshotState[] = [
  { name: 'empty', scenario, setUp: openEmptySong },
  {
    name: 'no-notes',
    async setUp(page) {
      await startNewBeat(page);
      await switchTab(page, 'Song');
    },
  },
  {
    name: 'playing',
    scenario,
    async setUp(page) {
      await makeSong(page);
      await tapButton(page, /^Hook, part 4/);
      await tapButton(page, 'Play from here');
      await expect(
        page.getByRole('button', { name: /^Hook, part 4/ }),
      ).toHaveAttribute('aria-selected', 'true');
    },
  },
  {
    name: 'part',
    scenario,
    async setUp(page) {
      await makeSong(page);
      await tapButton(page, 'Stop');
      await tapButton(page, /^Verse, part 2/);
      await waitForText(page, 'Play from here');
    },
  },
  { name: 'section', scenario, setUp: openSectionSheet },
  {
    name: 'variation',
    scenario,
    async setUp(page) {
      await makeSong(page);
      await tapButton(page, 'Stop');
      await switchTab(page, 'Pads');
      await tapButton(page, 'Section C');
      await tapButton(page, 'Section C');
      await waitForText(page, 'Follows');
    },
  },
  {
    name: 'delete-section',
    scenario,
    async setUp(page) {
      await openSectionSheet(page);
      await tapButton(page, 'Delete section');
      await waitForText(page, 'Delete A?');
    },
  },
  {
    name: 'four-tracks',
    scenario,
    async setUp(page) {
      await openSavedBeat(page, 'Sunday Tape');
      await switchTab(page, 'Song');
    },
  },
  createSectionsState('five-sections', 5),
  createSectionsState('eight-sections', 8),
];
