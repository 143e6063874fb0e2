import { createFakeClock } from '../../../dev/clock.fake';
import { createTapGuard } from '../tapGuard';

const BUTTON = { x: 200, y: 600 };
const ADJACENT_BUTTON = { x: 200, y: 556 };
const PAD = { x: 60, y: 300 };

function setUpGuard() {
  const clock = createFakeClock();
  const guard = createTapGuard(clock);
  /** Returns whether the touch was ignored. */
  function touchAfter(delayMs: number, point = BUTTON): boolean {
    clock.advance(delayMs);
    const isIgnored = guard.isGuarded(point);
    guard.recordTouch(point);
    return isIgnored;
  }
  return { clock, guard, touchAfter };
}

describe('after a tap has changed the screen', () => {
  function setUpGuardedButton() {
    const fixture = setUpGuard();
    fixture.guard.recordTouch(BUTTON);
    fixture.guard.guardTouch();
    return fixture;
  }

  it.each([0, 100, 450, 700, 899])(
    'ignores a second tap %i ms later',
    delayMs => {
      const { touchAfter } = setUpGuardedButton();
      expect(touchAfter(delayMs, { x: 220, y: 585 })).toBe(true);
    },
  );

  it('accepts a tap after a pause', () => {
    expect(setUpGuardedButton().touchAfter(900)).toBe(false);
  });

  it('accepts a tap on the adjacent control at once, which ends the guard', () => {
    const { touchAfter } = setUpGuardedButton();
    expect(touchAfter(50, ADJACENT_BUTTON)).toBe(false);
    expect(touchAfter(50)).toBe(false);
  });

  it('ignores a whole burst of taps', () => {
    const { touchAfter } = setUpGuardedButton();
    const results = Array.from({ length: 20 }, () => touchAfter(200));
    expect(results).not.toContain(false);
  });

  it('accepts a deliberate retry of an ignored tap', () => {
    const { touchAfter } = setUpGuardedButton();
    expect([touchAfter(700), touchAfter(400)]).toEqual([true, false]);
  });
});

describe('guardTouch', () => {
  it('counts from the change, however slowly the screen opened', () => {
    const { clock, guard, touchAfter } = setUpGuard();
    guard.recordTouch(BUTTON);
    clock.advance(1500);
    guard.guardTouch();
    expect(touchAfter(700)).toBe(true);
  });

  it('skips a touch that is too old to have caused the change', () => {
    const { clock, guard } = setUpGuard();
    guard.recordTouch(BUTTON);
    clock.advance(2000);
    guard.guardTouch();
    expect(guard.isGuarded(BUTTON)).toBe(false);
  });

  it('guards no pad that was hit after the press', () => {
    const { guard } = setUpGuard();
    const press = guard.recordTouch(BUTTON);
    guard.recordTouch(PAD);
    guard.guardTouch(press);
    expect(guard.store.getState().guardedPoint).toBeUndefined();
  });

  it('guards nothing for a screen reader, which sends no touch', () => {
    const { guard } = setUpGuard();
    guard.guardTouch();
    expect(guard.store.getState().guardedPoint).toBeUndefined();
  });
});

describe('guardPerformance', () => {
  it('ignores hits anywhere until the player pauses', () => {
    const { guard, touchAfter } = setUpGuard();
    guard.recordHit();
    guard.guardPerformance();
    const results = [PAD, BUTTON, PAD, ADJACENT_BUTTON].map(point =>
      touchAfter(700, point),
    );
    expect(results).toEqual([true, true, true, true]);
    expect(touchAfter(900)).toBe(false);
  });

  it('counts the pause from the last hit', () => {
    const { clock, guard, touchAfter } = setUpGuard();
    guard.recordHit();
    clock.advance(500);
    guard.guardPerformance();
    expect(touchAfter(400)).toBe(false);
  });
});
