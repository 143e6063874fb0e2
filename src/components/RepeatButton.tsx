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
  /** Defined from the first step of a press to its end. */
  const groupRef = useRef<UndoGroup>(undefined);
  const [isHeld, setIsHeld] = useState(false);
  const applyStep = useStableCallback(() => {
    groupRef.current ??= createUndoGroup();
    onStep(groupRef.current);
  });
  const endPress = useStableCallback(() => {
    setIsHeld(false);
    if (groupRef.current !== undefined) {
      groupRef.current = undefined;
      onStepEnd?.();
    }
  });

  useEffect(() => {
    if (disabled) {
      endPress();
    } else if (isHeld) {
      let timer = setTimeout(function repeatStep() {
        timer = setTimeout(repeatStep, REPEAT_INTERVAL_MS);
        applyStep();
      }, REPEAT_DELAY_MS);
      return () => clearTimeout(timer);
    }
  }, [isHeld, disabled, applyStep, endPress]);

  function handlePress() {
    if (groupRef.current === undefined) {
      applyStep();
    }
    endPress();
  }

  return (
    <IconButton
      {...props}
      onPressIn={() => setIsHeld(true)}
      onPress={handlePress}
      onPressOut={endPress}
    />
  );
}
