import type { Beat } from '../../core/beat';
import { alignToFrame } from '../voice';
import type { AudioBufferSourceNode } from '../webAudio';
import { type Ducker, getDip } from './duck';
import type { GraphBuilder } from './graphBuilder';

interface Kick {
  timeSeconds: number;
  /** Undefined while no channel ducks. */
  dip?: AudioBufferSourceNode;
}

/** Plays one dip into the ducker for each kick of live playback. */
export interface LiveDips {
  /** Returns a function that cancels the dip, if it has not begun. */
  addKick(timeSeconds: number): () => void;
  /** Gives the waiting kicks their dips once a channel ducks. */
  startMissingDips(): void;
}

export function createLiveDips(
  builder: GraphBuilder,
  ducker: Ducker,
  getBeat: () => Beat,
): LiveDips {
  const waitingKicks = new Set<Kick>();

  function startDip(kick: Kick): void {
    const input = ducker.getInput();
    if (input !== undefined && kick.dip === undefined) {
      kick.dip = builder.createSource([getDip(getBeat().bpm)], input);
      kick.dip.start(alignToFrame(kick.timeSeconds));
    }
  }

  function deletePastKicks(): void {
    const nowSeconds = builder.context.currentTime;
    for (const kick of waitingKicks) {
      if (kick.timeSeconds < nowSeconds) {
        waitingKicks.delete(kick);
      }
    }
  }

  return {
    addKick(timeSeconds) {
      const kick: Kick = { timeSeconds };
      deletePastKicks();
      waitingKicks.add(kick);
      startDip(kick);
      return () => {
        deletePastKicks();
        if (waitingKicks.delete(kick)) {
          kick.dip?.stop(0);
        }
      };
    },
    startMissingDips() {
      deletePastKicks();
      waitingKicks.forEach(startDip);
    },
  };
}
