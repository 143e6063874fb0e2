import type { Beat } from '../core/beat';
import { convertVolumeToGain } from '../core/gain';
import { findPeak } from '../core/math';
import type { Sound } from '../core/sound';
import {
  DRUM_VOICE_IDS,
  TRACK_KINDS,
  type TrackKind,
} from '../core/soundIds';
import { getBusLevels, getTrackGain, isSilencedBySolo } from './mixLevels';
import { createSoftClipper } from './softClipper';
import type { AudioNode, AudioParam, BaseAudioContext } from './webAudio';

const SMOOTHING_TIME_CONSTANT_SECONDS = 0.004;
/** 46 ms: longer than the interval at which meters are polled. */
const METER_FRAME_COUNT = 2048;

export type MeterChannel = TrackKind | 'master';

export interface MixSettings {
  beat: Beat;
  soloedTracks: readonly TrackKind[];
  metronomeVolume: number;
}

export interface MixerGraph {
  metronomeInput: AudioNode;
  getInput(sound: Sound): AudioNode;
  /** Writes the parameters that changed. Use `immediate` only while nothing sounds. */
  applyMix(settings: MixSettings, transition: 'smooth' | 'immediate'): void;
  /** The channel's recent peak after its fader; 1 is full scale. */
  readPeak(channel: MeterChannel): number;
}

function createRecord<Key extends string, Value>(
  keys: readonly Key[],
  createValue: (key: Key) => Value,
): Record<Key, Value> {
  const entries = keys.map(key => [key, createValue(key)]);
  return Object.fromEntries(entries) as Record<Key, Value>;
}

function createFader(context: BaseAudioContext, destination: AudioNode) {
  const fader = context.createGain();
  fader.connect(destination);
  // On the phone, a gain without a running input stops consuming parameter
  // events and drops all after the 64th. A silent source keeps it running.
  const silence = context.createConstantSource();
  silence.offset.value = 0;
  silence.connect(fader);
  silence.start();
  return fader;
}

function createChannel(context: BaseAudioContext, destination: AudioNode) {
  const analyser = context.createAnalyser();
  analyser.fftSize = METER_FRAME_COUNT;
  analyser.connect(destination);
  return { analyser, fader: createFader(context, analyser) };
}

function createDrumBus(context: BaseAudioContext, destination: AudioNode) {
  const panner = context.createStereoPanner();
  panner.connect(destination);
  return { panner, fader: createFader(context, panner) };
}

/** voice → (drum bus) → track → master → soft clipper; the metronome joins after master. */
export function createMixerGraph(context: BaseAudioContext): MixerGraph {
  const clipper = createSoftClipper(context, context.destination);
  const metronome = createFader(context, clipper);
  const master = createChannel(context, clipper);
  const tracks = createRecord(TRACK_KINDS, () =>
    createChannel(context, master.fader),
  );
  const drumBuses = createRecord(DRUM_VOICE_IDS, () =>
    createDrumBus(context, tracks.drums.fader),
  );
  const meterSamples = new Float32Array(METER_FRAME_COUNT);
  const writtenValues = new Map<AudioParam, number>();

  function listTargets(settings: MixSettings): [AudioParam, number][] {
    const { beat, soloedTracks } = settings;
    const targets: [AudioParam, number][] = [
      [metronome.gain, convertVolumeToGain(settings.metronomeVolume)],
      [master.fader.gain, convertVolumeToGain(beat.masterVolume)],
    ];
    for (const kind of TRACK_KINDS) {
      const gain = isSilencedBySolo(beat, kind, soloedTracks)
        ? 0
        : getTrackGain(beat, kind);
      targets.push([tracks[kind].fader.gain, gain]);
    }
    for (const voiceId of DRUM_VOICE_IDS) {
      const { gain, pan } = getBusLevels(beat, voiceId);
      const { fader, panner } = drumBuses[voiceId];
      targets.push([fader.gain, gain], [panner.pan, pan]);
    }
    return targets;
  }

  return {
    metronomeInput: metronome,
    getInput: sound =>
      sound.trackKind === 'drums'
        ? drumBuses[sound.voice].fader
        : tracks[sound.trackKind].fader,
    applyMix(settings, transition) {
      for (const [parameter, value] of listTargets(settings)) {
        if (writtenValues.get(parameter) === value) {
          continue;
        }
        writtenValues.set(parameter, value);
        if (transition === 'immediate') {
          parameter.value = value;
        } else {
          parameter.setTargetAtTime(
            value,
            context.currentTime,
            SMOOTHING_TIME_CONSTANT_SECONDS,
          );
        }
      }
    },
    readPeak(channel) {
      const { analyser } = channel === 'master' ? master : tracks[channel];
      analyser.getFloatTimeDomainData(meterSamples);
      return findPeak(meterSamples, 0, METER_FRAME_COUNT);
    },
  };
}
