import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { isKitLocked } from '../../billing/gating';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { EDITOR_TOUCH_TARGET, HAIRLINE, useColors } from '../../theme';
import { useIsPro } from '../paywall/useIsPro';

/** The Drums channel's name, which opens the mix of each drum. */
export function DrumMixerButton() {
  const navigation = useNavigation();
  const colors = useColors();
  const { proAccess } = useApplication();
  const isPro = useIsPro();
  const isLocked = useBeat(beat => isKitLocked(beat.kitId, isPro));
  const openSheet = () => navigation.navigate('DrumMixer');

  return (
    <Touchable
      aria-label={isLocked ? 'Mix each drum, locked' : 'Mix each drum'}
      onPress={() => (isLocked ? proAccess.requirePro(openSheet) : openSheet())}
      style={styles.target}
    >
      <View style={[styles.badge, { borderColor: colors.foreground }]}>
        <Text variant="smallLabel" style={styles.name}>
          Drums
        </Text>
        <Icon name={isLocked ? 'lock' : 'chevronRight'} size={10} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { height: EDITOR_TOUCH_TARGET, justifyContent: 'center' },
  name: { letterSpacing: 0.5 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 1,
    paddingVertical: 2,
    paddingLeft: 5,
    paddingRight: 3,
    borderWidth: HAIRLINE,
  },
});
