import { type PropsWithChildren, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Page } from '../../components/Page';
import { useApplication } from '../../context/ApplicationContext';
import { HAIRLINE, useColors, useWindowLayout } from '../../theme';
import { AudioFailureBanner } from './AudioFailureBanner';
import { useCaptureProtection } from './CaptureSheet';
import { EditorHeader } from './EditorHeader';
import type { EditorTabsProps } from './EditorTabs';
import { TransportBar } from './TransportBar';
import { useLimitMessages } from './useLimitMessages';

function HeaderRule() {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={{
        height: HAIRLINE,
        marginLeft: -insets.left,
        marginRight: -insets.right,
        backgroundColor: colors.divider,
      }}
    />
  );
}

/** The header, tabs and transport, which stay mounted while the tab below them changes. */
export function EditorFrame({
  children,
  ...tabs
}: PropsWithChildren<EditorTabsProps>) {
  const { engine } = useApplication();
  const { width, isCompact } = useWindowLayout();

  useLimitMessages();
  useCaptureProtection();
  useEffect(() => {
    engine.openEditor();
    return () => engine.closeEditor();
  }, [engine]);

  return (
    <Page maxWidth={width}>
      <EditorHeader {...tabs} />
      <HeaderRule />
      {!isCompact && <TransportBar activeTab={tabs.activeTab} />}
      <AudioFailureBanner />
      <View style={styles.content}>{children}</View>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
