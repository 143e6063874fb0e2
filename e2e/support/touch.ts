import { setTimeout } from 'node:timers/promises';

import type { CDPSession, Locator, Page } from '@playwright/test';

const DRAG_MOVE_COUNT = 8;
/** A finger lifted while moving starts a fling, which swallows the next tap. */
const DRAG_END_HOLD_MS = 150;

interface Point {
  x: number;
  y: number;
}

/** The center of an element, or a point in the viewport. */
type TouchTarget = Locator | Point;

// Chromium tracks active touches per session, so each page keeps one.
const sessions = new WeakMap<Page, CDPSession>();

/** `locator.tap()` waits for the tap guard by itself; a touch by position does not. */
export function waitForTapGuard(page: Page): Promise<void> {
  return page.getByTestId('tap-guard').first().waitFor({ state: 'detached' });
}

/** `xRatio` and `yRatio` run from 0 (left, top) to 1 (right, bottom). */
export async function getPoint(
  locator: Locator,
  xRatio = 0.5,
  yRatio = 0.5,
): Promise<Point> {
  await waitForTapGuard(locator.page());
  // Also waits until the element has stopped moving.
  await locator.scrollIntoViewIfNeeded();
  const box = await locator.boundingBox();
  if (box === null) {
    throw new Error(`${locator} is not visible.`);
  }
  return { x: box.x + box.width * xRatio, y: box.y + box.height * yRatio };
}

async function resolveTarget(target: TouchTarget): Promise<Point> {
  return 'x' in target ? target : getPoint(target);
}

async function dispatchTouchEvent(
  page: Page,
  type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
  targets: TouchTarget[],
): Promise<void> {
  const points = await Promise.all(targets.map(resolveTarget));
  const session =
    sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  await session.send('Input.dispatchTouchEvent', {
    type,
    touchPoints: points.map((point, id) => ({ ...point, id })),
  });
}

/** Puts one finger on each target, all in one event. */
export function touchDown(page: Page, ...targets: TouchTarget[]) {
  return dispatchTouchEvent(page, 'touchStart', targets);
}

/** Moves the fingers, given in the order of `touchDown`. */
export function touchMove(page: Page, ...targets: TouchTarget[]) {
  return dispatchTouchEvent(page, 'touchMove', targets);
}

/** Lifts every finger. */
export function touchUp(page: Page) {
  return dispatchTouchEvent(page, 'touchEnd', []);
}

/** Ends every touch as a system gesture does. */
export function touchCancel(page: Page) {
  return dispatchTouchEvent(page, 'touchCancel', []);
}

/**
 * Taps all targets at once, by position. Unlike `locator.tap()`, it works on
 * an accessible element that passes touches to the surface below it.
 */
export async function tapTargets(
  page: Page,
  ...targets: TouchTarget[]
): Promise<void> {
  await touchDown(page, ...targets);
  await touchUp(page);
}

/** Taps each point in turn, `intervalMs` apart, whatever appears under it. */
export async function tapInSequence(
  page: Page,
  points: Point[],
  intervalMs: number,
): Promise<void> {
  for (const point of points) {
    await Promise.all([tapTargets(page, point), setTimeout(intervalMs)]);
  }
}

/** Puts one finger on `heldTarget` and taps `target` with another. The first stays down. */
export async function tapWhileHolding(
  page: Page,
  heldTarget: TouchTarget,
  target: TouchTarget,
): Promise<void> {
  const point = await resolveTarget(target);
  await touchDown(page, heldTarget);
  await touchDown(page, heldTarget, point);
  await sessions.get(page)?.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [{ ...point, id: 1 }],
  });
}

export async function dragTouch(
  page: Page,
  from: TouchTarget,
  to: TouchTarget,
): Promise<void> {
  const start = await resolveTarget(from);
  const end = await resolveTarget(to);
  await touchDown(page, start);
  for (let index = 1; index <= DRAG_MOVE_COUNT; index++) {
    const progress = index / DRAG_MOVE_COUNT;
    await touchMove(page, {
      x: start.x + (end.x - start.x) * progress,
      y: start.y + (end.y - start.y) * progress,
    });
  }
  await page.waitForTimeout(DRAG_END_HOLD_MS);
  await touchUp(page);
}

/** Moves two fingers on a horizontal line through `center` from one distance apart to another. */
export async function pinchTouch(
  page: Page,
  center: TouchTarget,
  startDistance: number,
  endDistance: number,
): Promise<void> {
  const { x, y } = await resolveTarget(center);
  const getFingers = (distance: number) =>
    [-1, 1].map(side => ({ x: x + (side * distance) / 2, y }));
  await touchDown(page, ...getFingers(startDistance));
  await touchMove(page, ...getFingers((startDistance + endDistance) / 2));
  await touchMove(page, ...getFingers(endDistance));
  await touchUp(page);
}

/** Holds `target` until `expectedElement` is visible. */
export async function longPress(
  page: Page,
  target: TouchTarget,
  expectedElement: Locator,
): Promise<void> {
  await touchDown(page, target);
  await expectedElement.waitFor();
  // On lifting, Chromium would click whatever has appeared under the finger.
  await touchCancel(page);
}
