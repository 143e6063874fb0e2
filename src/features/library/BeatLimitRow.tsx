import { StyleSheet, View } from 'react-native';

import { FREE_BEAT_LIMIT } from '../../billing/gating';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useApplication } from '../../context/ApplicationContext';
import { SPACING } from '../../theme';

/** For a user without Pro whose `savedCount` is at or above the free limit. */
export function BeatLimitRow({ savedCount }: { savedCount: number }) {
  const { proAccess } = useApplication();
  return (
    <Touchable
      onPress={() => proAccess.requirePro({ kind: 'beatLimit' })}
      style={styles.row}
    >
      <View style={styles.text}>
        {savedCount > FREE_BEAT_LIMIT ? (
          <>
            <Text>Pro is no longer active</Text>
            <Text variant="caption" color="textSecondary">
              {`Your ${savedCount} beats stay, and still open and play. Saving a new one needs Pro.`}
            </Text>
          </>
        ) : (
          <Text>
            {`${savedCount}/${FREE_BEAT_LIMIT} beats – upgrade for unlimited`}
          </Text>
        )}
      </View>
      <Icon name="chevronRight" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  text: { flex: 1, gap: 2 },
});
