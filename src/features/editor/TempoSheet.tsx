import { useState } from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ButtonGroup } from '../../components/ButtonGroup';
import { ClosingRule, LabeledRow } from '../../components/LabeledRow';
import { SheetHeader } from '../../components/SheetHeader';
import { TextField } from '../../components/TextField';
import { AlertRow } from '../../components/TextRows';
import { useDiscardPrompt } from '../../components/useDiscardPrompt';
import { useBeatSummary } from '../../context/useBeatSummary';
import { BPM_RANGE } from '../../core/beat';
import { parseBpm } from '../../core/text/tempoInput';
import { createUndoGroup } from '../../editor/beatEditor';
import { SPACING, useWindowLayout } from '../../theme';
import { QuantizeRow } from './QuantizeRow';
import { TempoButtons } from './TempoButtons';
import { useTempo } from './useTempo';

const { min, max } = BPM_RANGE;

export function TempoSheet() {
  const tempo = useTempo();
  const summary = useBeatSummary();
  const [typedText, setTypedText] = useState<string>();
  const [error, setError] = useState<string>();
  const { isCompact } = useWindowLayout();
  const text = typedText ?? String(tempo.value);
  const bpm = parseBpm(text);
  const { isPromptVisible, hidePrompt, handleBack, closeSheet } =
    useDiscardPrompt(!!typedText?.trim() && bpm !== tempo.value);

  function changeText(nextText?: string) {
    setTypedText(nextText);
    setError(undefined);
    hidePrompt();
  }

  function submitText() {
    if (bpm === undefined) {
      setError(`Type a number from ${min} to ${max}.`);
    } else {
      tempo.onChange(bpm, createUndoGroup());
      closeSheet();
    }
  }

  return (
    <BottomSheet
      onBack={handleBack}
      pinnedContent={
        <>
          {isPromptVisible && (
            <AlertRow label="Unsaved" title="Keep the tempo you typed?" />
          )}
          <ClosingRule />
        </>
      }
      footer={
        <ButtonGroup>
          <Button label="Set tempo" onPress={submitText} />
          {isPromptVisible && (
            <Button
              label="Discard tempo"
              variant="outlined"
              onPress={closeSheet}
            />
          )}
        </ButtonGroup>
      }
    >
      <SheetHeader label="Tempo" title="Set the tempo" summary={summary} />
      <LabeledRow label="BPM">
        <TextField
          label="Tempo in BPM"
          value={text}
          onChangeText={changeText}
          onFocus={hidePrompt}
          onSubmitEditing={submitText}
          submitBehavior="submit"
          inputMode="decimal"
          autoFocus={!isCompact}
          suffix={`${min}–${max}`}
          error={error}
        />
      </LabeledRow>
      <LabeledRow height={SPACING.sm} />
      {isCompact && (
        <LabeledRow label="Adjust">
          <TempoButtons typedBpm={bpm} onTempoChange={() => changeText()} />
        </LabeledRow>
      )}
      <QuantizeRow />
    </BottomSheet>
  );
}
