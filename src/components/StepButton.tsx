import { useRef } from 'react';

import { clamp } from '../core/math';
import type { ColorName } from '../theme';
import type { Adjustable } from './adjustable';
import { RepeatButton } from './RepeatButton';

interface StepButtonProps extends Adjustable {
  direction: 1 | -1;
  size?: number;
  color?: ColorName;
}

/** The − or + button of a stepper. It repeats while held. */
export function StepButton({
  direction,
  size,
  color,
  label,
  value,
  range,
  onChange,
  onChangeEnd,
}: StepButtonProps) {
  const lastValueRef = useRef(value);
  const nextValue = clamp(value + direction, range);
  return (
    <RepeatButton
      icon={direction > 0 ? 'plus' : 'minus'}
      label={`${direction > 0 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`}
      size={size}
      color={color}
      disabled={nextValue === value}
      onStep={group => {
        lastValueRef.current = nextValue;
        onChange(nextValue, group);
      }}
      onStepEnd={() => onChangeEnd?.(lastValueRef.current)}
    />
  );
}
