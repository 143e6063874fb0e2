import type { Beat } from '../../src/core/beat';
import { listTestSteps } from './testBeats';

/** `beat` as the first release stored it. It must be one short section on the step grid. */
export function convertToFormat1(beat: Beat) {
  const { sections, tracks, ...fields } = beat;
  return {
    ...fields,
    bars: sections[0].bars,
    tracks: tracks.map(track => ({
      ...track,
      steps: listTestSteps(beat, track.kind).map(
        ({ index, voice, velocity, ghost, lengthInSteps }) => ({
          index,
          voice,
          velocity,
          ghost,
          lengthInSteps,
        }),
      ),
    })),
    schemaVersion: 1,
  };
}
