import { createStore } from 'zustand/vanilla';

import type { AudioEngine } from '../../audio/audioEngine';
import { type Beat, createBeat, createTrack } from '../../core/beat';
import {
  CALIBRATION_TAP_COUNT,
  estimateLatency,
  getTapOffsetMs,
  type LatencyEstimate,
  PULSE_BPM,
} from '../../core/latencyEstimate';
import type { DrumNote } from '../../core/notes';
import type { ReadonlyStore } from '../../core/readonlyStore';
import {
  convertTicksToSeconds,
  QUARTER_NOTES_PER_BAR,
  TICKS_PER_QUARTER_NOTE,
} from '../../core/ticks';
import type { SettingsService } from '../../settings/settingsService';

/** 34 seconds. */
const PULSE_BAR_COUNT = 7;

const PULSE_NOTES = Array.from(
  { length: QUARTER_NOTES_PER_BAR },
  (_, index): DrumNote => ({
    tick: index * TICKS_PER_QUARTER_NOTE,
    voice: 'rim',
    velocity: 127,
  }),
);

const PULSE_BEAT: Beat = {
  ...createBeat({ id: 'pulse', name: 'Pulse', createdAt: '' }),
  bpm: PULSE_BPM,
  tracks: [{ ...createTrack('drums'), volume: 100 }],
  sections: [{ id: 'A', bars: 1, notes: { drums: PULSE_NOTES } }],
};

export type CalibrationStatus =
  | 'idle'
  | 'measuring'
  | 'interrupted'
  | 'audioFailed'
  | LatencyEstimate['outcome'];

interface CalibratorState {
  status: CalibrationStatus;
  offsetsMs: readonly number[];
}

/** Measures the current output route's latency from taps along to a pulse. */
export interface LatencyCalibrator {
  store: ReadonlyStore<CalibratorState>;
  start(): void;
  /** Ignored unless measuring. The last tap of a measurement stores its result. */
  addTap(touchTimeMs: number): void;
  cancel(): void;
  /** Undefined returns the current route to its estimate. */
  setLatency(latencyMs: number | undefined): void;
}

export function createLatencyCalibrator({
  engine,
  settings,
}: {
  engine: AudioEngine;
  settings: SettingsService;
}): LatencyCalibrator {
  const store = createStore<CalibratorState>(() => ({
    status: 'idle',
    offsetsMs: [],
  }));
  let unsubscribers: (() => void)[] = [];

  function finishCalibration(status: CalibrationStatus): void {
    unsubscribers.splice(0).forEach(unsubscribe => unsubscribe());
    engine.stopPreview();
    store.setState({ status });
  }

  function storeLatency(latencyMs: number | undefined): void {
    const { route } = engine.outputStore.getState();
    const { latencyCalibration } = settings.store.getState();
    settings.update({
      latencyCalibration: { ...latencyCalibration, [route]: latencyMs },
    });
  }

  function cancel(): void {
    finishCalibration('idle');
    store.setState({ offsetsMs: [] });
  }

  return {
    store,
    cancel,
    start() {
      cancel();
      store.setState({ status: 'measuring' });
      unsubscribers = [
        engine.transport.store.subscribe(({ status }, previous) => {
          if (status === 'stopped') {
            finishCalibration(
              previous.status === 'starting' ? 'audioFailed' : 'interrupted',
            );
          }
        }),
        // Taps that were timed on another route do not apply to this one.
        engine.outputStore.subscribe(({ route }, previous) => {
          if (route !== previous.route) {
            store.setState({ offsetsMs: [] });
          }
        }),
      ];
      engine.startPreview(PULSE_BEAT, PULSE_BAR_COUNT);
    },
    addTap(touchTimeMs) {
      const position = engine.transport
        .getPlayback()
        ?.getTouchPosition(touchTimeMs);
      if (store.getState().status !== 'measuring' || position === undefined) {
        return;
      }
      // `position` already allows for the latency in force, which is added back.
      const elapsedMs =
        convertTicksToSeconds(position, PULSE_BPM) * 1000 +
        engine.getLatencyMs();
      const offsetsMs = [
        ...store.getState().offsetsMs,
        getTapOffsetMs(elapsedMs),
      ];
      store.setState({ offsetsMs });
      if (offsetsMs.length === CALIBRATION_TAP_COUNT) {
        const estimate = estimateLatency(offsetsMs);
        finishCalibration(estimate.outcome);
        if (estimate.outcome === 'measured') {
          storeLatency(estimate.latencyMs);
        }
      }
    },
    setLatency(latencyMs) {
      cancel();
      storeLatency(latencyMs);
    },
  };
}
