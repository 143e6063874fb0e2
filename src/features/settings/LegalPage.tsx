import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import type { LibraryRoutes } from '../../navigation/libraryRoutes';
import { HAIRLINE, PAGE_MARGIN, SPACING, useColors } from '../../theme';
import { LEGAL_DOCUMENTS } from './legalDocuments';

export function LegalPage({ document }: LibraryRoutes['Legal']) {
  const navigation = useNavigation();
  const colors = useColors();
  const { title, summary, sections } = LEGAL_DOCUMENTS[document];

  return (
    <Page>
      <View style={styles.toolbar}>
        <Text variant="label" color="textSecondary">
          Legal
        </Text>
        <TextButton label="Close" onPress={() => navigation.goBack()} />
      </View>
      <ScrollView contentContainerStyle={styles.content}>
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
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingTop: SPACING.xs,
    paddingHorizontal: PAGE_MARGIN,
  },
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
