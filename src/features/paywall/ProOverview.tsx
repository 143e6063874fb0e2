import { StyleSheet, View } from 'react-native';

import { LabeledRow } from '../../components/LabeledRow';
import { Text } from '../../components/Text';
import { KIT_IDS } from '../../core/soundIds';
import { PAGE_MARGIN, SPACING, useWindowLayout } from '../../theme';
import { KitPreview } from './KitPreview';

const BENEFITS = [
  { label: 'Kits', text: 'Electro 808, Lo-Fi and Trap' },
  { label: 'Keys', text: 'Synth and E-Piano' },
  { label: 'Beats', text: 'Save as many as you like' },
  { label: 'Export', text: 'WAV, stems and MIDI' },
];

const REGULAR_SIZES = { thumbnail: 76, benefitRow: 30, gap: SPACING.md };
const COMPACT_SIZES = { thumbnail: 48, benefitRow: 22, gap: SPACING.sm };

/** What Pro includes: the kits, which play when tapped, and the benefits. */
export function ProOverview({ isPro }: { isPro: boolean }) {
  const { isShort } = useWindowLayout();
  const sizes = isShort ? COMPACT_SIZES : REGULAR_SIZES;
  return (
    <View style={{ gap: sizes.gap }}>
      <View style={styles.kits}>
        {KIT_IDS.map(kitId => (
          <KitPreview key={kitId} kitId={kitId} size={sizes.thumbnail} />
        ))}
      </View>
      <Text
        variant={isShort ? 'heading' : 'title'}
        role="heading"
        style={styles.title}
      >
        {isPro ? 'You have Pro.' : 'Every sound. No limits.'}
      </Text>
      <View>
        {BENEFITS.map(({ label, text }) => (
          <LabeledRow key={label} label={label} height={sizes.benefitRow}>
            <Text>{text}</Text>
          </LabeledRow>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  kits: { flexDirection: 'row', paddingHorizontal: SPACING.md },
  title: { paddingHorizontal: PAGE_MARGIN },
});
