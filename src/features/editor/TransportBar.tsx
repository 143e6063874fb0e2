import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { StepButton } from '../../components/StepButton';
import type { EditorTab } from '../../navigation/routes';
import {
  EDITOR_MARGIN,
  EDITOR_TOUCH_TARGET,
  SPACING,
  useWindowLayout,
} from '../../theme';
import { TapTempoButton } from './TapTempoButton';
import { TempoDisplay } from './TempoDisplay';
import { TransportButtons } from './TransportButtons';
import { useTempo } from './useTempo';

const MIN_REGULAR_WIDTH = 390;
const REGULAR_BUTTON_SIZE = { width: 54, height: 52 };
const SMALL_BUTTON_SIZE = { width: 46, height: EDITOR_TOUCH_TARGET };
/** Fits three digits, so that − and + stay under the finger while the tempo changes. */
const TEMPO_WIDTH = 92;

const TempoRow = memo(function TempoRowView() {
  const stepProps = {
    ...useTempo(),
    size: EDITOR_TOUCH_TARGET,
    color: 'textSecondary',
  } as const;
  return (
    <View style={styles.tempoRow}>
      <StepButton {...stepProps} direction={-1} />
      <View style={styles.tempo}>
        <TempoDisplay />
      </View>
      <StepButton {...stepProps} direction={1} />
    </View>
  );
});

export function TransportBar({ activeTab }: { activeTab: EditorTab }) {
  const { width, isShort } = useWindowLayout();
  const isSmall = isShort || width < MIN_REGULAR_WIDTH;
  const buttonSize = isSmall ? SMALL_BUTTON_SIZE : REGULAR_BUTTON_SIZE;
  return (
    <View style={[styles.bar, isSmall && styles.smallBar]}>
      <TransportButtons {...buttonSize} activeTab={activeTab} />
      <TempoRow />
      <TapTempoButton label="Tap" style={buttonSize} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: EDITOR_MARGIN,
    paddingTop: 12,
    paddingBottom: 2,
  },
  smallBar: { paddingTop: SPACING.xs, paddingBottom: 0 },
  tempoRow: { flexDirection: 'row', alignItems: 'center' },
  tempo: { width: TEMPO_WIDTH },
});
