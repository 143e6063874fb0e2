import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LabeledRow } from '../../components/LabeledRow';
import { Text } from '../../components/Text';
import { useApplication } from '../../context/ApplicationContext';
import { KIT_IDS } from '../../core/soundIds';
import { countReadableBeats } from '../../storage/indexEntry';
import {
  PAGE_MARGIN,
  SPACING,
  useFontScale,
  useWindowLayout,
} from '../../theme';
import { AudioFailureBanner } from '../editor/AudioFailureBanner';
import { KitPreview } from './KitPreview';
import { getReasonText } from './reasonText';
import { usePaywallMetrics } from './usePaywallMetrics';

const BENEFITS = [
  { label: 'Kits', text: 'Electro 808, Lo-Fi, Trap' },
  { label: 'Keys', text: 'Synths, pianos, 808 bass' },
  { label: 'Beats', text: 'As many as you like' },
  { label: 'Export', text: 'WAV, M4A, stems, MIDI' },
];

/** Why the Paywall opened, and what Pro includes. The kits play when tapped. */
export function ProOverview({ isPro }: { isPro: boolean }) {
  const { library, proAccess } = useApplication();
  const [request] = useState(proAccess.store.getState().paywallRequest);
  const savedCount = useStore(library.store, state =>
    countReadableBeats(state.entries),
  );
  const reason =
    request && !isPro ? getReasonText(request.reason, savedCount) : undefined;
  const title = isPro ? 'You have Pro.' : 'Every sound. No\u00a0limits.';
  const { isNarrow, isCompact } = useWindowLayout();
  const fontScale = useFontScale();
  const isTight = isNarrow || (isCompact && fontScale > 1);
  const metrics = usePaywallMetrics();
  // Grows with the text, so that each label stays level with its first line.
  const benefitHeight = metrics.benefitHeight * fontScale;
  return (
    <View style={{ gap: metrics.gap }}>
      <View style={styles.kits}>
        {KIT_IDS.map(kitId => (
          <KitPreview key={kitId} kitId={kitId} size={metrics.thumbnailSize} />
        ))}
      </View>
      <AudioFailureBanner />
      <View style={styles.heading}>
        <Text variant={metrics.titleVariant} role="heading">
          {reason?.title ?? title}
        </Text>
        {reason && (
          <Text variant="caption" color="textSecondary">
            {reason.detail}
          </Text>
        )}
      </View>
      <View>
        {BENEFITS.map(({ label, text }) => (
          <LabeledRow key={label} label={label} height={benefitHeight}>
            <Text variant={isTight ? 'caption' : 'body'}>{text}</Text>
          </LabeledRow>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  kits: { flexDirection: 'row', paddingHorizontal: SPACING.md },
  heading: { paddingHorizontal: PAGE_MARGIN, gap: SPACING.xs },
});
