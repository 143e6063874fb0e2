import { useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { ClosingRule } from '../../components/LabeledRow';
import { Page } from '../../components/Page';
import { SheetHeader } from '../../components/SheetHeader';
import { useApplication } from '../../context/ApplicationContext';
import { PAGE_MARGIN, SPACING, useWindowLayout } from '../../theme';
import { WriteFailureRow } from '../settings/WriteFailureRow';
import {
  type CalibrationStatus,
  createLatencyCalibrator,
} from './latencyCalibrator';
import { LatencyRows } from './LatencyRows';
import { TapPad } from './TapPad';

const BUTTON_LABELS: Partial<Record<CalibrationStatus, string>> = {
  idle: 'Start',
  measuring: 'Stop',
  measured: 'Measure again',
};

export function CalibrationPage() {
  const application = useApplication();
  const { width, isCompact } = useWindowLayout();
  const [calibrator] = useState(() => createLatencyCalibrator(application));
  const status = useStore(calibrator.store, state => state.status);
  const isMeasuring = status === 'measuring';

  useEffect(() => {
    application.engine.refreshRoute();
    return calibrator.cancel;
  }, [application, calibrator]);

  return (
    <Page maxWidth={isCompact ? width : undefined}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, isCompact && styles.columns]}
      >
        <View style={isCompact && styles.rowsColumn}>
          <SheetHeader label="Timing" title="Latency" />
          <LatencyRows calibrator={calibrator} />
          <WriteFailureRow />
          <ClosingRule />
        </View>
        <View style={[styles.measurement, isCompact && styles.padColumn]}>
          <TapPad calibrator={calibrator} />
          <Button
            label={BUTTON_LABELS[status] ?? 'Try again'}
            variant={isMeasuring ? 'outlined' : 'primary'}
            onPress={isMeasuring ? calibrator.cancel : calibrator.start}
          />
        </View>
      </ScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingVertical: SPACING.sm },
  columns: { flexDirection: 'row' },
  // Wide enough for the row labels and the stepper.
  rowsColumn: { width: 360 },
  padColumn: { flex: 1 },
  measurement: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.sm,
    paddingHorizontal: PAGE_MARGIN,
  },
});
