export interface MicrophoneListener {
  /** `channels` are valid only during the call. Their count and rate stay the same. */
  onAudio(channels: readonly Float32Array[], sampleRate: number): void;
  /** The input has ended by itself, for example because the device was unplugged. */
  onFailure(cause: unknown): void;
}

export interface Microphone {
  /** Shows the system's prompt, unless the user has already decided. */
  requestPermission(): Promise<boolean>;
  /** Opens the app's page in the system's settings. */
  openPermissionSettings(): void;
  start(listener: MicrophoneListener): Promise<void>;
  /** Releases the microphone and restores playback. Call it after a failed `start` too. */
  stop(): Promise<void>;
}
