import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { BusyLine } from '../../components/BusyLine';
import { Page } from '../../components/Page';
import { useApplication } from '../../context/ApplicationContext';
import { HAIRLINE, useColors, useWindowLayout } from '../../theme';
import { AudioFailureBanner } from './AudioFailureBanner';
import { EditorHeader } from './EditorHeader';
import type { EditorTabsProps } from './EditorTabs';
import { TransportBar } from './TransportBar';

function HeaderRule() {
  const { engine } = useApplication();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const fullWidth = { marginLeft: -insets.left, marginRight: -insets.right };
  const isLoading = useStore(
    engine.soundStore,
    state => state.status === 'loading',
  );
  return (
    <View style={[styles.rule, fullWidth, { borderColor: colors.divider }]}>
      {isLoading && <BusyLine />}
    </View>
  );
}

/** The header, tabs and transport, which stay mounted while the tab below them changes. */
export function EditorFrame({
  children,
  ...tabs
}: PropsWithChildren<EditorTabsProps>) {
  const { engine } = useApplication();
  const { width, isCompact } = useWindowLayout();

  useEffect(() => {
    engine.openEditor();
    return () => engine.closeEditor();
  }, [engine]);

  return (
    <Page maxWidth={width}>
      <EditorHeader {...tabs} />
      <HeaderRule />
      {!isCompact && <TransportBar />}
      <AudioFailureBanner />
      <View style={styles.content}>{children}</View>
    </Page>
  );
}

const styles = StyleSheet.create({
  rule: { height: 3, marginBottom: -2, borderTopWidth: HAIRLINE },
  content: { flex: 1 },
});
