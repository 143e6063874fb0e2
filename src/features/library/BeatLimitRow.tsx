import { StyleSheet } from 'react-native';

import { canAddBeat, FREE_BEAT_LIMIT } from '../../billing/gating';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useApplication } from '../../context/ApplicationContext';
import { SPACING } from '../../theme';
import { useIsPro } from '../paywall/useIsPro';

/** Draws nothing while another beat can be saved. */
export function BeatLimitRow({ savedCount }: { savedCount: number }) {
  const { proAccess } = useApplication();
  const isPro = useIsPro();
  if (canAddBeat(savedCount, isPro)) {
    return null;
  }
  return (
    <Touchable onPress={() => proAccess.requirePro()} style={styles.row}>
      <Text style={styles.text}>
        {`${savedCount}/${FREE_BEAT_LIMIT} beats – upgrade for unlimited`}
      </Text>
      <Icon name="chevronRight" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
  },
  text: { flex: 1 },
});
