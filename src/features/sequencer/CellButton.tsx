import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { PROBABILITY_RANGE, STEPS_PER_BAR } from '../../core/beat';
import {
  type ColorName,
  EDITOR_TOUCH_TARGET,
  HAIRLINE,
  SPACING,
  useColors,
} from '../../theme';
import {
  describeCellValues,
  formatNoteNames,
  formatPercent,
} from './cellValues';
import { isColumnShaded } from './gridGeometry';
import type { RowId } from './rows';
import type { StepSpan } from './stepSpans';
import { type CellActions, LONG_PRESS_DELAY_MS } from './useCellActions';

const GAP = 3;
const MAX_DETAIL_LENGTH = 6;
const ACCESSIBILITY_ACTIONS = [{ name: 'longpress', label: 'Edit step' }];

const APPEARANCES = {
  shaded: { fill: 'surface', outline: 'surface', text: 'textSecondary' },
  unshaded: { fill: 'background', outline: 'divider', text: 'textSecondary' },
  on: { fill: 'foreground', outline: 'foreground', text: 'background' },
  ghost: { fill: 'disabled', outline: 'disabled', text: 'foreground' },
} satisfies Record<string, Record<string, ColorName>>;

function formatDetail({ midiNotes, ratchetCount, probability }: StepSpan) {
  return [
    formatNoteNames(midiNotes, MAX_DETAIL_LENGTH),
    ratchetCount > 1 ? `×${ratchetCount} ` : '',
    probability < PROBABILITY_RANGE.max ? formatPercent(probability) : '',
  ]
    .join('')
    .trim();
}

interface CellButtonProps {
  rowId: RowId;
  rowName: string;
  index: number;
  /** Undefined for a rest. */
  span: StepSpan | undefined;
  actions: CellActions;
}

function CellButtonView({
  rowId,
  rowName,
  index,
  span,
  actions,
}: CellButtonProps) {
  const colors = useColors();
  const column = index % STEPS_PER_BAR;
  const state = span?.state ?? 'off';
  const isHeld = span && (span.isContinuation || span.startColumn !== column);
  const restingState = isColumnShaded(column) ? 'shaded' : 'unshaded';
  const appearance = APPEARANCES[state === 'off' ? restingState : state];
  const openEditor = () => actions.openEditor(rowId, index);

  return (
    <Touchable
      aria-label={`${rowName}, step ${index + 1}, ${isHeld ? 'held' : state}`}
      aria-valuetext={span && describeCellValues(span)}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={openEditor}
      testID={`step-button-${index}`}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onPress={() => actions.cycleStep(rowId, index)}
      onLongPress={openEditor}
      style={styles.target}
    >
      <View
        style={[
          styles.face,
          {
            backgroundColor: colors[appearance.fill],
            borderColor: colors[appearance.outline],
          },
        ]}
      >
        <Text variant="smallLabel" color={appearance.text} style={styles.text}>
          {index + 1}
        </Text>
        {isHeld ? (
          <View
            style={[styles.tie, { backgroundColor: colors[appearance.text] }]}
          />
        ) : (
          <Text
            variant="smallLabel"
            color={appearance.text}
            numberOfLines={1}
            maxFontSizeMultiplier={1}
            style={[styles.text, styles.detail]}
          >
            {span && formatDetail(span)}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

/** One step of the selected row. An edit rebuilds every span, so props are compared by value. */
export const CellButton = memo(CellButtonView, isEqual);

const styles = StyleSheet.create({
  target: { flex: 1, height: EDITOR_TOUCH_TARGET + GAP, padding: GAP / 2 },
  face: {
    flex: 1,
    justifyContent: 'space-between',
    paddingVertical: 2,
    borderWidth: HAIRLINE,
  },
  // Capitals would turn the flat sign into a B.
  text: { paddingLeft: SPACING.xs, textTransform: 'none', letterSpacing: 0 },
  detail: { fontSize: 9, paddingLeft: 3, marginRight: -SPACING.xs },
  tie: { height: HAIRLINE, marginBottom: 6, marginHorizontal: -HAIRLINE },
});
