import { type ComponentProps, useEffect, useRef, useState } from 'react';

import { createUndoGroup, type UndoGroup } from '../editor/beatEditor';
import { IconButton } from './IconButton';
import { useStableCallback } from './useStableCallback';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 70;

interface RepeatButtonProps extends ComponentProps<typeof IconButton> {
  /** All steps of one press share `group`. */
  onStep(group: UndoGroup): void;
  /** Called once, after the last step of a press. */
  onStepEnd?(): void;
}

/** An icon button that repeats while held, until it is disabled. */
export function RepeatButton({
  onStep,
  onStepEnd,
  ...props
}: RepeatButtonProps) {
  const { disabled } = props;
  const groupRef = useRef(createUndoGroup());
  const [isRepeating, setIsRepeating] = useState(false);
  const applyStep = useStableCallback(() => onStep(groupRef.current));
  const stopRepeating = useStableCallback(() => {
    if (isRepeating) {
      setIsRepeating(false);
      onStepEnd?.();
    }
  });

  useEffect(() => {
    if (disabled) {
      stopRepeating();
    } else if (isRepeating) {
      const timer = setInterval(applyStep, REPEAT_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [isRepeating, disabled, applyStep, stopRepeating]);

  function startPress() {
    groupRef.current = createUndoGroup();
    applyStep();
  }

  return (
    <IconButton
      {...props}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={() => {
        startPress();
        onStepEnd?.();
      }}
      onLongPress={() => {
        startPress();
        setIsRepeating(true);
      }}
      onPressOut={stopRepeating}
    />
  );
}
