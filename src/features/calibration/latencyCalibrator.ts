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
import type { ReadonlyStore } from '../../core/readonlyStore';
import { getStepSeconds } from '../../core/timeline';
import type { SettingsService } from '../../settings/settingsService';

/** 34 seconds. */
const PULSE_BAR_COUNT = 7;
const PULSE_STEP_MS = getStepSeconds(PULSE_BPM) * 1000;

const PULSE_BEAT: Beat = {
  ...createBeat({ id: 'pulse', name: 'Pulse', createdAt: '' }),
  bpm: PULSE_BPM,
  tracks: [
    {
      ...createTrack('drums'),
      volume: 100,
      steps: [0, 4, 8, 12].map(index => ({
        index,
        voice: 'rim',
        velocity: 127,
        ghost: false,
      })),
    },
  ],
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

  function finish(status: CalibrationStatus): void {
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
    finish('idle');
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
            finish(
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
      const touch = engine.transport.getPlayback()?.locateTouch(touchTimeMs);
      if (store.getState().status !== 'measuring' || touch === undefined) {
        return;
      }
      // `position` already allows for the latency in force, which is added back.
      const elapsedMs = touch.position * PULSE_STEP_MS + engine.getLatencyMs();
      const offsetsMs = [
        ...store.getState().offsetsMs,
        getTapOffsetMs(elapsedMs),
      ];
      store.setState({ offsetsMs });
      if (offsetsMs.length === CALIBRATION_TAP_COUNT) {
        const estimate = estimateLatency(offsetsMs);
        finish(estimate.outcome);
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
