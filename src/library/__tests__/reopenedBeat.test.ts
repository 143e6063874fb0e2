import { createFakeStorage } from '../../../dev/storage.fake';
import { measurePeak } from '../../../dev/testing/signal';
import { createTestBeat, putTestSteps } from '../../../dev/testing/testBeats';
import { openTestEditor } from '../../../dev/testing/testEditor';
import { createTestServices } from '../../../dev/testing/testServices';

it('acceptance check 5: a ghost step plays at 35 % after save, restart and reopen', async () => {
  const first = await openTestEditor({
    beat: createTestBeat([
      { index: 2, voice: 'kick' },
      { index: 10, voice: 'kick' },
    ]),
  });
  first.editor.apply(beat =>
    putTestSteps(beat, [{ index: 2, voice: 'kick', ghost: true }]),
  );
  await first.library.saveBeat('Ghost');

  const storage = createFakeStorage(first.services.storage.getValues());
  const second = await openTestEditor({
    beat: createTestBeat([], { id: 'other-beat' }),
    services: { ...createTestServices(), storage },
  });
  await second.library.openBeat('test-beat');
  second.engine.play();
  await second.waitUntilIdle();
  second.advanceTo(2000);
  const { left } = await second.render();

  const ghostPeak = measurePeak(left, 0, 1);
  const fullPeak = measurePeak(left, 1, 2);
  expect(ghostPeak / fullPeak).toBeCloseTo(0.35, 1);
});
