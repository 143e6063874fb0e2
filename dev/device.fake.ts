import type {
  AudioSession,
  AudioSessionEvent,
  Haptics,
  KeepAwake,
} from '../src/audio/audioPlatform';
import { createEventEmitter } from '../src/core/eventEmitter';
import type { OutputConnection } from '../src/core/outputLatency';

export interface FakeAudioSession extends AudioSession {
  activationCount: number;
  emit(event: AudioSessionEvent): void;
  setRoute(route: OutputConnection): void;
}

export function createFakeAudioSession(): FakeAudioSession {
  const events = createEventEmitter<AudioSessionEvent>();
  let currentRoute: OutputConnection = 'speaker';
  const session = {
    ...events,
    activationCount: 0,
    activate() {
      session.activationCount += 1;
    },
    getOutputRoute: async () => currentRoute,
    setRoute(route: OutputConnection) {
      currentRoute = route;
      events.emit('routeChanged');
    },
  };
  return session;
}

export interface FakeHaptics extends Haptics {
  isPrepared: boolean;
  impactCount: number;
}

export function createFakeHaptics(): FakeHaptics {
  const haptics = {
    isPrepared: false,
    impactCount: 0,
    prepare() {
      haptics.isPrepared = true;
    },
    triggerLightImpact() {
      haptics.impactCount += 1;
    },
  };
  return haptics;
}

export function createFakeKeepAwake(): KeepAwake & { isEnabled: boolean } {
  const keepAwake = {
    isEnabled: false,
    setEnabled(isEnabled: boolean) {
      keepAwake.isEnabled = isEnabled;
    },
  };
  return keepAwake;
}
