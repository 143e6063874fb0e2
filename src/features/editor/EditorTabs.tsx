import { StyleSheet, View } from 'react-native';

import { OptionSelector } from '../../components/OptionSelector';
import { SlidingUnderline } from '../../components/SlidingUnderline';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useElementSize } from '../../components/useElementSize';
import type { EditorTabRoutes } from '../../navigation/editorRoutes';
import { EDITOR_MARGIN, EDITOR_TOUCH_TARGET, SPACING } from '../../theme';

const UNDERLINE_THICKNESS = 2;
const UNDERLINE_WIDTH_PER_CHARACTER = 8;

export type EditorTab = keyof EditorTabRoutes;

const TABS: { value: EditorTab; label: string }[] = [
  { value: 'Studio', label: 'Pads' },
  { value: 'Keys', label: 'Keys' },
  { value: 'Sequencer', label: 'Sequencer' },
  { value: 'Mixer', label: 'Mixer' },
];

export interface EditorTabsProps {
  activeTab: string | undefined;
  onSelectTab(tab: EditorTab): void;
}

/** Four tabs of equal width, on a row of their own. */
export function EditorTabs({ activeTab, onSelectTab }: EditorTabsProps) {
  const [{ width }, onLayout] = useElementSize();
  const activeIndex = TABS.findIndex(tab => tab.value === activeTab);
  const characterCount = TABS[activeIndex]?.label.length ?? 0;
  return (
    <View role="tablist" onLayout={onLayout} style={styles.row}>
      {TABS.map(({ value, label }) => (
        <Touchable
          key={value}
          role="tab"
          aria-label={label}
          aria-selected={value === activeTab}
          onPress={() => onSelectTab(value)}
          style={styles.tab}
        >
          <Text
            variant="label"
            color={value === activeTab ? 'foreground' : 'textSecondary'}
            style={styles.label}
          >
            {label}
          </Text>
        </Touchable>
      ))}
      {width > 0 && (
        <SlidingUnderline
          centerX={((activeIndex + 0.5) * width) / TABS.length}
          top={EDITOR_TOUCH_TARGET - UNDERLINE_THICKNESS}
          width={characterCount * UNDERLINE_WIDTH_PER_CHARACTER + SPACING.sm}
          thickness={UNDERLINE_THICKNESS}
        />
      )}
    </View>
  );
}

/** The same tabs at their natural width, for the one-row header. */
export function InlineEditorTabs({ activeTab, onSelectTab }: EditorTabsProps) {
  return (
    <OptionSelector
      role="tab"
      label="Editor"
      options={TABS}
      value={TABS.find(tab => tab.value === activeTab)?.value}
      onChange={onSelectTab}
      size={EDITOR_TOUCH_TARGET}
      style={styles.inlineRow}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', marginHorizontal: EDITOR_MARGIN },
  tab: { flex: 1, height: EDITOR_TOUCH_TARGET, justifyContent: 'center' },
  // Enlarged text may be wider than its tab.
  label: { textAlign: 'center', marginHorizontal: -SPACING.sm },
  inlineRow: { flexWrap: 'nowrap', marginHorizontal: SPACING.xs },
});
