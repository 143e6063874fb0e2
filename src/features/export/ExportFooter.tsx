import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { ClosingRule } from '../../components/LabeledRow';
import type { Beat } from '../../core/beat';
import { findExportBlocker } from '../../export/exportPlan';
import {
  PAGE_MARGIN,
  SPACING,
  useFontScale,
  useWindowLayout,
} from '../../theme';
import { ExportButton } from './ExportButton';
import { ExportStatus } from './ExportStatus';
import { useExportPlan } from './useExportPlan';

/** At normal text size. */
const COMPACT_BUTTON_WIDTH = 180;

/** The status and the action, side by side on a phone in landscape. They never scroll out of view. */
export function ExportFooter({ beat }: { beat: Beat }) {
  const plan = useExportPlan(beat);
  const blocker = useMemo(() => findExportBlocker(plan), [plan]);
  const { isCompact } = useWindowLayout();
  const width = COMPACT_BUTTON_WIDTH * useFontScale();
  const button = <ExportButton beat={beat} blocker={blocker} />;
  return (
    <>
      <View style={styles.row}>
        <View style={styles.status}>
          <ExportStatus plan={plan} blocker={blocker} />
        </View>
        {isCompact && (
          <View style={[styles.compactButton, { width }]}>{button}</View>
        )}
      </View>
      <ClosingRule />
      {!isCompact && <View style={styles.button}>{button}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  status: { flex: 1 },
  compactButton: { marginRight: PAGE_MARGIN },
  button: { paddingTop: SPACING.lg, paddingHorizontal: PAGE_MARGIN },
});
