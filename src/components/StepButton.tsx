import { useEffect, useRef, useState } from 'react';

import { clamp } from '../core/math';
import { createUndoGroup } from '../editor/beatEditor';
import type { ColorName } from '../theme';
import type { Adjustable } from './adjustable';
import { IconButton } from './IconButton';
import { useStableCallback } from './useStableCallback';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 70;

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
  const groupRef = useRef(createUndoGroup());
  const [isRepeating, setIsRepeating] = useState(false);
  const nextValue = clamp(value + direction, range);
  const isAtLimit = nextValue === value;
  const applyStep = useStableCallback(() =>
    onChange(nextValue, groupRef.current),
  );
  const stopRepeating = useStableCallback(() => {
    if (isRepeating) {
      setIsRepeating(false);
      onChangeEnd?.(value);
    }
  });

  useEffect(() => {
    if (isAtLimit) {
      stopRepeating();
    } else if (isRepeating) {
      const timer = setInterval(applyStep, REPEAT_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isRepeating, isAtLimit, applyStep, stopRepeating]);

  function startChange() {
    groupRef.current = createUndoGroup();
    applyStep();
  }

  return (
    <IconButton
      icon={direction > 0 ? 'plus' : 'minus'}
      label={`${direction > 0 ? 'Increase' : 'Decrease'} ${label.toLowerCase()}`}
      size={size}
      color={color}
      disabled={isAtLimit}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => {
        startChange();
        onChangeEnd?.(nextValue);
      }}
      onLongPress={() => {
        startChange();
        setIsRepeating(true);
      }}
      onPressOut={stopRepeating}
    />
  );
}
