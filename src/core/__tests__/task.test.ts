import { setImmediate } from 'node:timers/promises';

import { createFakeClock } from '../../../dev/clock.fake';
import { createTask } from '../task';

describe('a task', () => {
  it('waits for a timer only after 8 ms of work', async () => {
    const clock = createFakeClock();
    const task = createTask({ clock });
    const onResume = jest.fn();
    clock.stall(7);
    await task.advance();
    clock.stall(1);
    void task.advance().then(onResume);
    await setImmediate();
    expect(onResume).not.toHaveBeenCalled();
    clock.advance(0);
    await setImmediate();
    expect(onResume).toHaveBeenCalled();
  });
});
