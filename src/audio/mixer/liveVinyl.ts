import { alignToFrame } from '../voice';
import { type AudioNode, SAMPLE_RATE } from '../webAudio';
import { type GraphBuilder, STEREO } from './graphBuilder';
import { fadeOutVinyl, getVinylLoop, VINYL_FRAME_COUNT } from './vinyl';

/** The vinyl bed of live playback. It has a source only while it is heard. */
export interface LiveVinyl {
  /** `startTimeSeconds` is undefined while the beat is stopped. */
  update(gain: number, startTimeSeconds: number | undefined): void;
  removeUnusedNodes(): void;
}

export function createLiveVinyl(
  builder: GraphBuilder,
  getDestination: () => AudioNode,
): LiveVinyl {
  const { context } = builder;
  let startTimeSeconds: number | undefined;
  let gain = 0;
  let nodes: ReturnType<typeof createNodes> | undefined;

  function createNodes(firstTickTimeSeconds: number) {
    const amplifier = builder.createGain(STEREO, 0, getDestination());
    const source = builder.createSource(getVinylLoop(), amplifier);
    source.loop = true;
    const timeSeconds = Math.max(firstTickTimeSeconds, context.currentTime);
    source.start(
      alignToFrame(timeSeconds),
      (timeSeconds - firstTickTimeSeconds) % (VINYL_FRAME_COUNT / SAMPLE_RATE),
    );
    return { source, amplifier };
  }

  function removeNodes(): void {
    if (nodes !== undefined) {
      fadeOutVinyl(nodes.source, nodes.amplifier, context.currentTime);
      nodes = undefined;
    }
  }

  return {
    update(nextGain, nextStartTimeSeconds) {
      if (nextStartTimeSeconds !== startTimeSeconds) {
        removeNodes();
      }
      gain = nextGain;
      startTimeSeconds = nextStartTimeSeconds;
      if (startTimeSeconds !== undefined && gain > 0) {
        nodes ??= createNodes(startTimeSeconds);
      }
      if (nodes !== undefined) {
        builder.setParameter(nodes.amplifier.gain, gain, 'smooth');
      }
    },
    removeUnusedNodes() {
      if (gain === 0) {
        removeNodes();
      }
    },
  };
}
