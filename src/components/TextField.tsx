import { useEffect, useRef, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native';

import {
  HAIRLINE,
  MAX_FONT_SCALE,
  MOTION,
  SPACING,
  TOUCH_TARGET,
  TYPOGRAPHY,
  useColors,
  useFontScale,
  useWindowLayout,
} from '../theme';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The accessible name. */
  label: string;
  /** A small label at the end of the line, such as a character count or a unit. */
  suffix?: string;
  error?: string;
}

/** A field in a sheet. Focus selects its text, so that typing replaces it. */
export function TextField({
  label,
  suffix,
  error,
  autoFocus,
  ...props
}: TextFieldProps) {
  const colors = useColors();
  const fontScale = useFontScale();
  // The text is large already. In a narrow field, scaling it would hide most of a name.
  const fontSize =
    TYPOGRAPHY.heading.fontSize /
    (useWindowLayout().isNarrow ? Math.max(1, fontScale) : 1);
  useAnnouncement(error);

  // iOS applies `selectTextOnFocus` on a `focus()` call, but not on the native
  // `autoFocus`. The delay lets the sheet open before the keyboard does.
  const inputRef = useRef<TextInput>(null);
  // As with the native prop, only the first value counts, so a rotation opens no keyboard.
  const [isFocusedOnMount] = useState(autoFocus);
  useEffect(() => {
    if (isFocusedOnMount) {
      const focusInput = () => inputRef.current?.focus();
      const timer = setTimeout(focusInput, MOTION.slow.duration);
      return () => clearTimeout(timer);
    }
  }, [isFocusedOnMount]);

  return (
    <View>
      <View style={[styles.line, { borderColor: colors.foreground }]}>
        <TextInput
          ref={inputRef}
          aria-label={label}
          selectTextOnFocus
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.foreground}
          selectionColor={colors.disabled}
          underlineColorAndroid="transparent"
          disableFullscreenUI
          {...props}
          style={[styles.input, { color: colors.foreground, fontSize }]}
        />
        {suffix !== undefined && (
          <Text variant="smallLabel" color="textSecondary">
            {suffix}
          </Text>
        )}
      </View>
      {error !== undefined && (
        <Text variant="caption" role="alert" style={styles.error}>
          {error}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    borderBottomWidth: HAIRLINE,
  },
  // A line height would move the text off its baseline in an iOS input.
  input: {
    flex: 1,
    minWidth: 0,
    height: TOUCH_TARGET,
    padding: 0,
    fontFamily: TYPOGRAPHY.heading.fontFamily,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  error: { marginTop: SPACING.sm },
});
