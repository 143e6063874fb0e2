import { expect, type Page } from '@playwright/test';

import { parseBeat } from '../../src/core/formats/parseBeat';
import { combineHash, convertHashToFraction } from '../../src/core/random';
import { readOutputPeak } from './audio';
import { reloadApp } from './navigation';
import { type Point, tapTargets, touchDown, touchMove, touchUp } from './touch';

const SEED = Number(process.env.RANDOM_INPUT_SEED ?? 20270110);
const BACK_CONTROL_NAME = /^(Back|Cancel|Close|Done)$/;

interface Control extends Point {
  name: string;
  testId: string;
}

/** Returns a fraction from 0 to 1. */
type Random = () => number;

export function createRandom(): Random {
  let drawCount = 0;
  return () => convertHashToFraction(combineHash(SEED, (drawCount += 1)));
}

/** The centers of the controls that a finger can reach. */
function listControls(page: Page): Promise<Control[]> {
  return page.evaluate(() =>
    [
      ...document.querySelectorAll('button, input, [role], [data-testid]'),
    ].flatMap(element => {
      const { x, y, width, height } = element.getBoundingClientRect();
      const center = { x: x + width / 2, y: y + height / 2 };
      const name = element.ariaLabel ?? element.textContent ?? '';
      const testId = element.getAttribute('data-testid') ?? '';
      const topElement = document.elementFromPoint(center.x, center.y);
      return element.contains(topElement) ? [{ ...center, name, testId }] : [];
    }),
  );
}

/** Taps the first reachable control whose name or test id matches, if there is one. */
export async function tapIfReachable(page: Page, pattern: RegExp) {
  const control = (await listControls(page)).find(
    ({ name, testId }) => pattern.test(name) || pattern.test(testId),
  );
  if (control !== undefined) {
    await tapTargets(page, { x: control.x, y: control.y });
  }
}

/** Taps a control or a point, taps with three fingers, or drags, at or below `minY`. */
async function performRandomTouch(
  page: Page,
  random: Random,
  controls: Control[],
  minY: number,
): Promise<void> {
  const { width, height } = page.viewportSize()!;
  const getPoint = () => ({
    x: random() * width,
    y: minY + random() * (height - minY),
  });
  const { x, y } =
    controls[Math.floor(random() * controls.length)] ?? getPoint();

  const draw = random();
  if (draw < 0.45) {
    await tapTargets(page, { x, y });
  } else if (draw < 0.8) {
    await tapTargets(page, getPoint());
  } else if (draw < 0.87) {
    await tapTargets(page, getPoint(), getPoint(), getPoint());
  } else {
    await touchDown(page, { x, y });
    await touchMove(page, getPoint());
    await touchMove(page, getPoint());
    await touchUp(page);
  }
}

/** Touches anywhere, or goes back. */
export async function performRandomAction(page: Page, random: Random) {
  const controls = await listControls(page);
  const backControl = controls.find(({ name }) => BACK_CONTROL_NAME.test(name));
  // A screen with few controls is left sooner, so most actions reach the editor.
  const backProbability = (4 / controls.length) ** 2;
  if (backControl !== undefined && random() < backProbability) {
    await tapTargets(page, { x: backControl.x, y: backControl.y });
  } else {
    const otherControls = controls.filter(control => control !== backControl);
    await performRandomTouch(page, random, otherControls, 0);
  }
}

/** Touches the top sheet or, without one, the area below the editor's tabs. */
export async function touchCurrentScreen(page: Page, random: Random) {
  const minY = await page.evaluate(() => {
    const sheet = [...document.querySelectorAll('[role=dialog]')].at(-1);
    const tabs = document.querySelector('[role=tablist][aria-label=Editor]');
    return (
      sheet?.getBoundingClientRect().top ??
      tabs?.getBoundingClientRect().bottom ??
      0
    );
  });
  const controls = (await listControls(page)).filter(
    ({ name, y }) => y >= minY && !BACK_CONTROL_NAME.test(name),
  );
  await performRandomTouch(page, random, controls, minY);
}

/** Never taps Back, because leaving the editor would silence a stuck note too. */
export async function expectSilenceAfterStop(page: Page): Promise<void> {
  await expect
    .poll(async () => {
      await tapIfReachable(page, /^(Stop( .*)?|Cancel|Close|Done)$/);
      return readOutputPeak(page);
    })
    .toBeLessThan(0.0001);
}

/** Restarts the app, and expects every stored beat to be valid and listed. */
export async function expectValidStorage(page: Page): Promise<void> {
  await reloadApp(page);
  await expect(page.getByRole('button', { name: 'New Beat' })).toBeEnabled();
  const values = await page.evaluate(async () => {
    const { storage } = window.preview;
    return storage.getMany(await storage.getAllKeys());
  });
  const beatKeys = Object.keys(values).filter(key => key.startsWith('beat/'));
  for (const key of [...beatKeys, ...('draft' in values ? ['draft'] : [])]) {
    expect(parseBeat(JSON.parse(values[key]!)).error).toBeUndefined();
  }
  const rows: [id: string][] = JSON.parse(values.index!).rows;
  expect(rows.map(([id]) => `beat/${id}`).sort()).toEqual(beatKeys.sort());
}
