import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import type { BeatSummary } from '../core/beatSummary';
import { keepFactsWhole } from '../core/text/keepFactsWhole';
import {
  PAGE_MARGIN,
  SPACING,
  TOUCH_TARGET,
  TYPOGRAPHY,
  useFontScale,
  useWindowLayout,
} from '../theme';
import { BeatThumbnail } from './BeatThumbnail';
import { LabeledRow, useLabelColumnWidth } from './LabeledRow';
import { Text } from './Text';
import { TextButton } from './TextButton';

const THUMBNAIL_SIZE = 68;
const COMPACT_THUMBNAIL_SIZE = 56;
/** The part of the close button's touch target that lies above the rule. */
const TOP_OVERHANG = 12;

export interface SheetHeaderProps {
  /** The small label above the title. */
  label: string;
  title: string;
  detail?: string;
  /** Defaults to the app's logo. */
  summary?: BeatSummary;
  closeLabel?: string;
  hasCloseButton?: boolean;
  /** Replaces navigating back. */
  onClose?(): void;
}

/** The first row of a sheet or a page. Its close button navigates back. */
export function SheetHeader({
  label,
  title,
  detail,
  summary,
  closeLabel = 'Close',
  hasCloseButton = true,
  onClose,
}: SheetHeaderProps) {
  const navigation = useNavigation();
  const { isCompact, isNarrow, hasLimitedWidth } = useWindowLayout();
  const thumbnailSize = isCompact ? COMPACT_THUMBNAIL_SIZE : THUMBNAIL_SIZE;
  const left = useLabelColumnWidth() - thumbnailSize - 12;
  // Keeps the close button level with the label, whose line grows downwards.
  const top = (TYPOGRAPHY.label.lineHeight * (useFontScale() - 1)) / 2;
  return (
    <View style={styles.header}>
      <LabeledRow height={thumbnailSize}>
        <View style={[styles.text, isCompact && styles.compactText]}>
          <Text
            variant={hasLimitedWidth ? 'smallLabel' : 'label'}
            color="textSecondary"
            style={styles.label}
          >
            {label}
          </Text>
          <Text
            variant={isNarrow || isCompact ? 'heading' : 'title'}
            role="heading"
          >
            {title}
          </Text>
          {detail !== undefined && (
            <Text variant="smallLabel" color="textSecondary">
              {keepFactsWhole(detail)}
            </Text>
          )}
        </View>
      </LabeledRow>
      <View style={[styles.thumbnail, { left }]}>
        <BeatThumbnail summary={summary} size={thumbnailSize} />
      </View>
      {hasCloseButton && (
        <TextButton
          label={closeLabel}
          onPress={() => (onClose ?? navigation.goBack)()}
          style={[styles.closeButton, { top }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: TOP_OVERHANG },
  text: {
    flexGrow: 1,
    gap: SPACING.xs,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.md,
  },
  compactText: { gap: 0, paddingBottom: SPACING.xs },
  label: { marginRight: TOUCH_TARGET + SPACING.md, marginBottom: 2 },
  thumbnail: { position: 'absolute', top: TOP_OVERHANG },
  closeButton: {
    position: 'absolute',
    right: 0,
    paddingHorizontal: PAGE_MARGIN,
  },
});
