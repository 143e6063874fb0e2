import { useEffect } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import {
  EDITOR_TOUCH_TARGET,
  MAX_FONT_SCALE,
  MOTION,
  SPACING,
  useColors,
} from '../theme';
import { IconButton } from './IconButton';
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
  /** Adds a close button. */
  onDismiss?(): void;
  /** An inverted banner stands out from any screen; a subtle one sits within it. */
  variant?: 'inverted' | 'subtle';
  style?: StyleProp<ViewStyle>;
}

/** One line of text with at most one action. It fades in and is announced. */
export function Banner({
  message,
  action,
  onDismiss,
  variant = 'inverted',
  style,
}: BannerProps) {
  const colors = useColors();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => opacity.set(withTiming(1, MOTION.fast)), [opacity]);
  useAnnouncement(message);

  const isInverted = variant === 'inverted';
  const color = isInverted ? 'background' : 'foreground';
  const backgroundColor = isInverted ? colors.foreground : colors.surface;
  return (
    <Animated.View
      role="status"
      style={[styles.banner, { backgroundColor }, style, fadeStyle]}
    >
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
          style={onDismiss === undefined && styles.lastAction}
        />
      )}
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          color={color}
          size={EDITOR_TOUCH_TARGET}
          onPress={onDismiss}
        />
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: EDITOR_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
  },
  message: { flex: 1, paddingHorizontal: 12, paddingVertical: SPACING.xs },
  lastAction: { paddingRight: 12 },
});
