import { createStore } from 'zustand/vanilla';

import { type Beat, findTrack, type SectionId } from '../core/beat';
import type { CancelTimer, Clock } from '../core/services/clock';
import type { ReportError } from '../core/services/errorReporter';
import { getOutputLatencyMs } from '../core/outputLatency';
import type { ReadonlyStore } from '../core/readonlyStore';
import { hasSong } from '../core/song';
import type { InstrumentId, TrackKind } from '../core/soundIds';
import type { Settings } from '../settings/settings';
import { createAudioOutput, type OutputState } from './audioOutput';
import type {
  AudioBackend,
  AudioSession,
  Haptics,
  KeepAwake,
} from './audioPlatform';
import {
  CLOSED_EDITOR_STATE,
  type EngineState,
  getSoundSelection,
  isEngineInUse,
} from './engineState';
import { createLiveNotes, type LiveNotes } from './liveNotes';
import type { MeterChannel } from './mixer/liveMixer';
import { createMixWriter } from './mixWriter';
import { createNoteRepeat, type NoteRepeat } from './noteRepeat';
import type { OrderOptions } from './orderTracker';
import type { PlaybackOptions } from './playback';
import { createSampleCache, type SampleReader } from './sampleCache';
import { createSoundLoader, type SoundState } from './soundLoader';
import { createTransport, type Transport } from './transport';

/** Outside the editor, the context is suspended this long after the last sound. */
const IDLE_SUSPEND_DELAY_MS = 2000;

export interface AudioEngine extends LiveNotes {
  store: ReadonlyStore<EngineState>;
  outputStore: ReadonlyStore<OutputState>;
  soundStore: ReadonlyStore<SoundState>;
  transport: Pick<Transport, 'store' | 'subscribeToTicks' | 'getPlayback'>;
  /** Decodes the beat's sounds and starts the context, so that the first touch is heard at once. */
  openEditor(): void;
  /** Stops playback and frees the samples. */
  closeEditor(): void;
  /** Tries again after the context or the samples failed. */
  retry(): void;
  /** Looks again for the user's samples that were missing. */
  reloadSounds(): void;
  /** Loops the selected section. If the song is playing, leaves it at the next bar line. */
  play(countInBars?: number): void;
  /** Like `play`, but does not wait for instruments to decode, so that no pad hit goes unrecorded. */
  playForRecording(countInBars: number): void;
  /** If something is playing, changes to the part at the next bar line. */
  playSong(partIndex?: number): void;
  setSongLooping(isSongLooping: boolean): void;
  stop(): void;
  /** Stops and suspends. Nothing resumes by itself; the next touch does. */
  interrupt(): void;
  /** Stops playback and loops the first section of `beat` instead, without the metronome or solo. */
  startPreview(beat: Beat, loopCount?: number): void;
  /** Like `startPreview`, but plays the beat's song once if it has one. */
  startSongPreview(beat: Beat): void;
  /** Leaves the editor's own playback running. */
  stopPreview(): void;
  /** Hands a running preview over to the editor's selected section, without a gap. */
  continuePreviewInEditor(): void;
  setMetronomeOn(isMetronomeOn: boolean): void;
  setGuideClickOn(isGuideClickOn: boolean): void;
  setRepeatingPads: NoteRepeat['setPads'];
  setKeyboardInstrument(instrumentId: InstrumentId): void;
  toggleSolo(kind: TrackKind): void;
  /** The channel's recent peak after its fader; 1 is full scale. */
  readPeak(channel: MeterChannel): number;
  /** The calibrated or estimated output latency of the current route. */
  getLatencyMs(): number;
  /** Reads the output route again. Android reports no route changes. */
  refreshRoute(): void;
}

interface EngineDependencies {
  audio: AudioBackend & SampleReader;
  audioSession: AudioSession;
  haptics: Haptics;
  keepAwake: KeepAwake;
  clock: Clock;
  reportError: ReportError;
  createSeed(): number;
  beatStore: ReadonlyStore<{ beat: Beat; sectionId: SectionId }>;
  settingsStore: ReadonlyStore<Settings>;
}

export function createAudioEngine(
  dependencies: EngineDependencies,
): AudioEngine {
  const { audio, audioSession, clock, beatStore, settingsStore } = dependencies;
  const store = createStore<EngineState>(() => ({
    ...CLOSED_EDITOR_STATE,
    isMetronomeOn: false,
    previewBeat: undefined,
  }));
  const output = createAudioOutput(dependencies);
  const sounds = createSoundLoader(createSampleCache(audio));
  const { writeMix, requestMixWrite } = createMixWriter(output, clock, () => {
    const { soloedTracks, previewBeat } = store.getState();
    return {
      beat: getBeat(),
      soloedTracks: previewBeat ? [] : soloedTracks,
      metronomeVolume: settingsStore.getState().metronomeVolume,
      startTimeSeconds: transport.getPlayback()?.startTimeSeconds,
    };
  });
  const transport: Transport = createTransport({
    output,
    sounds,
    clock,
    createSeed: dependencies.createSeed,
    // A throttled write could still be pending at the first downbeat.
    applyMix: writeMix,
    getLatencyMs,
    getInputs() {
      const { isMetronomeOn, isGuideClickOn, isSongLooping, previewBeat } =
        store.getState();
      const { beat, sectionId } = beatStore.getState();
      return previewBeat
        ? {
            beat: previewBeat,
            sectionId: previewBeat.sections[0].id,
            isMetronomeOn: false,
            isSongLooping: false,
          }
        : {
            ...noteRepeat.getInputs(beat),
            sectionId,
            isMetronomeOn: isMetronomeOn || isGuideClickOn,
            isSongLooping,
          };
    },
  });
  const liveNotes = createLiveNotes(output, sounds, getBeat);
  const noteRepeat: NoteRepeat = createNoteRepeat({
    output,
    sounds,
    transport,
    clock,
    getBeat,
  });
  let cancelIdleSuspend: CancelTimer | undefined;

  function getBeat(): Beat {
    return store.getState().previewBeat ?? beatStore.getState().beat;
  }

  function getLatencyMs(): number {
    const { latencyCalibration } = settingsStore.getState();
    return getOutputLatencyMs(
      output.store.getState().route,
      latencyCalibration,
    );
  }

  function scheduleIdleSuspend(): void {
    cancelIdleSuspend?.();
    cancelIdleSuspend = clock.setTimer(() => {
      if (!isEngineInUse(store.getState())) {
        output.suspend();
      }
    }, IDLE_SUSPEND_DELAY_MS);
  }

  function endSoloOfRemovedTracks({ beat }: { beat: Beat }): void {
    const { soloedTracks } = store.getState();
    const remaining = soloedTracks.filter(kind => findTrack(beat, kind));
    if (remaining.length < soloedTracks.length) {
      store.setState({ soloedTracks: remaining });
    }
  }

  function applyChanges(): void {
    sounds.select(getSoundSelection(store.getState(), getBeat()));
    requestMixWrite();
    transport.refreshInputs();
  }

  function startPlayback(options: PlaybackOptions): void {
    output.refreshRoute();
    transport.start(options);
  }

  function startPreview(previewBeat: Beat, options: OrderOptions): void {
    transport.stop();
    store.setState({ previewBeat });
    startPlayback({ ...options, countInBars: 0 });
  }

  function interrupt(): void {
    transport.stop();
    output.suspend();
  }

  store.subscribe(applyChanges);
  beatStore.subscribe(endSoloOfRemovedTracks);
  beatStore.subscribe(applyChanges);
  settingsStore.subscribe(requestMixWrite);
  transport.store.subscribe(({ status }, previous) => {
    const isStopped = status === 'stopped';
    if (isStopped !== (previous.status === 'stopped')) {
      dependencies.keepAwake.setEnabled(!isStopped);
    }
    if (isStopped) {
      // Fades out the vinyl. The reverb and the echo ring on.
      writeMix();
    }
    if (isStopped && store.getState().previewBeat !== undefined) {
      store.setState({ previewBeat: undefined });
      scheduleIdleSuspend();
    }
  });
  audioSession.subscribe(event => {
    if (event !== 'routeChanged') {
      interrupt();
    }
    output.refreshRoute();
  });

  return {
    store,
    outputStore: output.store,
    soundStore: sounds.store,
    transport,
    getLatencyMs,
    refreshRoute: output.refreshRoute,
    reloadSounds: sounds.retry,
    playNote: liveNotes.playNote,
    playFrames: liveNotes.playFrames,
    playClick() {
      liveNotes.playClick();
      scheduleIdleSuspend();
    },
    openEditor() {
      store.setState({ isEditorOpen: true });
      output.requestGraph();
      dependencies.haptics.prepare();
    },
    closeEditor() {
      transport.stop();
      store.setState(CLOSED_EDITOR_STATE);
      output.getRunningGraph()?.mixer.cutTails();
      scheduleIdleSuspend();
    },
    retry() {
      if (sounds.store.getState().status === 'failed') {
        sounds.retry();
      }
      output.requestGraph();
    },
    play: (countInBars = 0) => startPlayback({ countInBars }),
    playForRecording: countInBars =>
      startPlayback({ countInBars, skipsLoading: true }),
    playSong: (partIndex = 0) => startPlayback({ countInBars: 0, partIndex }),
    setSongLooping: isSongLooping => store.setState({ isSongLooping }),
    stop: transport.stop,
    interrupt,
    startPreview: (beat, loopCount) => startPreview(beat, { loopCount }),
    startSongPreview: beat =>
      startPreview(beat, { partIndex: hasSong(beat) ? 0 : undefined }),
    stopPreview() {
      if (store.getState().previewBeat !== undefined) {
        transport.stop();
      }
    },
    continuePreviewInEditor: () => store.setState({ previewBeat: undefined }),
    setMetronomeOn: isMetronomeOn => store.setState({ isMetronomeOn }),
    setGuideClickOn: isGuideClickOn => store.setState({ isGuideClickOn }),
    setRepeatingPads: noteRepeat.setPads,
    setKeyboardInstrument: keyboardInstrumentId =>
      store.setState({ keyboardInstrumentId }),
    toggleSolo(kind) {
      store.setState(({ soloedTracks }) => ({
        soloedTracks: soloedTracks.includes(kind)
          ? soloedTracks.filter(soloed => soloed !== kind)
          : [...soloedTracks, kind],
      }));
    },
    readPeak: channel => output.getRunningGraph()?.mixer.readPeak(channel) ?? 0,
  };
}
