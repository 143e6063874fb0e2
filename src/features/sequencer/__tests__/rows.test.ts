import { DRUM_VOICE_IDS } from '../../../core/soundIds';
import { DRUM_ROW_IDS } from '../rows';

it('has one row for each drum voice', () => {
  expect([...DRUM_ROW_IDS].sort()).toEqual([...DRUM_VOICE_IDS].sort());
});
