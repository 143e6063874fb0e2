export type AppLifecycleState = 'foreground' | 'background';

export interface AppLifecycle {
  /** Returns a function that removes the listener. */
  subscribe(listener: (state: AppLifecycleState) => void): () => void;
}
