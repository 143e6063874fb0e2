import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { BusyLine } from '../../components/BusyLine';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useBeat } from '../../context/useBeat';
import { getPresetId } from '../../core/beat';
import type { InstrumentId } from '../../core/soundIds';
import { INSTRUMENTS, PRESETS } from '../../sounds/catalog';
import { EDITOR_TOUCH_TARGET, MAX_FONT_SCALE, SPACING } from '../../theme';
import { useIsPresetLoading } from './useIsPresetLoading';

interface PresetButtonProps {
  instrumentId: InstrumentId;
  /** `label` suits a place beside the instrument's name. */
  variant?: 'action' | 'label';
}

/** Shows an instrument's preset and opens the sheet that changes it. */
export function PresetButton({
  instrumentId,
  variant = 'action',
}: PresetButtonProps) {
  const navigation = useNavigation();
  const { name } = PRESETS[useBeat(beat => getPresetId(beat, instrumentId))];
  const isLoading = useIsPresetLoading(instrumentId);
  return (
    <Touchable
      aria-label={`${INSTRUMENTS[instrumentId].name} sound, ${name}`}
      aria-busy={isLoading}
      onPress={() => navigation.navigate('Preset', { instrumentId })}
      style={styles.button}
    >
      <Text
        variant={variant}
        maxFontSizeMultiplier={variant === 'label' ? MAX_FONT_SCALE : 1}
        color={variant === 'label' ? 'textSecondary' : 'foreground'}
      >
        {name}
      </Text>
      <Icon name="chevronRight" size={16} color="textSecondary" />
      {isLoading && <BusyLine />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minWidth: EDITOR_TOUCH_TARGET,
    minHeight: EDITOR_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
