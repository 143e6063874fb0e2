import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { ToastBanner } from '../../components/ToastOutlet';
import {
  EDITOR_TOUCH_TARGET,
  TOUCH_TARGET,
  useFontScale,
  useWindowLayout,
} from '../../theme';
import { BeatTitle } from './BeatTitle';
import { CaptureOfferSlot } from './CaptureOffer';
import { EditorActions } from './EditorActions';
import { EditorTabs, type EditorTabsProps } from './EditorTabs';
import { TitleToastSlot, useEditorToast } from './EditorToast';
import { TempoDisplay } from './TempoDisplay';
import { TransportButtons } from './TransportButtons';

// The one-row header needs these widths: its buttons, and its text at normal size.
const ONE_ROW_BUTTON_WIDTH = 464;
const ONE_ROW_TEXT_WIDTH = 270;

/** In a compact window, the header also holds the transport, and the tabs if they fit. */
export function EditorHeader(tabs: EditorTabsProps) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, isCompact, isShort } = useWindowLayout();
  const fontScale = useFontScale();
  const { titleToast, rowToast, moveToRow } = useEditorToast();
  const isOneRow =
    isCompact &&
    width - insets.left - insets.right >=
      ONE_ROW_BUTTON_WIDTH + ONE_ROW_TEXT_WIDTH * fontScale;
  return (
    <>
      <View style={[styles.row, isShort && !isCompact && styles.shortRow]}>
        <IconButton
          icon="back"
          label="Back"
          size={EDITOR_TOUCH_TARGET}
          onPress={() => navigation.goBack()}
        />
        <CaptureOfferSlot>
          <TitleToastSlot toast={titleToast} onOverflow={moveToRow}>
            <BeatTitle />
          </TitleToastSlot>
        </CaptureOfferSlot>
        {isOneRow && <EditorTabs {...tabs} isInline />}
        {isCompact && (
          <>
            <TransportButtons
              activeTab={tabs.activeTab}
              width={EDITOR_TOUCH_TARGET}
              height={EDITOR_TOUCH_TARGET}
            />
            <View style={styles.tempo}>
              <TempoDisplay isCompact />
            </View>
          </>
        )}
        <EditorActions />
      </View>
      {!isOneRow && <EditorTabs {...tabs} isInline={false} />}
      {rowToast && <ToastBanner toast={rowToast} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 54, flexDirection: 'row', alignItems: 'center' },
  shortRow: { minHeight: EDITOR_TOUCH_TARGET },
  tempo: { width: TOUCH_TARGET },
});
