import { StyleSheet, TextInput, View } from 'react-native';

import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import {
  MAX_FONT_SCALE,
  SPACING,
  TOUCH_TARGET,
  TYPOGRAPHY,
  useColors,
} from '../../theme';

interface SearchFieldProps {
  query: string;
  onChange(query: string): void;
}

export function SearchField({ query, onChange }: SearchFieldProps) {
  const colors = useColors();
  return (
    <View style={[styles.field, { backgroundColor: colors.surface }]}>
      <Icon name="search" size={18} color="textSecondary" />
      <TextInput
        role="searchbox"
        aria-label="Search beats"
        placeholder="Search by name"
        value={query}
        onChangeText={onChange}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="search"
        disableFullscreenUI
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.foreground}
        selectionColor={colors.disabled}
        style={[styles.input, { color: colors.foreground }]}
      />
      {query !== '' && (
        <IconButton
          icon="close"
          label="Clear search"
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  input: {
    flex: 1,
    minWidth: 0,
    height: TOUCH_TARGET,
    padding: 0,
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
