import { StyleSheet, View } from 'react-native';

import { LabeledRow } from '../../components/LabeledRow';
import { Text } from '../../components/Text';
import { KIT_IDS } from '../../core/soundIds';
import { PAGE_MARGIN, SPACING, useFontScale } from '../../theme';
import { AudioFailureBanner } from '../editor/AudioFailureBanner';
import { KitPreview } from './KitPreview';
import { usePaywallMetrics } from './usePaywallMetrics';

const BENEFITS = [
  { label: 'Kits', text: 'Electro 808, Lo-Fi and Trap' },
  { label: 'Keys', text: 'Synths, pianos, 808 bass' },
  { label: 'Beats', text: 'As many as you like' },
  { label: 'Export', text: 'WAV, M4A, stems, MIDI' },
];

/** What Pro includes: the kits, which play when tapped, and the benefits. */
export function ProOverview({ isPro }: { isPro: boolean }) {
  const metrics = usePaywallMetrics();
  // Grows with the text, so that each label stays level with its first line.
  const benefitHeight = metrics.benefitHeight * useFontScale();
  return (
    <View style={{ gap: metrics.gap }}>
      <View style={styles.kits}>
        {KIT_IDS.map(kitId => (
          <KitPreview key={kitId} kitId={kitId} size={metrics.thumbnailSize} />
        ))}
      </View>
      <AudioFailureBanner />
      <Text variant={metrics.titleVariant} role="heading" style={styles.title}>
        {isPro ? 'You have Pro.' : 'Every sound. No\u00a0limits.'}
      </Text>
      <View>
        {BENEFITS.map(({ label, text }) => (
          <LabeledRow key={label} label={label} height={benefitHeight}>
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
