import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { EFFECT_AMOUNT_RANGE } from '../../core/beat';
import { HAIRLINE, SPACING, useColors, useWindowLayout } from '../../theme';

const MAX_WIDTH = 132;
/** Fits "Echo" at 130 % text. */
const SEND_LABEL_WIDTH = 36;
const LOCK_SIZE = 10;

interface ChannelHeadProps extends PropsWithChildren {
  name: string;
  /** What the two lines show, for screen readers. */
  description: string;
  isLocked?: boolean;
  isDimmed?: boolean;
  onPress(): void;
}

/** A channel's name above two lines about its effects. It opens the channel's sheet. */
export function ChannelHead({
  name,
  description,
  isLocked = false,
  isDimmed = false,
  onPress,
  children,
}: ChannelHeadProps) {
  const colors = useColors();
  const { isShort } = useWindowLayout();
  return (
    <Touchable
      aria-label={isLocked ? `${name} effects, locked` : `${name} effects`}
      accessibilityHint={description}
      onPress={onPress}
      style={[
        styles.head,
        !isShort && styles.tallHead,
        { borderColor: colors.border },
      ]}
    >
      <Text
        variant="smallLabel"
        numberOfLines={1}
        color={isDimmed ? 'textSecondary' : 'foreground'}
        style={styles.text}
      >
        {name}
      </Text>
      {children}
      {isLocked && (
        <View style={[styles.lock, { backgroundColor: colors.background }]}>
          <Icon name="lock" size={LOCK_SIZE} />
        </View>
      )}
    </Touchable>
  );
}

export function HeadText({ children }: PropsWithChildren) {
  return (
    <Text
      variant="smallLabel"
      numberOfLines={1}
      color="textSecondary"
      style={styles.text}
    >
      {children}
    </Text>
  );
}

export function SendBar({ label, amount }: { label: string; amount: number }) {
  const colors = useColors();
  const percent = (100 * amount) / EFFECT_AMOUNT_RANGE.max;
  return (
    <View style={styles.send}>
      <Text
        variant="smallLabel"
        numberOfLines={1}
        color="textSecondary"
        style={styles.sendLabel}
      >
        {label}
      </Text>
      <View style={[styles.sendTrack, { backgroundColor: colors.divider }]}>
        <View
          style={[
            styles.sendFill,
            { width: `${percent}%`, backgroundColor: colors.foreground },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    width: '100%',
    maxWidth: MAX_WIDTH,
    paddingVertical: SPACING.xs,
    borderWidth: HAIRLINE,
  },
  tallHead: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  text: { textAlign: 'center' },
  lock: {
    position: 'absolute',
    top: -LOCK_SIZE / 2 - 1,
    alignSelf: 'center',
    paddingHorizontal: 2,
  },
  send: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
  },
  sendLabel: { width: SEND_LABEL_WIDTH },
  sendTrack: { flex: 1, height: 3 },
  sendFill: { height: 3 },
});
