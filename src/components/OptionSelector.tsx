import { useState } from 'react';
import {
  type LayoutRectangle,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';

import { HAIRLINE, SPACING, TOUCH_TARGET, useWindowLayout } from '../theme';
import { Icon } from './Icon';
import { SlidingUnderline } from './SlidingUnderline';
import { Text } from './Text';
import { Touchable } from './Touchable';

const OPTION_PADDING = 10;
/** With small labels, this keeps four short words on one line of a sheet. */
const NARROW_OPTION_PADDING = 8;
const UNDERLINE_OFFSET = 11;
const EDGE_UNDERLINE_THICKNESS = 2;
const LOCK_SIZE = 12;

export interface Option<Value> {
  value: Value;
  label: string;
  /** Replaces `label` for screen readers. */
  accessibleName?: string;
  /** Shows a lock. The option stays tappable, so that it can open the Paywall. */
  isLocked?: boolean;
  testID?: string;
}

interface OptionSelectorProps<Value> {
  /** The accessible name of the group. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  /** The minimum side of each touch target. */
  size?: number;
  role?: 'radio' | 'tab';
  /** Spreads the options over one row and underlines along its bottom edge. */
  isStretched?: boolean;
  /** The space on each side of an option's text. */
  optionPadding?: number;
  textVariant?: 'label' | 'smallLabel';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getUnderline(
  frame: LayoutRectangle,
  textWidth: number,
  isStretched: boolean,
  optionPadding: number,
) {
  return isStretched
    ? {
        centerX: frame.x + frame.width / 2,
        top: frame.height - EDGE_UNDERLINE_THICKNESS,
        width: textWidth + SPACING.sm,
        thickness: EDGE_UNDERLINE_THICKNESS,
      }
    : {
        centerX: frame.x + optionPadding + textWidth / 2,
        top: frame.y + frame.height / 2 + UNDERLINE_OFFSET,
        width: textWidth,
        thickness: HAIRLINE,
      };
}

/** Words in a row, wrapping when they do not fit, with the selected one underlined. */
export function OptionSelector<Value extends string | number>({
  label,
  options,
  value,
  onChange,
  size = TOUCH_TARGET,
  role = 'radio',
  isStretched = false,
  optionPadding: requestedPadding,
  textVariant: requestedVariant,
  disabled = false,
  style,
}: OptionSelectorProps<Value>) {
  const { hasLimitedWidth } = useWindowLayout();
  const optionPadding =
    requestedPadding ??
    (hasLimitedWidth ? NARROW_OPTION_PADDING : OPTION_PADDING);
  const textVariant =
    requestedVariant ?? (hasLimitedWidth ? 'smallLabel' : 'label');
  const [frames, setFrames] = useState<Record<string, LayoutRectangle>>({});
  const [textWidths, setTextWidths] = useState<Record<string, number>>({});
  const frame = frames[String(value)];
  const textWidth = textWidths[String(value)];

  function renderOption(option: Option<Value>) {
    const isSelected = option.value === value;
    const name = option.accessibleName ?? option.label;
    const color = isSelected ? 'foreground' : 'textSecondary';
    return (
      <View
        key={option.value}
        onLayout={({ nativeEvent: { layout } }) =>
          setFrames(previous => ({ ...previous, [option.value]: layout }))
        }
        style={isStretched && styles.stretchedFrame}
      >
        <Touchable
          role={role}
          aria-label={option.isLocked ? `${name}, locked` : name}
          aria-checked={role === 'radio' ? isSelected : undefined}
          aria-selected={role === 'tab' ? isSelected : undefined}
          testID={option.testID}
          disabled={disabled}
          onPress={() => onChange(option.value)}
          style={[
            styles.option,
            isStretched && styles.stretchedOption,
            {
              minWidth: size,
              minHeight: size,
              paddingHorizontal: optionPadding,
            },
          ]}
        >
          <Text
            variant={textVariant}
            color={disabled && !isSelected ? 'disabled' : color}
            onLayout={({ nativeEvent: { layout } }) =>
              setTextWidths(previous => ({
                ...previous,
                [option.value]: layout.width,
              }))
            }
          >
            {option.label}
          </Text>
          {option.isLocked && (
            <Icon name="lock" size={LOCK_SIZE} color={color} />
          )}
        </Touchable>
      </View>
    );
  }

  return (
    <View
      role={role === 'tab' ? 'tablist' : 'radiogroup'}
      aria-label={label}
      style={[
        styles.row,
        !isStretched && [
          styles.wrappingRow,
          { marginHorizontal: -optionPadding },
        ],
        style,
      ]}
    >
      {options.map(renderOption)}
      {frame !== undefined && textWidth !== undefined && (
        <SlidingUnderline
          {...getUnderline(frame, textWidth, isStretched, optionPadding)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrappingRow: {
    flexWrap: 'wrap',
  },
  option: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs / 2,
  },
  stretchedFrame: { flexGrow: 1 },
  stretchedOption: { justifyContent: 'center' },
});
