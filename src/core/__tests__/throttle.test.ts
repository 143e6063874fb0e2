import { createFakeClock } from '../../../dev/clock.fake';
import { throttle } from '../throttle';

it('runs the first call at once and the last of a burst after the interval', () => {
  const clock = createFakeClock(0);
  const callTimesMs = [];
  const request = throttle(
    () => callTimesMs.push(clock.getTimeMs()),
    20,
    clock,
  );
  request();
  request();
  request();
  clock.advance(100);
  expect(callTimesMs).toEqual([0, 20]);
});
