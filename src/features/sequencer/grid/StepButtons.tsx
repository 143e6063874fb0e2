import isEqual from 'fast-deep-equal';
import { memo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { ACTIVATE_ACTION } from '../../../components/activation';
import { Text } from '../../../components/Text';
import { useElementSize } from '../../../components/useElementSize';
import { useBeat } from '../../../context/useBeat';
import { useSection } from '../../../context/useSection';
import { PROBABILITY_RANGE } from '../../../core/notes';
import { getRow, type RowId } from '../../../core/rows';
import type { ScaleLock } from '../../../core/harmony/scales';
import { STEPS_PER_BAR, TICKS_PER_BAR } from '../../../core/ticks';
import {
  type ColorName,
  EDITOR_MARGIN,
  EDITOR_TOUCH_TARGET,
  HAIRLINE,
  useColors,
} from '../../../theme';
import {
  type CellValues,
  describeCellValues,
  formatNoteNames,
  formatPercent,
  listCellValues,
} from '../cellValues';
import type { CellActions, StepPosition } from '../useCellActions';
import {
  useGridTicks,
  useRowName,
  useSequencerState,
} from '../useSequencerState';
import { CellTouchSurface } from './CellTouchSurface';
import type { Point } from './gridGeometry';

const GAP = 3;
const LINE_HEIGHT = EDITOR_TOUCH_TARGET + GAP;
const MAX_DETAIL_LENGTH = 5;
const ACCESSIBILITY_ACTIONS = [
  ACTIVATE_ACTION,
  { name: 'longpress', label: 'Edit step' },
];

const APPEARANCES = {
  off: { fill: 'surface', text: 'textSecondary' },
  on: { fill: 'foreground', text: 'background' },
  ghost: { fill: 'disabled', text: 'foreground' },
  held: { fill: 'border', text: 'foreground' },
} satisfies Record<CellValues['state'], Record<string, ColorName>>;

interface RowProps {
  rowId: RowId;
  actions: CellActions;
}

interface StepProps extends RowProps, StepPosition {
  rowName: string;
  /** Counted from the start of the section. */
  index: number;
  values: CellValues;
  scaleLock: ScaleLock | undefined;
}

/** The props of each step of the shown bar. */
function useSteps({ rowId, actions }: RowProps): StepProps[] {
  const rowName = useRowName(rowId);
  const gridTicks = useGridTicks(rowId);
  const barIndex = useSequencerState(state => state.barIndex);
  const scaleLock = useBeat(beat => beat.scaleLock);
  const section = useSection(selected => selected);
  const cells = listCellValues(section, getRow(rowId), barIndex, gridTicks);
  return cells.map((values, column) => {
    const index = barIndex * cells.length + column;
    return { rowId, actions, rowName, column, index, values, scaleLock };
  });
}

/** Touches go to the surface around the step, so only assistive technology calls these. */
function getAccessibilityProps(step: StepProps): ViewProps {
  const { rowName, index, values, actions } = step;
  return {
    accessible: true,
    role: 'button',
    'aria-label': `${rowName}, step ${index + 1}, ${values.state}`,
    'aria-valuetext':
      values.state === 'off'
        ? undefined
        : describeCellValues(values, step.scaleLock),
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityTap: () => actions.cycleStep(step),
    onAccessibilityAction: ({ nativeEvent: { actionName } }) =>
      actions[actionName === 'activate' ? 'cycleStep' : 'openEditor'](step),
    testID: `step-button-${index}`,
  };
}

function formatDetail({ values, scaleLock }: StepProps): string {
  const { state, midiNotes, hitCount, probability } = values;
  if (midiNotes.length > 0) {
    return state === 'held'
      ? '–'
      : formatNoteNames(midiNotes, scaleLock, MAX_DETAIL_LENGTH);
  }
  return [
    hitCount > 1 && `×${hitCount}`,
    probability < PROBABILITY_RANGE.max && formatPercent(probability),
  ]
    .filter(Boolean)
    .join(' ');
}

// An edit rebuilds the values of every step, so their props are compared by value.

const StepButton = memo(function StepButtonView(step: StepProps) {
  const colors = useColors();
  const { fill, text } = APPEARANCES[step.values.state];
  return (
    <View
      {...getAccessibilityProps(step)}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors.background },
      ]}
    >
      <Text variant="smallLabel" color={text} style={styles.text}>
        {step.index + 1}
      </Text>
      <Text
        variant="smallLabel"
        color={text}
        numberOfLines={1}
        maxFontSizeMultiplier={1}
        style={[styles.text, styles.detail]}
      >
        {formatDetail(step)}
      </Text>
    </View>
  );
}, isEqual);

const StepTarget = memo(function StepTargetView(step: StepProps) {
  return <View {...getAccessibilityProps(step)} style={styles.target} />;
}, isEqual);

/** Invisible elements over a row of the grid, for voice control and switch access. */
export function StepTargets({
  top,
  height,
  ...props
}: RowProps & { top: number; height: number }) {
  return (
    <View style={[styles.targets, { top, height }]}>
      {useSteps(props).map(step => (
        <StepTarget key={step.column} {...step} />
      ))}
    </View>
  );
}

function ButtonLines({
  lineLength,
  ...props
}: RowProps & { lineLength: number }) {
  const steps = useSteps(props);
  return steps
    .filter(({ column }) => column % lineLength === 0)
    .map(({ column }) => (
      <View key={column} style={styles.line}>
        {steps.slice(column, column + lineLength).map(step => (
          <StepButton key={step.column} {...step} />
        ))}
      </View>
    ));
}

/** The selected row as large buttons, which screen readers use instead of the grid. */
export function StepButtons({ rowId, actions }: RowProps) {
  const [{ width }, onLayout] = useElementSize();
  const stepCount = TICKS_PER_BAR / useGridTicks(rowId);
  const lineCount = width >= STEPS_PER_BAR * EDITOR_TOUCH_TARGET ? 1 : 2;
  const lineLength = stepCount / lineCount;
  const buttonWidth = width / lineLength;

  function findPosition({ x, y }: Point) {
    const isInside =
      x >= 0 && x < width && y >= 0 && y < lineCount * LINE_HEIGHT;
    const lineIndex = Math.floor(y / LINE_HEIGHT);
    const column = lineIndex * lineLength + Math.floor(x / buttonWidth);
    return isInside ? { rowId, column } : undefined;
  }

  function getCellRect({ column }: StepPosition) {
    return {
      x: (column % lineLength) * buttonWidth + GAP / 2,
      y: Math.floor(column / lineLength) * LINE_HEIGHT + GAP / 2,
      width: buttonWidth - GAP,
      height: LINE_HEIGHT - GAP,
    };
  }

  return (
    <View testID="step-buttons" onLayout={onLayout} style={styles.buttons}>
      <CellTouchSurface
        actions={actions}
        findPosition={findPosition}
        getCellRect={getCellRect}
        testID="step-button-surface"
      >
        <ButtonLines rowId={rowId} actions={actions} lineLength={lineLength} />
      </CellTouchSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  // Offsets the borders of the outer buttons.
  buttons: { marginHorizontal: EDITOR_MARGIN - GAP / 2 },
  line: { flexDirection: 'row', height: LINE_HEIGHT },
  button: {
    flex: 1,
    justifyContent: 'space-between',
    paddingVertical: 2,
    borderWidth: GAP / 2,
  },
  // Capitals would turn the flat sign into a B.
  text: { paddingLeft: 3, textTransform: 'none', letterSpacing: 0 },
  detail: { letterSpacing: -0.5, marginRight: -HAIRLINE },
  targets: { position: 'absolute', left: 0, right: 0, flexDirection: 'row' },
  target: { flex: 1 },
});
