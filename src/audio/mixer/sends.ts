import type { Beat, ReverbSize } from '../../core/beat';
import { getMasterEffects } from '../../core/edits/effects';
import type { AudioNode, GainNode } from '../webAudio';
import { createEcho, type Echo, getEchoFrameCount } from './echo';
import { type GraphBuilder, STEREO, type Transition } from './graphBuilder';
import { createReverb } from './reverb';

/** One running effect, and the send from each channel that feeds it. */
interface EffectBus {
  effect: Pick<Echo, 'input'> & Partial<Echo>;
  sends: Map<GainNode, { gain: GainNode; isUsed: boolean }>;
}

type EffectId = ReverbSize | 'echo';

/** The reverb and the echo. Each exists only while a channel sends to it. */
export interface Sends {
  /** The way into the master that `cutTails` fades out and replaces. */
  getReturns(): AudioNode;
  /** `fader` is the channel's output. The levels are gains. */
  setLevels(
    fader: GainNode,
    beat: Beat,
    levels: { reverb: number; echo: number },
    transition: Transition,
  ): void;
  /** An effect that loses its last send rings out, and then costs nothing. */
  removeUnusedNodes(): void;
  /** Fades out what the effects hold. `setLevels` then builds empty ones. */
  cutTails(): void;
}

export function createSends(
  builder: GraphBuilder,
  destination: GainNode,
): Sends {
  const buses = new Map<EffectId, EffectBus>();
  let returns: GainNode | undefined;

  function getReturns(): GainNode {
    returns ??= builder.isLive
      ? builder.createGain(STEREO, 1, destination)
      : destination;
    return returns;
  }

  function createBus(effectId: EffectId, beat: Beat): EffectBus {
    const effect: { input: AudioNode } =
      effectId === 'echo'
        ? createEcho(builder, getEchoFrameCount(beat), getReturns())
        : { input: createReverb(builder, effectId, getReturns()) };
    const bus = { effect, sends: new Map() };
    buses.set(effectId, bus);
    return bus;
  }

  function removeSends(shouldRemoveUsed: boolean): void {
    for (const [effectId, { sends }] of buses) {
      for (const [fader, { gain, isUsed }] of sends) {
        if (shouldRemoveUsed || !isUsed) {
          fader.disconnect(gain);
          sends.delete(fader);
        }
      }
      // On the phone, a delay that has begun to ring out cannot be restarted.
      if (sends.size === 0) {
        buses.delete(effectId);
      }
    }
  }

  return {
    getReturns,
    setLevels(fader, beat, { reverb, echo }, transition) {
      const { reverbSize } = getMasterEffects(beat);
      const levels = { room: 0, hall: 0, [reverbSize]: reverb, echo };
      for (const effectId of ['room', 'hall', 'echo'] as const) {
        const level = levels[effectId];
        let send = buses.get(effectId)?.sends.get(fader);
        if (send === undefined && level > 0) {
          const bus = buses.get(effectId) ?? createBus(effectId, beat);
          const gain = builder.createGain(STEREO, 0, bus.effect.input);
          fader.connect(gain);
          send = { gain, isUsed: true };
          bus.sends.set(fader, send);
        }
        if (send !== undefined) {
          send.isUsed = level > 0;
          builder.setParameter(send.gain.gain, level, transition);
        }
      }
      buses.get('echo')?.effect.setDelay?.(getEchoFrameCount(beat));
    },
    removeUnusedNodes: () => removeSends(false),
    cutTails() {
      if (returns !== undefined) {
        builder.setParameter(returns.gain, 0, 'smooth');
        returns = undefined;
      }
      removeSends(true);
    },
  };
}
