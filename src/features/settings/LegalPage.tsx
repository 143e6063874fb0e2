import { StyleSheet, View } from 'react-native';

import { Page } from '../../components/Page';
import { ScrollArea } from '../../components/ScrollArea';
import { Text } from '../../components/Text';
import type { RootRoutes } from '../../navigation/routes';
import { HAIRLINE, PAGE_MARGIN, SPACING, useColors } from '../../theme';
import { ModalHeader } from '../paywall/ModalHeader';
import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalPage({ document }: RootRoutes['Legal']) {
  const colors = useColors();
  const { title, summary, sections } = LEGAL_DOCUMENTS[document];

  return (
    <Page>
      <ModalHeader label="Legal" />
      <ScrollArea contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{summary}</Text>
        </View>
        {sections.map(({ heading, detail, paragraphs }) => (
          <View
            key={heading}
            style={[styles.section, { borderColor: colors.divider }]}
          >
            <Text variant="action" role="heading">
              {heading}
            </Text>
            {detail !== undefined && (
              <Text variant="smallLabel" color="textSecondary">
                {detail}
              </Text>
            )}
            {paragraphs.map(paragraph => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
      </ScrollArea>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: SPACING.lg,
    paddingHorizontal: PAGE_MARGIN,
    paddingBottom: SPACING.xl,
  },
  introduction: { gap: SPACING.sm },
  section: {
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    borderTopWidth: HAIRLINE,
  },
});
