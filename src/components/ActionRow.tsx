import { StyleSheet, View } from 'react-native';

import { BusyLine } from './BusyLine';
import { Icon } from './Icon';
import { LabeledRow } from './LabeledRow';
import { RowText, type RowTextProps } from './RowText';
import { Touchable } from './Touchable';

interface ActionRowProps extends Pick<RowTextProps, 'title' | 'detail'> {
  label?: string;
  onPress(): void;
  icon?: 'chevronRight' | 'lock';
  /** Serif text without the rule, for the row below the `ClosingRule`. */
  isDestructive?: boolean;
  isBusy?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function ActionRow({
  label,
  title,
  detail,
  icon,
  isDestructive = false,
  isBusy = false,
  disabled = false,
  ...props
}: ActionRowProps) {
  return (
    <LabeledRow label={label} hasRule={!isDestructive}>
      <Touchable
        {...props}
        disabled={disabled || isBusy}
        aria-busy={isBusy}
        style={[styles.row, isDestructive && styles.destructiveRow]}
      >
        <RowText
          title={title}
          detail={detail}
          variant={isDestructive ? 'action' : 'body'}
          color={disabled ? 'disabled' : 'foreground'}
        />
        {icon && (
          <View style={icon === 'chevronRight' && styles.chevron}>
            <Icon
              name={icon}
              size={icon === 'lock' ? 12 : 20}
              color="textSecondary"
            />
          </View>
        )}
        {isBusy && <BusyLine />}
      </Touchable>
    </LabeledRow>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  destructiveRow: { marginTop: 10 },
  chevron: { marginRight: -6 },
});
