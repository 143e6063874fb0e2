import { StyleSheet } from 'react-native';

import { OptionSelector } from '../../components/OptionSelector';
import type { EditorTabRoutes } from '../../navigation/routes';
import { EDITOR_MARGIN, EDITOR_TOUCH_TARGET } from '../../theme';

type EditorTab = keyof EditorTabRoutes;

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

/** `isInline` keeps the tabs at their natural width, for the one-row header. */
export function EditorTabs({
  activeTab,
  onSelectTab,
  isInline,
}: EditorTabsProps & { isInline: boolean }) {
  return (
    <OptionSelector
      role="tab"
      label="Editor"
      options={TABS}
      value={TABS.find(tab => tab.value === activeTab)?.value}
      onChange={onSelectTab}
      size={EDITOR_TOUCH_TARGET}
      textVariant={isInline ? 'smallLabel' : 'label'}
      isStretched={!isInline}
      style={isInline ? styles.inlineRow : styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: EDITOR_MARGIN },
  inlineRow: { flexWrap: 'nowrap', marginHorizontal: 0 },
});
