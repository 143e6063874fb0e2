import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LabeledRow } from '../../components/LabeledRow';
import { RowText } from '../../components/RowText';
import { Stepper } from '../../components/Stepper';
import { TextButton } from '../../components/TextButton';
import { useApplication } from '../../context/ApplicationContext';
import { LATENCY_INCREMENT_MS } from '../../core/latencyEstimate';
import {
  getOutputLatencyMs,
  OUTPUT_LATENCY_MS_RANGE,
  type OutputConnection,
} from '../../core/outputLatency';
import type { LatencyCalibrator } from './latencyCalibrator';

const ROUTE_NAMES: Record<OutputConnection, string> = {
  speaker: 'Built-in speaker',
  wired: 'Wired output',
  wireless: 'Wireless output',
};

/** The stepper counts in increments, not in milliseconds. */
const INCREMENT_RANGE = {
  min: OUTPUT_LATENCY_MS_RANGE.min / LATENCY_INCREMENT_MS,
  max: OUTPUT_LATENCY_MS_RANGE.max / LATENCY_INCREMENT_MS,
};

/** The current output route and its latency, which can be adjusted or reset. */
export function LatencyRows({ calibrator }: { calibrator: LatencyCalibrator }) {
  const { engine, settings } = useApplication();
  const route = useStore(engine.outputStore, state => state.route);
  const calibration = useStore(
    settings.store,
    state => state.latencyCalibration,
  );
  const latencyMs = getOutputLatencyMs(route, calibration);
  const isCalibrated = calibration[route] !== undefined;

  return (
    <>
      <LabeledRow label="Playing on">
        <RowText title={ROUTE_NAMES[route]} />
      </LabeledRow>
      <LabeledRow label="Delay">
        <Stepper
          label="Delay"
          value={Math.round(latencyMs / LATENCY_INCREMENT_MS)}
          range={INCREMENT_RANGE}
          onChange={count =>
            calibrator.setLatency(count * LATENCY_INCREMENT_MS)
          }
          formatValue={count => `${count * LATENCY_INCREMENT_MS} ms`}
          testID="latency-value"
          style={styles.stepper}
        />
      </LabeledRow>
      <LabeledRow label="Source">
        <View style={styles.sourceRow}>
          <RowText title={isCalibrated ? 'Calibrated' : 'Estimated'} />
          {isCalibrated && (
            <TextButton
              label="Reset"
              aria-label="Reset to the estimate"
              variant="underlined"
              onPress={() => calibrator.setLatency(undefined)}
            />
          )}
        </View>
      </LabeledRow>
    </>
  );
}

const styles = StyleSheet.create({
  // Aligns the − sign, not its touch target, with the other values.
  stepper: { marginLeft: -18 },
  sourceRow: { flexDirection: 'row', justifyContent: 'space-between' },
});
