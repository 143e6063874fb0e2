import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { SPACING } from '../theme';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ButtonGroup } from './ButtonGroup';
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

/**
 * Asks before an action. `children` are rows that stay in view, such as an error.
 * Cancel is last, under the finger that pressed a bottom button or a sheet's last row.
 */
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
  const navigation = useNavigation();
  return (
    <BottomSheet
      pinnedContent={
        <>
          {children}
          <ClosingRule />
        </>
      }
      footer={
        <>
          <ButtonGroup>
            <Button label={confirmLabel} onPress={onConfirm} isBusy={isBusy} />
            {alternative && <Button variant="outlined" {...alternative} />}
          </ButtonGroup>
          <Button
            variant="plain"
            label="Cancel"
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <SheetHeader hasCloseButton={false} {...header} />
      <LabeledRow height={0}>
        <Text>{message}</Text>
        {note !== undefined && <Text color="textSecondary">{note}</Text>}
      </LabeledRow>
      <LabeledRow height={SPACING.md} />
    </BottomSheet>
  );
}
