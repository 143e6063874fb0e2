import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable, type TouchableProps } from '../../components/Touchable';
import type { SectionId } from '../../core/beat';
import { EDITOR_TOUCH_TARGET, HAIRLINE, useColors } from '../../theme';

const LETTER_SIZE = 38;
/** The margin between a letter's box and its touch target. */
export const LETTER_INSET = (EDITOR_TOUCH_TARGET - LETTER_SIZE) / 2;

interface SectionLetterProps {
  sectionId: SectionId;
  /** `queued` starts at the next bar line, and `marked` has a strong outline. */
  appearance?: 'plain' | 'filled' | 'queued' | 'marked';
}

export function SectionLetter({
  sectionId,
  appearance = 'plain',
}: SectionLetterProps) {
  const colors = useColors();
  const isFilled = appearance === 'filled';
  return (
    <View
      style={[
        styles.box,
        appearance === 'queued' && styles.dashedBox,
        {
          borderColor:
            appearance === 'plain' ? colors.border : colors.foreground,
          backgroundColor: isFilled ? colors.foreground : colors.background,
        },
      ]}
    >
      <Text variant="action" color={isFilled ? 'background' : 'foreground'}>
        {sectionId}
      </Text>
    </View>
  );
}

export function SectionButton({
  sectionId,
  appearance,
  width,
  ...props
}: SectionLetterProps & TouchableProps & { width?: number }) {
  return (
    <Touchable {...props} style={[styles.target, { width }]}>
      <SectionLetter sectionId={sectionId} appearance={appearance} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', padding: LETTER_INSET },
  box: {
    width: LETTER_SIZE,
    height: LETTER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: HAIRLINE,
  },
  dashedBox: { borderStyle: 'dashed' },
});
