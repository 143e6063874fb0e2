import type { StyleProp, ViewStyle } from 'react-native';

import { Banner } from './Banner';

interface HintProps {
  message: string;
  onDismiss(): void;
  style?: StyleProp<ViewStyle>;
}

/** Explains a gesture that cannot be seen. `useHint` decides whether it is shown. */
export function Hint({ message, onDismiss, style }: HintProps) {
  return (
    <Banner
      variant="subtle"
      message={message}
      action={{ label: 'Got it', onPress: onDismiss }}
      style={style}
    />
  );
}
