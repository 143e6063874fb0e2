import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { formatScaleName, type ScaleLock } from '../../core/harmony/scales';
import { EDITOR_TOUCH_TARGET, SPACING } from '../../theme';
import { spellAccidentals } from './keyNames';

interface ScaleLockButtonProps {
  scaleLock: ScaleLock | undefined;
}

/** Shows the beat's scale and opens the sheet that changes it. */
export function ScaleLockButton({ scaleLock }: ScaleLockButtonProps) {
  const navigation = useNavigation();
  const name = scaleLock ? formatScaleName(scaleLock) : 'Off';
  return (
    <Touchable
      aria-label={`Scale lock, ${spellAccidentals(name)}`}
      onPress={() => navigation.navigate('ScaleLock')}
      style={styles.button}
    >
      {!scaleLock && (
        <Text variant="label" color="textSecondary" style={styles.label}>
          Scale
        </Text>
      )}
      <Text
        variant="action"
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={styles.name}
      >
        {name.replace('pentatonic', 'pent.')}
      </Text>
      <Icon name="chevronRight" size={16} color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: EDITOR_TOUCH_TARGET,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  label: { marginRight: SPACING.xs },
  name: { flexShrink: 1 },
});
