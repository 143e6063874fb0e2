import { type ReactNode, useEffect, useRef } from 'react';
import { type ScrollView, StyleSheet, View } from 'react-native';

import { Page } from '../../components/Page';
import { ScrollArea } from '../../components/ScrollArea';
import { PAGE_MARGIN, SPACING, useWindowLayout } from '../../theme';
import { ModalHeader } from './ModalHeader';
import { usePaywallMetrics } from './usePaywallMetrics';

const TWO_COLUMN_MAX_WIDTH = 900;

interface PaywallLayoutProps {
  /** Spans the column, without margins. */
  overview: ReactNode;
  offer: ReactNode;
  links: ReactNode;
  /** Whether `offer` is a status panel instead of the plans. */
  hasStatus: boolean;
  /** The outcome that `offer` shows below the plans. */
  message: string | undefined;
}

/** One column, or two on a phone in landscape. It scrolls each outcome into view. */
export function PaywallLayout({
  overview,
  offer,
  links,
  hasStatus,
  message,
}: PaywallLayoutProps) {
  const { isCompact: hasTwoColumns } = useWindowLayout();
  const { gap } = usePaywallMetrics();
  const offerBlock = <View style={[styles.margins, { gap }]}>{offer}</View>;

  const offerScrollRef = useRef<ScrollView>(null);
  function revealOutcome() {
    if (hasStatus && hasTwoColumns) {
      offerScrollRef.current?.scrollTo({ y: 0, animated: false });
    } else if (hasStatus || message !== undefined) {
      offerScrollRef.current?.scrollToEnd({ animated: false });
    }
  }
  // A new outcome need not change the content's size.
  useEffect(revealOutcome, [hasStatus, message, hasTwoColumns]);
  const offerScrollProps = {
    ref: offerScrollRef,
    onContentSizeChange: revealOutcome,
  };

  const mainColumn = (
    <ScrollArea
      key={String(hasTwoColumns)}
      {...(!hasTwoColumns && offerScrollProps)}
      contentContainerStyle={styles.content}
    >
      <View style={{ gap, paddingTop: gap - SPACING.sm }}>
        {overview}
        {!hasTwoColumns && offerBlock}
      </View>
      <View style={styles.margins}>{links}</View>
    </ScrollArea>
  );

  return (
    <Page maxWidth={hasTwoColumns ? TWO_COLUMN_MAX_WIDTH : undefined}>
      <ModalHeader label="Tactus Pro" />
      <View style={styles.columns}>
        {mainColumn}
        {hasTwoColumns && (
          <ScrollArea {...offerScrollProps}>{offerBlock}</ScrollArea>
        )}
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: PAGE_MARGIN },
  columns: { flex: 1, flexDirection: 'row' },
  content: { flexGrow: 1, justifyContent: 'space-between' },
});
