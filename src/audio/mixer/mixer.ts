import type { Beat } from '../../core/beat';
import { getTrackEffect } from '../../core/edits/effects';
import { convertVolumeToGain } from '../../core/gain';
import type { Sound } from '../../core/sound';
import type { DrumVoiceId, InstrumentId, TrackKind } from '../../core/soundIds';
import { getBusLevels, getChannelLevels, isKick, type Mix } from '../mixLevels';
import type { AudioNode, GainNode } from '../webAudio';
import { createDucker, type Ducker } from './duck';
import {
  type GraphBuilder,
  MONO,
  STEREO,
  type Transition,
} from './graphBuilder';
import { createSends, type Sends } from './sends';
import { createTone } from './tone';

/** The kicks have a channel of their own: the drums' tone and fader, without the sends. */
type ChannelId = TrackKind | 'kicks';

/**
 * voice → bus (volume, pan) → channel (tone, duck, fader) → master, with the
 * reverb and the echo sent from each fader. Buses and channels are built when
 * they are first asked for, and effects while they are above zero.
 */
export interface Mixer {
  master: GainNode;
  ducker: Ducker;
  sends: Sends;
  /** Takes mono voices. */
  getInput(sound: Sound): AudioNode;
  getChannelInput(channelId: ChannelId): AudioNode;
  update(mix: Mix, transition: Transition): void;
}

interface MixerPart {
  input: AudioNode;
  /** Follows the current mix. */
  update(transition: Transition): void;
}

export function getChannelId(beat: Beat, sound: Sound): ChannelId {
  return isKick(beat, sound) ? 'kicks' : sound.trackKind;
}

/** `getTrackOutput` can put nodes between a track and `master`. */
export function createMixer(
  builder: GraphBuilder,
  initialMix: Mix,
  destination: AudioNode,
  getTrackOutput = (_kind: TrackKind, master: GainNode): AudioNode => master,
): Mixer {
  let mix = initialMix;
  const getMasterGain = () => convertVolumeToGain(mix.beat.masterVolume);
  const master = builder.createGain(STEREO, getMasterGain(), destination);
  const sends = createSends(builder, master);
  const ducker = createDucker(builder);
  const parts = new Map<string, MixerPart>();

  function getPartInput(key: string, createPart: () => MixerPart): AudioNode {
    let part = parts.get(key);
    if (part === undefined) {
      part = createPart();
      part.update('immediate');
      parts.set(key, part);
    }
    return part.input;
  }

  function createChannel(channelId: ChannelId): MixerPart {
    const kind = channelId === 'kicks' ? 'drums' : channelId;
    const fader = builder.createGain(STEREO, 0, getTrackOutput(kind, master));
    const canFilter =
      builder.isLive || getTrackEffect(mix.beat, kind, 'tone') !== 0;
    const input = canFilter ? builder.createGain(STEREO, 1, fader) : fader;
    if (builder.isLive) {
      builder.keepRunning(input);
    }
    const setTone = createTone(builder, input, fader);
    const setDuckDepth = ducker.addFader(fader);
    return {
      input,
      update(transition) {
        const levels = getChannelLevels(mix, kind);
        setTone(getTrackEffect(mix.beat, kind, 'tone'), transition);
        setDuckDepth(levels.gain * levels.duckDepth, transition);
        builder.setParameter(fader.gain, levels.gain, transition);
        if (channelId !== 'kicks') {
          sends.setLevels(fader, mix.beat, levels, transition);
        }
      },
    };
  }

  function getChannelInput(channelId: ChannelId): AudioNode {
    return getPartInput(channelId, () => createChannel(channelId));
  }

  function createBus(
    busId: DrumVoiceId | InstrumentId,
    output: AudioNode,
  ): MixerPart {
    const { gain, pan } = getBusLevels(mix.beat, busId);
    if (!builder.isLive && pan === 0) {
      // What a panner does at the center.
      const input = builder.createGain(MONO, gain * Math.SQRT1_2, output);
      return { input, update() {} };
    }
    const panner = builder.context.createStereoPanner();
    panner.connect(output);
    // With one channel, the silence cannot select the panner's louder stereo law.
    const input = builder.createGain(MONO, gain, panner);
    if (builder.isLive) {
      builder.keepRunning(input);
    }
    return {
      input,
      update(transition) {
        const levels = getBusLevels(mix.beat, busId);
        builder.setParameter(input.gain, levels.gain, transition);
        builder.setParameter(panner.pan, levels.pan, transition);
      },
    };
  }

  return {
    master,
    ducker,
    sends,
    getChannelInput,
    getInput(sound) {
      const channelId = getChannelId(mix.beat, sound);
      const busId = sound.trackKind === 'drums' ? sound.voice : sound.trackKind;
      return getPartInput(`${channelId}/${busId}`, () =>
        createBus(busId, getChannelInput(channelId)),
      );
    },
    update(nextMix, transition) {
      mix = nextMix;
      builder.setParameter(master.gain, getMasterGain(), transition);
      parts.forEach(part => part.update(transition));
    },
  };
}
