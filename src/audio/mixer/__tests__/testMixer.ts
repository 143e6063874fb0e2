import type { AudioImplementation } from '../../../../dev/audio/audioImplementation';
import { observeCalls, observeNodes } from '../../../../dev/audio/observeCalls';
import { createTestAudio } from '../../../../dev/audio/testAudio';
import { testImplementation } from '../../../../dev/audio/testImplementation';
import { createFakeClock } from '../../../../dev/clock.fake';
import { createTestBeat } from '../../../../dev/testing/testBeats';
import type { Beat, Track } from '../../../core/beat';
import { combineHash, convertHashToFraction } from '../../../core/random';
import type { Sound } from '../../../core/sound';
import { TRACK_KINDS, type TrackKind } from '../../../core/soundIds';
import { updateTrack } from '../../../core/edits/trackEdits';
import { isDuckTrigger } from '../../mixLevels';
import { alignToFrame } from '../../voice';
import {
  type AudioBufferSourceNode,
  type AudioNode,
  type BaseAudioContext,
  SAMPLE_RATE,
} from '../../webAudio';
import { createLiveMixer, type MixSettings } from '../liveMixer';
import { createDuckEnvelope, createOfflineMixer } from '../offlineMixer';

export const KICK: Sound = { trackKind: 'drums', voice: 'kick' };
export const SNARE: Sound = { trackKind: 'drums', voice: 'snare' };
export const SYNTH: Sound = { trackKind: 'synth', midiNote: 60 };

export const CLICK = Float32Array.of(0.5, 0, 0, 0);
export const SILENCE = new Float32Array(4);

/** A test signal in place of a voice. */
export interface TestHit {
  sound: Sound;
  samples: Float32Array;
  timeSeconds?: number;
}

export function createSine(frequencyHz: number, seconds: number): Float32Array {
  return Float32Array.from(
    { length: seconds * SAMPLE_RATE },
    (_, frame) =>
      0.25 * Math.sin((2 * Math.PI * frequencyHz * frame) / SAMPLE_RATE),
  );
}

export function createConstant(seconds: number): Float32Array {
  return new Float32Array(seconds * SAMPLE_RATE).fill(0.25);
}

/** A beat at 120 BPM with every track at full volume. */
export function createMix(
  tracks: Partial<Record<TrackKind, Partial<Track>>> = {},
  fields: Partial<Beat> = {},
): Beat {
  return TRACK_KINDS.reduce(
    (beat, kind) =>
      updateTrack(beat, kind, track => ({
        ...track,
        volume: 100,
        ...tracks[kind],
      })),
    createTestBeat([], fields),
  );
}

export const FULL_MIX = createMix(
  {
    drums: { tone: 20, reverb: 30, echo: 20 },
    bass: { tone: -30, duck: 80 },
    synth: { pan: 40, tone: -50, reverb: 60, echo: 45, duck: 30 },
  },
  { reverbSize: 'hall', masterVolume: 70 },
);

/** Broadband, so that every filter acts on it. */
const NOISE = Float32Array.from(
  { length: 4410 },
  (_, frame) => 0.2 * (convertHashToFraction(combineHash(1, frame)) - 0.5),
);

/** Quiet enough together for the soft clipper to leave them alone. */
export const FULL_MIX_HITS: TestHit[] = [
  { sound: KICK, samples: createSine(60, 0.1), timeSeconds: 0.1 },
  { sound: KICK, samples: createSine(60, 0.1), timeSeconds: 0.6 },
  { sound: SNARE, samples: NOISE, timeSeconds: 0.35 },
  {
    sound: { trackKind: 'bass', midiNote: 45 },
    samples: createSine(110, 0.6),
    timeSeconds: 0.1,
  },
  { sound: SYNTH, samples: NOISE, timeSeconds: 0.65 },
];

function createBuffer(context: BaseAudioContext, samples: Float32Array) {
  const buffer = context.createBuffer(1, samples.length, SAMPLE_RATE);
  buffer.getChannelData(0).set(samples);
  return buffer;
}

function startHit(
  context: BaseAudioContext,
  input: AudioNode,
  samples: Float32Array,
  timeSeconds: number,
): void {
  const source = context.createBufferSource();
  source.buffer = createBuffer(context, samples);
  source.connect(input);
  source.start(alignToFrame(timeSeconds));
}

interface OfflineOptions {
  /** By default, the times of the kicks among the hits. */
  kickTimesSeconds?: number[];
  vinyl?: [startFrame: number, frameCount: number, isEnding: boolean];
  implementation?: AudioImplementation;
}

export async function renderOffline(
  beat: Beat,
  hits: TestHit[],
  seconds: number,
  {
    kickTimesSeconds = hits
      .filter(({ sound }) => isDuckTrigger(beat, sound))
      .map(({ timeSeconds = 0 }) => timeSeconds),
    vinyl,
    implementation = testImplementation,
  }: OfflineOptions = {},
) {
  const context = implementation.createOfflineContext(
    Math.round(seconds * SAMPLE_RATE),
  );
  const mixer = createOfflineMixer(
    context,
    context.destination,
    beat,
    await createDuckEnvelope(context, beat.bpm, kickTimesSeconds),
  );
  await mixer.playVoices(
    hits.map(({ sound, samples, timeSeconds = 0 }) => ({
      note: sound,
      spec: {
        buffer: createBuffer(context, samples),
        gain: 1,
        detuneCents: 0,
        timeSeconds,
        endTimeSeconds: Infinity,
        releaseSeconds: 0,
      },
    })),
  );
  if (vinyl !== undefined) {
    mixer.playVinyl(...vinyl);
  }
  const buffer = await context.startRendering();
  return {
    left: buffer.getChannelData(0).slice(),
    right: buffer.getChannelData(1).slice(),
  };
}

/** Returns a function that counts the nodes fed by a source that has not been stopped. */
function trackConnections(context: BaseAudioContext): () => number {
  const destinations = new Map<unknown, Set<unknown>>();
  const sources = new Set<unknown>();
  observeNodes(context, (node, factoryName) => {
    const connected = new Set();
    destinations.set(node, connected);
    observeCalls(node, 'connect', destination => connected.add(destination));
    observeCalls(node, 'disconnect', destination =>
      connected.delete(destination),
    );
    if (factoryName === 'createBufferSource') {
      sources.add(node);
      observeCalls(node as AudioBufferSourceNode, 'stop', () =>
        sources.delete(node),
      );
    }
  });
  return () => {
    const running = new Set(sources);
    // A set's iteration also visits the entries that are added during it.
    for (const node of running) {
      destinations.get(node)?.forEach(destination => running.add(destination));
    }
    return running.size;
  };
}

/** The live mixer on a running context. Times are on the audio clock, which starts at 0. */
export async function openLiveMixer(
  beat: Beat,
  implementation = testImplementation,
) {
  const clock = createFakeClock();
  const output = createTestAudio(clock, implementation);
  const context = output.backend.createContext();
  await context.resume();
  while (context.state !== 'running') {
    clock.advance(1);
  }
  const countRunningNodes = trackConnections(context);
  const mixer = createLiveMixer(context);
  let settings: MixSettings = { beat, soloedTracks: [], metronomeVolume: 0 };
  mixer.applyMix(settings, 'immediate');

  return {
    mixer,
    countRunningNodes,
    render: output.render,
    play({ sound, samples, timeSeconds = context.currentTime }: TestHit) {
      startHit(context, mixer.getInput(sound), samples, timeSeconds);
      return { cancelDip: mixer.duck(sound, timeSeconds) };
    },
    changeMix(changes: Partial<MixSettings>) {
      settings = { ...settings, ...changes };
      mixer.applyMix(settings, 'smooth');
    },
    advanceTo(timeSeconds: number) {
      clock.advance(Math.round((timeSeconds - context.currentTime) * 1000));
    },
  };
}

export async function renderLive(
  beat: Beat,
  hits: TestHit[],
  seconds: number,
  implementation = testImplementation,
) {
  const live = await openLiveMixer(beat, implementation);
  hits.forEach(live.play);
  live.advanceTo(seconds);
  return live.render();
}
