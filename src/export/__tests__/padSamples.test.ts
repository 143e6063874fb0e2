import { createTestBeat } from '../../../dev/testing/testBeats';
import type { Beat } from '../../core/beat';
import { setPadSound } from '../../core/edits/padSounds';
import {
  changeTrack,
  createPulseAudio,
  createTestExporter,
  exportWav,
  listPulses,
} from './testExport';

const pulseAudio = createPulseAudio();

function putSampleOnKick(beat: Beat): Beat {
  return setPadSound(beat, 'kick', {
    kind: 'sample',
    sampleId: '0',
    label: 'Vox',
  });
}

const BEAT = putSampleOnKick(
  createTestBeat([{ voice: 'kick' }, { index: 1, voice: '36' }]),
);

describe('a pad with the user’s sample', () => {
  it('exports that sample', async () => {
    const buffer = pulseAudio.createBuffer(20);
    buffer.getChannelData(0).fill(-0.25);
    const audio = { ...pulseAudio, readPadSample: async () => buffer };
    const { left } = await exportWav(BEAT, { audio });
    expect(listPulses(left)[0]).toEqual({ frame: 0, level: -2919 });
  });

  it('neither sounds nor ducks when the sample is missing, and the rest exports', async () => {
    const audio = { ...pulseAudio, readPadSample: async () => undefined };
    const { left } = await exportWav(changeTrack(BEAT, 'bass', { duck: 100 }), {
      audio,
    });
    expect(listPulses(left)).toEqual([{ frame: 5513, level: 8256 }]);
  });

  it('fails as silent when only the missing sample has notes', async () => {
    const audio = { ...pulseAudio, readPadSample: async () => undefined };
    const { exporter } = createTestExporter({ audio });
    await exporter.startExport(
      putSampleOnKick(createTestBeat([{ voice: 'kick' }])),
    );
    expect(exporter.store.getState().job).toEqual({
      state: 'failed',
      failure: 'silent',
    });
  });
});
