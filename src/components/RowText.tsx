import { StyleSheet, View, type ViewProps } from 'react-native';

import {
  type ColorName,
  TOUCH_TARGET,
  TYPOGRAPHY,
  useFontScale,
} from '../theme';
import { Text } from './Text';

export interface RowTextProps {
  title: string;
  detail?: string;
  variant?: 'body' | 'action';
  detailVariant?: 'caption' | 'smallLabel';
}

/** A title and an optional detail, with the first line level with the row's label. */
export function RowText({
  title,
  detail,
  variant = 'body',
  detailVariant = 'caption',
  color,
  ...props
}: RowTextProps & { color?: ColorName } & Omit<ViewProps, 'style'>) {
  const lineHeight = TYPOGRAPHY[variant].lineHeight * useFontScale();
  const paddingVertical = (TOUCH_TARGET - lineHeight) / 2;
  return (
    <View {...props} style={[styles.column, { paddingVertical }]}>
      <Text variant={variant} color={color}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant={detailVariant} color="textSecondary">
          {detail}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flexShrink: 1, gap: 2 },
});
