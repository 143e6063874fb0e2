import { StyleSheet } from 'react-native';

import { OptionSelector } from '../../components/OptionSelector';
import type { EditorTab } from '../../navigation/routes';
import { EDITOR_TOUCH_TARGET, SPACING, useWindowLayout } from '../../theme';

const TABS: { value: EditorTab; label: string }[] = [
  { value: 'Pads', label: 'Pads' },
  { value: 'Keys', label: 'Keys' },
  { value: 'Sequencer', label: 'Sequencer' },
  { value: 'Mixer', label: 'Mixer' },
  { value: 'Song', label: 'Song' },
];

export interface EditorTabsProps {
  activeTab: EditorTab;
  onSelectTab(tab: EditorTab): void;
}

/** `isInline` keeps the tabs at their natural width, for the one-row header. */
export function EditorTabs({
  activeTab,
  onSelectTab,
  isInline,
}: EditorTabsProps & { isInline: boolean }) {
  const { isNarrow } = useWindowLayout();
  return (
    <OptionSelector
      role="tab"
      label="Editor"
      options={TABS}
      value={activeTab}
      onChange={onSelectTab}
      size={EDITOR_TOUCH_TARGET}
      textVariant={isInline || isNarrow ? 'smallLabel' : 'label'}
      isStretched={!isInline}
      optionPadding={isInline ? SPACING.sm : undefined}
      style={isInline ? styles.inlineRow : styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: SPACING.sm },
  inlineRow: { flexWrap: 'nowrap', marginHorizontal: 0 },
});
