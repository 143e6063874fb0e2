import type { Beat } from '../../core/beat';
import { getMasterEffects, getTrackEffect } from '../../core/edits/effects';
import { addSamples } from '../../core/math';
import type { Sound } from '../../core/sound';
import { TRACK_KINDS, type TrackKind } from '../../core/soundIds';
import type { Task } from '../../core/task';
import { getVinylGain } from '../mixLevels';
import { getSilenceTimeSeconds, startVoice, type VoiceSpec } from '../voice';
import {
  type AudioBuffer,
  type AudioBufferSourceNode,
  type AudioNode,
  type BaseAudioContext,
  SAMPLE_RATE,
} from '../webAudio';
import { getDip } from './duck';
import { ECHO_REPEAT_COUNT, getEchoFrameCount } from './echo';
import { createGraphBuilder, MONO, STEREO } from './graphBuilder';
import { createMixer, getChannelId } from './mixer';
import { getReverbTailSeconds } from './reverb';
import { TONE_TAIL_SECONDS } from './tone';
import {
  copyLoop,
  fadeOutVinyl,
  getVinylLoop,
  VINYL_FADE_SECONDS,
} from './vinyl';

/** Covers the ringing of the reverb's and the echo's filters. */
const SEND_FILTER_TAIL_SECONDS = 0.02;

/**
 * The beat's mix on an offline context, with only the nodes that the requested
 * inputs need. It is linear, so separately rendered voices sum to the whole.
 */
export interface OfflineMixer {
  /** On the phone, only `playVoices` lets the filters ring out. */
  getInput(sound: Sound): AudioNode;
  /** Call once. A channel stops after its last voice, and an effect once it has rung out. */
  playVoices(
    voices: readonly { note: Sound; spec: VoiceSpec }[],
    task?: Task,
  ): Promise<void>;
  /** Plays the vinyl bed's frames from `startFrame` at time 0. If `isEnding`, a fade follows them. */
  playVinyl(startFrame: number, frameCount: number, isEnding: boolean): void;
}

/** How long the effects of `kind`, or of any track, sound after the last voice has ended. */
export function getTailSeconds(beat: Beat, kind?: TrackKind): number {
  if (kind === undefined) {
    return Math.max(...TRACK_KINDS.map(each => getTailSeconds(beat, each)));
  }
  const sendSeconds = Math.max(
    getTrackEffect(beat, kind, 'reverb') > 0
      ? getReverbTailSeconds(getMasterEffects(beat).reverbSize)
      : 0,
    getTrackEffect(beat, kind, 'echo') > 0
      ? (ECHO_REPEAT_COUNT * getEchoFrameCount(beat)) / SAMPLE_RATE
      : 0,
  );
  return (
    (getTrackEffect(beat, kind, 'tone') === 0 ? 0 : TONE_TAIL_SECONDS) +
    (sendSeconds === 0 ? 0 : sendSeconds + SEND_FILTER_TAIL_SECONDS)
  );
}

/**
 * The sum of one dip for each kick, from frame 0 to the end of the last.
 * `kickTimesSeconds` lists the duck triggers on the context's clock, whether or
 * not it plays them. A negative time is a dip that is already under way.
 */
export async function createDuckEnvelope(
  context: BaseAudioContext,
  bpm: number,
  kickTimesSeconds: readonly number[],
  task?: Task,
): Promise<AudioBuffer> {
  const dip = getDip(bpm);
  const dipFrameCount = dip.length;
  const startFrames = kickTimesSeconds.map(time =>
    Math.round(time * SAMPLE_RATE),
  );
  const buffer = context.createBuffer(
    MONO,
    startFrames.reduce((end, start) => Math.max(end, start + dipFrameCount), 1),
    SAMPLE_RATE,
  );
  const envelope = buffer.getChannelData(0);
  let filledFrameCount = 0;
  for (const startFrame of startFrames) {
    const fromFrame = Math.max(0, startFrame);
    addSamples(
      envelope.subarray(fromFrame),
      dip.subarray(fromFrame - startFrame),
      filledFrameCount - fromFrame,
    );
    filledFrameCount = Math.max(filledFrameCount, startFrame + dipFrameCount);
    await task?.advance();
  }
  return buffer;
}

export function createOfflineMixer(
  context: BaseAudioContext,
  destination: AudioNode,
  beat: Beat,
  duckEnvelope: AudioBuffer,
): OfflineMixer {
  const builder = createGraphBuilder(context, false);
  const mixer = createMixer(builder, { beat, soloedTracks: [] }, destination);
  let envelopeSource: AudioBufferSourceNode | undefined;

  function getInput(sound: Sound): AudioNode {
    const input = mixer.getInput(sound);
    const duckInput = mixer.ducker.getInput();
    if (duckInput !== undefined && envelopeSource === undefined) {
      envelopeSource = context.createBufferSource();
      envelopeSource.buffer = duckEnvelope;
      envelopeSource.connect(duckInput);
      envelopeSource.start(0);
    }
    return input;
  }

  return {
    getInput,
    async playVoices(voices, task) {
      const endTimesSeconds = new Map<AudioNode, number>();
      for (const { note, spec } of voices) {
        startVoice(context, getInput(note), spec);
        const channel = mixer.getChannelInput(getChannelId(beat, note));
        endTimesSeconds.set(
          channel,
          Math.max(
            endTimesSeconds.get(channel) ?? 0,
            getSilenceTimeSeconds(spec),
          ),
        );
        await task?.advance();
      }
      endTimesSeconds.forEach((timeSeconds, channel) =>
        builder.keepRunningUntil(
          channel,
          timeSeconds + TONE_TAIL_SECONDS + SEND_FILTER_TAIL_SECONDS,
        ),
      );
    },
    playVinyl(startFrame, frameCount, isEnding) {
      const fadeFrameCount = isEnding ? VINYL_FADE_SECONDS * SAMPLE_RATE : 0;
      // A copy of the exact length: the engines round offsets and stop times differently.
      const channels = getVinylLoop().map(loop =>
        copyLoop(
          loop,
          startFrame,
          new Float32Array(frameCount + fadeFrameCount),
        ),
      );
      const gain = getVinylGain(beat);
      const amplifier = builder.createGain(STEREO, gain, mixer.master);
      const source = builder.createSource(channels, amplifier);
      source.start(0);
      if (isEnding) {
        fadeOutVinyl(source, amplifier, frameCount / SAMPLE_RATE);
      }
    },
  };
}
