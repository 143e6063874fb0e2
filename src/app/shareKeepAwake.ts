import type { KeepAwake } from '../audio/audioPlatform';

/** Returns a factory of independent switches. The screen stays awake while any of them is on. */
export function shareKeepAwake(screen: KeepAwake): () => KeepAwake {
  const enabledSwitches = new Set<KeepAwake>();
  return () => {
    const keepAwake: KeepAwake = {
      setEnabled(isEnabled) {
        const wasEnabled = enabledSwitches.size > 0;
        if (isEnabled) {
          enabledSwitches.add(keepAwake);
        } else {
          enabledSwitches.delete(keepAwake);
        }
        if (wasEnabled !== enabledSwitches.size > 0) {
          screen.setEnabled(!wasEnabled);
        }
      },
    };
    return keepAwake;
  };
}
