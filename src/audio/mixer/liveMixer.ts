import { createBeat } from '../../core/beat';
import { convertVolumeToGain } from '../../core/gain';
import { findPeak } from '../../core/math';
import type { Sound } from '../../core/sound';
import { TRACK_KINDS, type TrackKind } from '../../core/soundIds';
import { getVinylGain, isDuckTrigger, type Mix } from '../mixLevels';
import { createSoftClipper } from '../softClipper';
import type { AnalyserNode, AudioNode, BaseAudioContext } from '../webAudio';
import { createGate, type Gate } from './gate';
import {
  createGraphBuilder,
  MONO,
  STEREO,
  type Transition,
} from './graphBuilder';
import { createLiveDips } from './liveDips';
import { createLiveVinyl } from './liveVinyl';
import { createMixer } from './mixer';

/** 46 ms: longer than the interval at which meters are polled. */
const METER_FRAME_COUNT = 2048;

export type MeterChannel = TrackKind | 'master';

export interface MixSettings extends Mix {
  metronomeVolume: number;
  /** When the running playback reaches its first tick. The vinyl starts there, as in an export. */
  startTimeSeconds?: number;
}

/** The mixer on the live context: master → soft clipper, with meters and the metronome. */
export interface LiveMixer {
  metronomeInput: AudioNode;
  getInput(sound: Sound): AudioNode;
  /** A second input to the track of `sound`, for notes that a held key silences. */
  getGate(sound: Sound): Gate;
  /** If `sound` is an audible kick, dips the ducked tracks. The result cancels that. */
  duck(sound: Sound, timeSeconds: number): (() => void) | undefined;
  /** Writes the parameters that changed, and builds the effects that left zero. */
  applyMix(settings: MixSettings, transition: Transition): void;
  /** Removes the effects that are at zero. Call once the last `applyMix` has settled. */
  removeUnusedNodes(): void;
  /**
   * Fades out the tails of the reverb, the echo and the vinyl, which a suspended
   * context would keep. The sends stay off until the next `applyMix`.
   */
  cutTails(): void;
  /** The mixer's calls since the last audio callback, as a number of voice starts. */
  getStartCost(): number;
  /** The channel's recent peak after its fader; 1 is full scale. */
  readPeak(channel: MeterChannel): number;
}

export function createLiveMixer(context: BaseAudioContext): LiveMixer {
  let settings: MixSettings = {
    beat: createBeat({ id: '', name: '', createdAt: '' }),
    soloedTracks: [],
    metronomeVolume: 0,
  };
  const builder = createGraphBuilder(context, true);
  const meters = new Map<
    MeterChannel,
    { input: AudioNode; analyser: AnalyserNode }
  >();
  const gates: Partial<Record<TrackKind, Gate>> = {};
  const meterSamples = new Float32Array(METER_FRAME_COUNT);

  function getMeterInput(channel: MeterChannel, output: AudioNode): AudioNode {
    let meter = meters.get(channel);
    if (meter === undefined) {
      const analyser = context.createAnalyser();
      analyser.fftSize = METER_FRAME_COUNT;
      analyser.connect(output);
      meter = { analyser, input: builder.createGain(STEREO, 1, analyser) };
      meters.set(channel, meter);
    }
    return meter.input;
  }

  const clipper = createSoftClipper(context, context.destination);
  const metronome = builder.createGain(MONO, 0, clipper);
  builder.keepRunning(metronome);
  const masterMeter = getMeterInput('master', clipper);
  const mixer = createMixer(builder, settings, masterMeter, getMeterInput);
  const dips = createLiveDips(builder, mixer.ducker, () => settings.beat);
  const vinyl = createLiveVinyl(builder, mixer.sends.getReturns);
  // So that `applyMix` builds the effects, and no touch waits for that.
  TRACK_KINDS.forEach(kind => mixer.getChannelInput(kind));

  return {
    metronomeInput: metronome,
    getInput: mixer.getInput,
    getGate: sound =>
      (gates[sound.trackKind] ??= createGate(builder, mixer.getInput(sound))),
    duck: (sound, timeSeconds) =>
      isDuckTrigger(settings.beat, sound)
        ? dips.addKick(timeSeconds)
        : undefined,
    applyMix(nextSettings, transition) {
      settings = nextSettings;
      const metronomeGain = convertVolumeToGain(settings.metronomeVolume);
      builder.setParameter(metronome.gain, metronomeGain, transition);
      mixer.update(settings, transition);
      vinyl.update(getVinylGain(settings.beat), settings.startTimeSeconds);
      dips.startMissingDips();
    },
    removeUnusedNodes() {
      builder.removeUnusedNodes();
      mixer.sends.removeUnusedNodes();
      vinyl.removeUnusedNodes();
    },
    getStartCost: builder.getStartCost,
    cutTails: mixer.sends.cutTails,
    readPeak(channel) {
      meters.get(channel)!.analyser.getFloatTimeDomainData(meterSamples);
      return findPeak(meterSamples, 0, METER_FRAME_COUNT);
    },
  };
}
