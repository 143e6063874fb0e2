import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useWindowLayout } from '../../theme';

function useIsScreenReaderEnabled(): boolean {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isScreenReaderEnabled().then(setIsEnabled);
    const subscription = AccessibilityInfo.addEventListener(
      'screenReaderChanged',
      setIsEnabled,
    );
    return () => subscription.remove();
  }, []);
  return isEnabled;
}

export type SequencerLayout = ReturnType<typeof useSequencerLayout>;

/** What decides which of the Sequencer's controls are shown. */
export function useSequencerLayout() {
  const { isShort, isCompact, isNarrow } = useWindowLayout();
  return {
    isShort,
    isCompact,
    isNarrow,
    isScreenReaderEnabled: useIsScreenReaderEnabled(),
  };
}
