import { createTestBeat } from '../../../../dev/testing/testBeats';
import { setBpm, setKit, setQuantizeStrength } from '../beatEdits';
import { DRUM_VOICE_IDS } from '../../soundIds';

it('keeps all 16 voices through Core, Trap and Core again', () => {
  const beat = createTestBeat(
    DRUM_VOICE_IDS.map((voice, index) => ({ index, voice })),
  );
  expect(setKit(setKit(beat, 'trap'), 'core')).toEqual(beat);
});

it('clamps the tempo', () => {
  expect(setBpm(createTestBeat(), 300).bpm).toBe(240);
});

it('does not store a value that has returned to its default', () => {
  const loosened = setQuantizeStrength(createTestBeat(), 40);
  expect(setQuantizeStrength(loosened, 100)).toStrictEqual(createTestBeat());
});
