import { createTestBeat, fillRow } from '../../../dev/testing/testBeats';
import { createPulseAudio, exportWav, listPulses } from './testExport';

it.each([
  ['repeated', 100],
  ['rendered bar by bar', 99.9999],
])(
  'a song of 10,240 hits, %s, has each on its frame',
  async (_, probability) => {
    const beat = createTestBeat(
      fillRow('kick', { ratchetCount: 4, probability }),
      { bpm: 125 },
    );
    const arrangement = Array.from({ length: 10 }, () => ({
      sectionId: 'A' as const,
      repeatCount: 16,
    }));
    const { left } = await exportWav(
      { ...beat, arrangement },
      { audio: createPulseAudio(), source: 'song' },
    );
    expect(listPulses(left)).toEqual(
      Array.from({ length: 10240 }, (__, hit) => ({
        frame: hit * 1323,
        level: 5838,
      })),
    );
  },
);
