import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { EDITOR_TOUCH_TARGET, HAIRLINE, useColors } from '../../theme';

interface ChannelToggleProps {
  label: string;
  accessibleName: string;
  isOn: boolean;
  onPress(): void;
}

/** A mute or solo button, inverted while it is on. */
export function ChannelToggle({
  label,
  accessibleName,
  isOn,
  onPress,
}: ChannelToggleProps) {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={accessibleName}
      aria-checked={isOn}
      onPress={onPress}
      style={[
        styles.button,
        {
          backgroundColor: isOn ? colors.foreground : colors.background,
          borderColor: isOn ? colors.foreground : colors.border,
        },
      ]}
    >
      <Text variant="smallLabel" color={isOn ? 'background' : 'textSecondary'}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    height: EDITOR_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: HAIRLINE,
  },
});
