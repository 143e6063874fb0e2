import { useEffect, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ButtonGroup } from '../../components/ButtonGroup';
import { ClosingRule, LabeledRow } from '../../components/LabeledRow';
import {
  SheetHeader,
  type SheetHeaderProps,
} from '../../components/SheetHeader';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { AlertRow } from '../../components/TextRows';
import { useToast } from '../../components/Toast';
import { useDiscardPrompt } from '../../components/useDiscardPrompt';
import { MAX_NAME_LENGTH } from '../../core/beat';
import {
  getNameError,
  getNameLength,
  type NameError,
  normalizeName,
} from '../../library/beatNames';
import { SPACING } from '../../theme';
import { FailureRow } from './FailureRow';
import { useLibraryOperation } from './useLibraryOperation';

const NAME_ERROR_TEXT: Record<NameError, string> = {
  empty: 'Give your beat a name.',
  tooLong: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
};

export interface NameAction {
  label: string;
  submitName(name: string): Promise<void>;
  /** Called as the sheet closes. */
  onSuccess?(): void;
}

interface NameSheetProps {
  header: SheetHeaderProps;
  initialName: string;
  autoFocus: boolean;
  /** A sentence below the field. */
  note?: string;
  failureLabel: string;
  reassurance: string;
  action: NameAction;
  secondaryAction?: NameAction;
}

/** The form shared by Save and Rename. */
export function NameSheet({
  header,
  initialName,
  autoFocus,
  note,
  failureLabel,
  reassurance,
  action,
  secondaryAction,
}: NameSheetProps) {
  const { isBusy, failure, runOperation } = useLibraryOperation();
  const [name, setName] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [lastActionLabel, setLastActionLabel] = useState<string>();
  const nameError = getNameError(name);
  // An empty field is a normal step in retyping a name, so it is reported on submit.
  const visibleError =
    isSubmitted || nameError === 'tooLong' ? nameError : undefined;
  const { isPromptVisible, hidePrompt, handleBack, closeSheet } =
    useDiscardPrompt(
      nameError !== 'empty' &&
        normalizeName(name) !== normalizeName(initialName) &&
        !isBusy,
    );

  // An earlier toast would cover the field.
  const toast = useToast();
  useEffect(() => toast.hide(), [toast]);

  function handleChangeText(text: string): void {
    setName(text);
    setIsSubmitted(false);
  }

  function submitAction({ label, submitName, onSuccess }: NameAction): void {
    setIsSubmitted(true);
    if (nameError === undefined && !isBusy) {
      setLastActionLabel(label);
      Keyboard.dismiss();
      void runOperation(
        () => submitName(name),
        () => {
          closeSheet();
          onSuccess?.();
        },
      );
    }
  }

  function renderButton(shown: NameAction, variant: 'primary' | 'outlined') {
    const isLastAction = shown.label === lastActionLabel;
    return (
      <Button
        label={failure && isLastAction ? 'Try again' : shown.label}
        variant={variant}
        isBusy={isBusy && isLastAction}
        onPress={() => submitAction(shown)}
      />
    );
  }

  return (
    <BottomSheet
      onBack={handleBack}
      pinnedContent={
        (failure || isPromptVisible) && (
          <>
            {failure && (
              <FailureRow
                label={failureLabel}
                failure={failure}
                reassurance={reassurance}
              />
            )}
            {isPromptVisible && (
              <AlertRow label="Unsaved" title="Keep the name you typed?" />
            )}
            <ClosingRule />
          </>
        )
      }
      footer={
        <ButtonGroup>
          {secondaryAction && renderButton(secondaryAction, 'outlined')}
          {renderButton(action, 'primary')}
          {isPromptVisible && (
            <Button
              label="Discard name"
              variant="outlined"
              disabled={isBusy}
              onPress={closeSheet}
            />
          )}
        </ButtonGroup>
      }
    >
      <SheetHeader {...header} />
      <LabeledRow label="Name">
        {/* No maxLength: it counts UTF-16 units and would cut an emoji in half. */}
        <TextField
          label="Name"
          value={name}
          onChangeText={handleChangeText}
          onFocus={hidePrompt}
          onSubmitEditing={() => submitAction(action)}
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
      <LabeledRow height={SPACING.md}>
        {note !== undefined && (
          <Text variant="caption" color="textSecondary" style={styles.note}>
            {note}
          </Text>
        )}
      </LabeledRow>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  note: { paddingVertical: SPACING.sm },
});
