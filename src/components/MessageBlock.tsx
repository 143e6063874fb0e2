import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { SPACING, useColors, useWindowLayout } from '../theme';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { useAnnouncement } from './useAnnouncement';

interface MessageBlockProps {
  title: string;
  message?: string;
  /** An error is drawn on a panel and announced. */
  variant?: 'empty' | 'error';
  illustration?: ReactNode;
  action?: { label: string; onPress(): void; isBusy?: boolean };
  style?: StyleProp<ViewStyle>;
}

/** A centered empty or error state. */
export function MessageBlock({
  title,
  message,
  variant = 'empty',
  illustration,
  action,
  style,
}: MessageBlockProps) {
  const colors = useColors();
  const { isNarrow, isCompact } = useWindowLayout();
  const isDense = isNarrow || isCompact;
  const titleVariant = isDense ? 'heading' : 'title';
  const isError = variant === 'error';
  useAnnouncement(isError ? title : undefined);
  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[
        styles.block,
        isError && { backgroundColor: colors.surface },
        isDense && styles.denseBlock,
        style,
      ]}
    >
      {illustration && <View style={styles.illustration}>{illustration}</View>}
      <Text
        variant={isError ? 'action' : titleVariant}
        role="heading"
        style={styles.text}
      >
        {title}
      </Text>
      {message !== undefined && (
        <Text
          variant={isError ? 'caption' : 'body'}
          color="textSecondary"
          style={styles.text}
        >
          {message}
        </Text>
      )}
      {action && <TextButton variant="underlined" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  block: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
  },
  denseBlock: { padding: SPACING.md },
  illustration: { marginBottom: SPACING.lg },
  text: { textAlign: 'center' },
});
