import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ClosingRule, LabeledRow } from '../../components/LabeledRow';
import {
  SheetHeader,
  type SheetHeaderProps,
} from '../../components/SheetHeader';
import { TextField } from '../../components/TextField';
import { useToast } from '../../components/Toast';
import { MAX_NAME_LENGTH } from '../../core/beat';
import {
  getNameError,
  getNameLength,
  type NameError,
} from '../../library/beatNames';
import { SPACING } from '../../theme';
import { FailureRow } from './FailureRow';
import { useLibraryOperation } from './useLibraryOperation';

const NAME_ERROR_TEXT: Record<NameError, string> = {
  empty: 'Give your beat a name.',
  tooLong: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
};

interface NameSheetProps {
  header: SheetHeaderProps;
  initialName: string;
  autoFocus: boolean;
  submitLabel: string;
  failureLabel: string;
  reassurance: string;
  submitName(name: string): Promise<void>;
  onSuccess(): void;
}

/** The form shared by Save and Rename. */
export function NameSheet({
  header,
  initialName,
  autoFocus,
  submitLabel,
  failureLabel,
  reassurance,
  submitName,
  onSuccess,
}: NameSheetProps) {
  const { isBusy, failure, run } = useLibraryOperation();
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameError = getNameError(name);
  // An empty field is a normal step in retyping a name, so it is reported on submit.
  const visibleError =
    isSubmitted || nameError === 'tooLong' ? nameError : undefined;

  // An earlier toast would cover the field.
  const toast = useToast();
  useEffect(() => toast.hide(), [toast]);

  function handleChangeText(text: string): void {
    setName(text);
    setIsSubmitted(false);
  }

  function handleSubmit(): void {
    setIsSubmitted(true);
    if (nameError === undefined) {
      Keyboard.dismiss();
      void run(() => submitName(name), onSuccess);
    }
  }

  return (
    <BottomSheet
      footer={
        <Button
          label={failure ? 'Try again' : submitLabel}
          isBusy={isBusy}
          onPress={handleSubmit}
        />
      }
    >
      <SheetHeader {...header} />
      <LabeledRow label="Name">
        {/* No maxLength: it counts UTF-16 units and would cut an emoji in half. */}
        <TextField
          label="Name"
          value={name}
          onChangeText={handleChangeText}
          onSubmitEditing={handleSubmit}
          suffix={`${getNameLength(name)}/${MAX_NAME_LENGTH}`}
          error={visibleError && NAME_ERROR_TEXT[visibleError]}
          autoFocus={autoFocus}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior="submit"
        />
      </LabeledRow>
      <LabeledRow height={SPACING.md} />
      {failure && (
        <>
          <FailureRow
            label={failureLabel}
            failure={failure}
            reassurance={reassurance}
          />
          <ClosingRule />
        </>
      )}
    </BottomSheet>
  );
}
