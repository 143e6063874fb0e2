import type { PropsWithChildren } from 'react';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ClosingRule, LabeledRow } from './LabeledRow';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { Text } from './Text';

interface ConfirmationSheetProps extends SheetHeaderProps, PropsWithChildren {
  message: string;
  /** A secondary sentence below the message. */
  note?: string;
  confirmLabel: string;
  /** The caller navigates away. */
  onConfirm(): void;
  isBusy?: boolean;
  /** A second choice, such as "Discard". */
  alternative?: { label: string; onPress(): void };
}

/** Asks before an action. `children` are further rows, such as an error. */
export function ConfirmationSheet({
  message,
  note,
  confirmLabel,
  onConfirm,
  isBusy,
  alternative,
  children,
  ...header
}: ConfirmationSheetProps) {
  return (
    <BottomSheet
      footer={
        <>
          <Button label={confirmLabel} onPress={onConfirm} isBusy={isBusy} />
          {alternative && <Button variant="plain" {...alternative} />}
        </>
      }
    >
      <SheetHeader closeLabel="Cancel" {...header} />
      <LabeledRow height={0}>
        <Text>{message}</Text>
        {note !== undefined && <Text color="textSecondary">{note}</Text>}
      </LabeledRow>
      {children}
      <LabeledRow height={24} />
      <ClosingRule />
    </BottomSheet>
  );
}
