import { StyleSheet } from 'react-native';

import { type ColorName, TOUCH_TARGET } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends TouchableProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  /** The side of the touch target. */
  size?: number;
  color?: ColorName;
}

export function IconButton({
  icon,
  label,
  size = TOUCH_TARGET,
  color,
  style,
  ...props
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      {...props}
      style={[styles.button, { width: size, height: size }, style]}
    >
      <Icon name={icon} color={props.disabled ? 'disabled' : color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
