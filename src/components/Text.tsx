import {
  Text as NativeText,
  type TextProps as NativeTextProps,
  StyleSheet,
} from 'react-native';

import {
  type ColorName,
  getLetterSpacing,
  MAX_FONT_SCALE,
  MAX_SENTENCE_FONT_SCALE,
  type TextVariant,
  TYPOGRAPHY,
  useColors,
  useFontScale,
} from '../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function Text({
  variant = 'body',
  color = 'foreground',
  style,
  ...props
}: TextProps) {
  const colors = useColors();
  const fontScale = Math.min(
    useFontScale(),
    props.maxFontSizeMultiplier ?? MAX_FONT_SCALE,
  );
  const isLabel = variant === 'label' || variant === 'smallLabel';
  const isSentence = variant === 'body' || variant === 'caption';
  return (
    <NativeText
      maxFontSizeMultiplier={
        isSentence ? MAX_SENTENCE_FONT_SCALE : MAX_FONT_SCALE
      }
      {...props}
      style={[
        styles.text,
        TYPOGRAPHY[variant],
        { color: colors[color] },
        isLabel && { letterSpacing: getLetterSpacing(variant, fontScale) },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  text: { includeFontPadding: false },
});
