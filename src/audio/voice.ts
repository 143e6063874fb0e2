import isEqual from 'fast-deep-equal';

import type { SustainLoop } from '../sounds/catalog';
import {
  type AudioBuffer,
  type AudioBufferSourceNode,
  type AudioNode,
  type AudioParam,
  type BaseAudioContext,
  SAMPLE_RATE,
} from './webAudio';

/** The length of a choke, a voice steal or Stop, to −60 dB. */
export const CUT_SECONDS = 0.02;

/**
 * The audio thread may already be rendering this far past `currentTime`, so a
 * voice that starts sooner can no longer be cancelled without a click.
 */
export const RENDER_MARGIN_SECONDS = 0.012;

/** e^−7 is −61 dB. */
const TIME_CONSTANTS_PER_FADE = 7;

/** Keeps a fade later than the event that sets the voice's gain. */
const MIN_SUSTAIN_SECONDS = 0.001;

/** Four time constants, 98 % of the interval, take 80 ms. */
const GLIDE_TIME_CONSTANT_SECONDS = 0.02;

export interface VoiceGlide {
  timeSeconds: number;
  detuneCents: number;
}

export interface VoiceSpec {
  buffer: AudioBuffer;
  gain: number;
  detuneCents: number;
  timeSeconds: number;
  /** When the release starts. Infinity lets the sample ring out, or loop until it is ended. */
  endTimeSeconds: number;
  releaseSeconds: number;
  loop?: SustainLoop;
  /** In time order. Only for a looped sample, whose length a glide leaves unchanged. */
  glides?: readonly VoiceGlide[];
}

export interface Voice {
  readonly spec: VoiceSpec;
  /** When the voice starts to fade, or its sample ends. */
  readonly sustainEndTimeSeconds: number;
  /** Moves the release, unless it has begun or a cut comes first. */
  setEndTime(endTimeSeconds: number): void;
  /** Replaces the glides. A sounding voice bends to the last one that is due. */
  setGlides(glides: readonly VoiceGlide[]): void;
  /** Fades out quickly at `timeSeconds`; cancels a voice that starts later. */
  cut(timeSeconds: number): void;
  /** Stops without a fade: for a voice that has not started, or a suspended context. */
  cancel(): void;
}

function getSampleEndTimeSeconds(spec: VoiceSpec): number {
  if (spec.loop !== undefined) {
    return Infinity;
  }
  const playbackRate = 2 ** (spec.detuneCents / 1200);
  return spec.timeSeconds + spec.buffer.duration / playbackRate;
}

/** When a voice started from `spec` falls silent. */
export function getSilenceTimeSeconds(spec: VoiceSpec): number {
  return Math.min(
    getSampleEndTimeSeconds(spec),
    spec.endTimeSeconds + MIN_SUSTAIN_SECONDS + spec.releaseSeconds,
  );
}

/** The phone truncates a start time to a frame, so aim at the middle of the nearest one. */
export function alignToFrame(timeSeconds: number): number {
  return (Math.round(timeSeconds * SAMPLE_RATE) + 0.5) / SAMPLE_RATE;
}

function createSource(
  context: BaseAudioContext,
  { buffer, detuneCents, loop }: VoiceSpec,
): AudioBufferSourceNode {
  const source = context.createBufferSource();
  source.buffer = buffer;
  if (detuneCents !== 0) {
    source.detune.value = detuneCents;
  }
  if (loop !== undefined) {
    source.loop = true;
    source.loopStart = loop.startSeconds;
    // Clamped to the last frame; the exact duration can round down by one.
    source.loopEnd = buffer.duration + 1 / SAMPLE_RATE;
  }
  return source;
}

function scheduleGlides(
  detune: AudioParam,
  glides: readonly VoiceGlide[],
): void {
  for (const { detuneCents, timeSeconds } of glides) {
    detune.setTargetAtTime(
      detuneCents,
      timeSeconds,
      GLIDE_TIME_CONSTANT_SECONDS,
    );
  }
}

/**
 * Starts one sample on a live or offline context. `runCancellation` decides when
 * a cancelled voice's source is stopped; by default, at once.
 */
export function startVoice(
  context: BaseAudioContext,
  destination: AudioNode,
  spec: VoiceSpec,
  runCancellation = (stopSource: () => void) => stopSource(),
): Voice {
  const source = createSource(context, spec);
  const amplifier = context.createGain();
  const { gain } = amplifier;
  gain.value = spec.gain;
  const decaySeconds = spec.loop?.decaySeconds ?? Infinity;
  if (decaySeconds !== Infinity) {
    gain.setTargetAtTime(
      0,
      spec.timeSeconds,
      decaySeconds / TIME_CONSTANTS_PER_FADE,
    );
  }
  let glides = spec.glides ?? [];
  if (glides.length > 0) {
    scheduleGlides(source.detune, glides);
  }
  source.connect(amplifier);
  amplifier.connect(destination);
  source.start(alignToFrame(spec.timeSeconds));

  const sampleEndTimeSeconds = getSampleEndTimeSeconds(spec);
  let fadeTimeSeconds = Infinity;
  let stopTimeSeconds = Infinity;
  let cutTimeSeconds = Infinity;

  /** Replaces the pending fade, if any. `timeSeconds` may lie past the sample's end. */
  function scheduleFade(timeSeconds: number, fadeSeconds: number): void {
    const nowSeconds = context.currentTime;
    if (fadeTimeSeconds !== Infinity && fadeTimeSeconds > nowSeconds) {
      gain.cancelScheduledValues(fadeTimeSeconds);
    }
    fadeTimeSeconds = Math.min(
      Math.max(timeSeconds, nowSeconds, spec.timeSeconds + MIN_SUSTAIN_SECONDS),
      sampleEndTimeSeconds,
    );
    stopTimeSeconds = fadeTimeSeconds + fadeSeconds;
    gain.setTargetAtTime(
      0,
      fadeTimeSeconds,
      fadeSeconds / TIME_CONSTANTS_PER_FADE,
    );
    source.stop(stopTimeSeconds);
    voice.sustainEndTimeSeconds = fadeTimeSeconds;
  }

  const voice = {
    spec,
    sustainEndTimeSeconds: sampleEndTimeSeconds,
    setEndTime(endTimeSeconds: number) {
      const isUnchanged =
        Math.min(endTimeSeconds, sampleEndTimeSeconds) ===
        voice.sustainEndTimeSeconds;
      const hasEnded = voice.sustainEndTimeSeconds <= context.currentTime;
      const followsCut =
        cutTimeSeconds !== Infinity && endTimeSeconds >= cutTimeSeconds;
      if (!isUnchanged && !hasEnded && !followsCut) {
        scheduleFade(endTimeSeconds, spec.releaseSeconds);
      }
    },
    setGlides(nextGlides: readonly VoiceGlide[]) {
      if (isEqual(nextGlides, glides)) {
        return;
      }
      glides = nextGlides;
      const timeSeconds = Math.max(
        context.currentTime,
        spec.timeSeconds + MIN_SUSTAIN_SECONDS,
      );
      const { detuneCents } =
        glides.filter(glide => glide.timeSeconds <= timeSeconds).at(-1) ?? spec;
      source.detune.cancelScheduledValues(timeSeconds);
      scheduleGlides(source.detune, [
        { timeSeconds, detuneCents },
        ...glides.filter(glide => glide.timeSeconds > timeSeconds),
      ]);
    },
    cut(timeSeconds: number) {
      const canCancel =
        spec.timeSeconds >= timeSeconds &&
        spec.timeSeconds > context.currentTime + RENDER_MARGIN_SECONDS;
      if (canCancel) {
        voice.cancel();
      } else if (
        timeSeconds <
          Math.min(sampleEndTimeSeconds, stopTimeSeconds - CUT_SECONDS) &&
        // An earlier release that is still pending must keep its time.
        (timeSeconds <= fadeTimeSeconds ||
          fadeTimeSeconds <= context.currentTime)
      ) {
        cutTimeSeconds = timeSeconds;
        scheduleFade(timeSeconds, CUT_SECONDS);
      }
    },
    cancel() {
      runCancellation(() => source.stop(0));
      stopTimeSeconds = 0;
      voice.sustainEndTimeSeconds = 0;
    },
  };

  if (spec.endTimeSeconds < sampleEndTimeSeconds) {
    scheduleFade(spec.endTimeSeconds, spec.releaseSeconds);
  }
  return voice;
}
