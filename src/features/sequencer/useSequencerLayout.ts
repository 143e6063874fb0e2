import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useFontScale, useWindowLayout } from '../../theme';

/** The narrowest window, at 100 % text size, in which a row's header has room for Clear row. */
const MIN_HEADER_WIDTH = 360;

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
  const { width, isShort, isCompact } = useWindowLayout();
  return {
    isShort,
    isCompact,
    isNarrow: width < MIN_HEADER_WIDTH * useFontScale(),
    isScreenReaderEnabled: useIsScreenReaderEnabled(),
  };
}
