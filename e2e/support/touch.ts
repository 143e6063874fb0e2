import type { CDPSession, Locator, Page } from '@playwright/test';

const DRAG_MOVE_COUNT = 8;
/** A finger lifted while moving starts a fling, which swallows the next tap. */
const DRAG_END_HOLD_MS = 150;

export interface Point {
  x: number;
  y: number;
}

/** The center of an element, or a point in the viewport. */
type TouchTarget = Locator | Point;

type TouchEventType = 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel';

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

async function getSession(page: Page): Promise<CDPSession> {
  const session =
    sessions.get(page) ?? (await page.context().newCDPSession(page));
  sessions.set(page, session);
  return session;
}

function sendTouchEvent(
  session: CDPSession,
  type: TouchEventType,
  points: Point[],
) {
  return session.send('Input.dispatchTouchEvent', {
    type,
    touchPoints: points.map((point, id) => ({ ...point, id })),
  });
}

async function dispatchTouchEvent(
  page: Page,
  type: TouchEventType,
  targets: TouchTarget[],
): Promise<void> {
  const points = await Promise.all(targets.map(resolveTarget));
  await sendTouchEvent(await getSession(page), type, points);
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
  const points = await Promise.all(targets.map(resolveTarget));
  const session = await getSession(page);
  // Both events are queued together, so that a stall cannot make a long press.
  await Promise.all([
    sendTouchEvent(session, 'touchStart', points),
    sendTouchEvent(session, 'touchEnd', []),
  ]);
}

/**
 * Taps each point in turn, whatever appears under it. The page's clock advances
 * by exactly `intervalMs` after each tap, however slow the machine is.
 * `page.clock.install()` must precede the page load.
 */
export async function tapInSequence(
  page: Page,
  points: Point[],
  intervalMs: number,
): Promise<void> {
  const timeMs = await page.evaluate(() => Date.now());
  // With the date fixed, `pauseAt` has no time to skip.
  await page.clock.setFixedTime(timeMs);
  await page.clock.pauseAt(timeMs);
  await page.clock.setSystemTime(timeMs);
  for (const point of points) {
    await tapTargets(page, point);
    await page.clock.runFor(intervalMs);
  }
  await page.clock.resume();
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

/** Counts the fingers that touch the page from now on. */
export async function countTouches(page: Page): Promise<() => Promise<number>> {
  await page.evaluate(`
    window.touchCount = 0;
    addEventListener('pointerdown', () => { window.touchCount += 1; }, true);
  `);
  return () => page.evaluate<number>('window.touchCount');
}
