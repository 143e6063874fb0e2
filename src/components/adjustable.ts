import type { ViewProps } from 'react-native';

import { clamp, type Range } from '../core/math';
import { createUndoGroup, type UndoGroup } from '../editor/beatEditor';
import { ACTIVATE_ACTION } from './activation';

const ADJUST_ACTIONS = [
  { name: 'increment', label: 'Increase' },
  { name: 'decrement', label: 'Decrease' },
];

/** A numeric value that a slider, a fader or a stepper changes. */
export interface Adjustable {
  /** The accessible name. */
  label: string;
  value: number;
  range: Range;
  /** All changes of one drag or one held press share `group`, so they can undo as one. */
  onChange(value: number, group: UndoGroup): void;
  /** Called once, with the last value, when the drag or the press ends. */
  onChangeEnd?(value: number): void;
  formatValue?(value: number): string;
  /** Replaces `formatValue` for screen readers. */
  describeValue?(value: number): string;
}

/** Props that let a screen reader change the value by `increment` a swipe. */
export function getAdjustableProps(
  {
    label,
    value,
    range,
    onChange,
    onChangeEnd,
    formatValue,
    describeValue = formatValue,
  }: Adjustable,
  increment: number,
  onActivate?: () => void,
): ViewProps {
  return {
    accessible: true,
    // iOS derives its adjustable trait from this name only, not from role="slider".
    accessibilityRole: 'adjustable',
    'aria-label': label,
    'aria-valuemin': range.min,
    'aria-valuemax': range.max,
    'aria-valuenow': value,
    'aria-valuetext': describeValue?.(value) ?? String(value),
    accessibilityActions: onActivate
      ? [...ADJUST_ACTIONS, ACTIVATE_ACTION]
      : ADJUST_ACTIONS,
    // Without a handler, VoiceOver would tap the view's center and move a slider there.
    onAccessibilityTap: () => onActivate?.(),
    onAccessibilityAction({ nativeEvent: { actionName } }) {
      if (actionName === 'activate') {
        onActivate?.();
        return;
      }
      const change = actionName === 'increment' ? increment : -increment;
      const nextValue = clamp(value + change, range);
      onChange(nextValue, createUndoGroup());
      onChangeEnd?.(nextValue);
    },
  };
}
