import type { Clock } from '../core/services/clock';
import { createTask } from '../core/task';
import { getFrameCount } from '../samples/audioSource';
import { getCutRange, writeCutFrames } from '../samples/padFrames';
import type { SampleStore } from '../samples/sampleStore';
import type { AudioBackend } from './audioPlatform';
import type { SampleReader } from './sampleCache';

/**
 * `audio`, able to load the user's samples too. Each trim, slice or reversal is
 * cut into its own buffer once, so that a hit costs what a kit's hit does.
 */
export function addPadSampleReader(
  audio: AudioBackend,
  sampleStore: SampleStore,
  clock: Clock,
): AudioBackend & SampleReader {
  return {
    ...audio,
    async readPadSample(pad) {
      // A file that is gone or damaged silences only its own pads, which say so.
      const source = await sampleStore
        .openSample(pad.sampleId)
        .catch(() => undefined);
      if (source === undefined) {
        return undefined;
      }
      const buffer = audio.createBuffer(
        getFrameCount(getCutRange(pad, source.frameCount)),
      );
      await writeCutFrames(
        source,
        pad,
        buffer.getChannelData(0),
        createTask({ clock }),
      );
      return buffer;
    },
  };
}
