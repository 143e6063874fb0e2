import type { ComponentProps } from 'react';

import { Text } from '../../components/Text';
import { useFontScale } from '../../theme';

/** At the largest text size, this fits seven letters into 56 points. */
const LETTER_SPACING_PER_SCALE = -2.5;

/** A small label whose letters move closer together as the system's text grows. */
export function NarrowLabel({ style, ...props }: ComponentProps<typeof Text>) {
  const letterSpacing =
    LETTER_SPACING_PER_SCALE * Math.max(0, useFontScale() - 1);
  return (
    <Text
      variant="smallLabel"
      numberOfLines={1}
      {...props}
      style={[{ letterSpacing }, style]}
    />
  );
}
