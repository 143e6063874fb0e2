import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import {
  EDITOR_TOUCH_TARGET,
  MAX_FONT_SCALE,
  SPACING,
  useColors,
} from '../theme';
import { FadeIn } from './FadeIn';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

export interface BannerAction {
  label: string;
  onPress(): void;
}

interface BannerProps {
  message: string;
  action?: BannerAction;
  /** An inverted banner stands out from any screen; a subtle one sits within it. */
  variant?: 'inverted' | 'subtle';
  /** False when the caller announces the message. */
  isAnnounced?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** One line of text with at most one action. It fades in and is announced. */
export function Banner({
  message,
  action,
  variant = 'inverted',
  isAnnounced = true,
  style,
}: BannerProps) {
  const colors = useColors();
  useAnnouncement(isAnnounced ? message : undefined);

  const isInverted = variant === 'inverted';
  const color = isInverted ? 'background' : 'foreground';
  const backgroundColor = isInverted ? colors.foreground : colors.surface;
  return (
    <FadeIn role="status" style={[styles.banner, { backgroundColor }, style]}>
      <Text
        variant={isInverted ? 'body' : 'caption'}
        color={color}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <TextButton
          {...action}
          variant="underlined"
          color={color}
          size={EDITOR_TOUCH_TARGET}
          style={styles.action}
        />
      )}
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: EDITOR_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  message: {
    flexShrink: 1,
    paddingHorizontal: 12,
    paddingVertical: SPACING.xs,
  },
  action: { paddingRight: 12 },
});
