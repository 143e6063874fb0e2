import { openSequencer, tapStep } from '../../__tests__/sequencerDriver';
import * as gridShapes from '../gridShapes';

jest.useFakeTimers();

it('redraws only the notes of the edited row after a step tap', async () => {
  await openSequencer([{ voice: 'kick' }, { voice: 'snare' }, { voice: 36 }]);
  const spies = [
    jest.spyOn(gridShapes, 'createCellShapes'),
    jest.spyOn(gridShapes, 'createContourShapes'),
    jest.spyOn(gridShapes, 'createHitShapes'),
  ];
  tapStep(2);
  expect(spies.map(spy => spy.mock.calls.length)).toEqual([0, 0, 1]);
});
