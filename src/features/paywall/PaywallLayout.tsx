import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import {
  MAX_CONTENT_WIDTH,
  PAGE_MARGIN,
  SPACING,
  useWindowLayout,
} from '../../theme';

const TWO_COLUMN_MAX_WIDTH = 900;

interface PaywallLayoutProps {
  /** Spans the column, without margins. */
  overview: ReactNode;
  plans: ReactNode;
  actions: ReactNode;
  links: ReactNode;
}

function Header() {
  const navigation = useNavigation();
  return (
    <View style={[styles.header, styles.margins]}>
      <Text variant="label" color="textSecondary">
        Tactus Pro
      </Text>
      <TextButton
        label="Close"
        onPress={() => navigation.goBack()}
        style={styles.closeButton}
      />
    </View>
  );
}

/** One column, or two on a phone in landscape. The actions never scroll out of view. */
export function PaywallLayout({
  overview,
  plans,
  actions,
  links,
}: PaywallLayoutProps) {
  const { isShort, isWide } = useWindowLayout();
  const hasTwoColumns = isShort && isWide;
  const gap = isShort ? SPACING.sm : SPACING.lg;
  const linkRow = <View style={styles.margins}>{links}</View>;
  return (
    <Page maxWidth={hasTwoColumns ? TWO_COLUMN_MAX_WIDTH : MAX_CONTENT_WIDTH}>
      <Header />
      <View style={styles.columns}>
        {hasTwoColumns && (
          <View style={styles.column}>
            <ScrollView>{overview}</ScrollView>
            {linkRow}
          </View>
        )}
        <View style={styles.column}>
          <ScrollView contentContainerStyle={[styles.content, { gap }]}>
            {!hasTwoColumns && overview}
            <View style={styles.margins}>{plans}</View>
          </ScrollView>
          <View style={[styles.actions, styles.margins, { paddingTop: gap }]}>
            {actions}
          </View>
          {!hasTwoColumns && linkRow}
        </View>
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  margins: { paddingHorizontal: PAGE_MARGIN },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  closeButton: { alignItems: 'flex-end' },
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  content: { flexGrow: 1, justifyContent: 'space-evenly' },
  actions: { gap: SPACING.sm },
});
