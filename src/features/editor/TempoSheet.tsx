import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ClosingRule, LabeledRow } from '../../components/LabeledRow';
import { SheetHeader } from '../../components/SheetHeader';
import { TextField } from '../../components/TextField';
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
  const navigation = useNavigation();
  const tempo = useTempo();
  const summary = useBeatSummary();
  const [typedText, setTypedText] = useState<string>();
  const [error, setError] = useState<string>();
  const { isCompact } = useWindowLayout();
  const text = typedText ?? String(tempo.value);

  function changeText(nextText?: string) {
    setTypedText(nextText);
    setError(undefined);
  }

  function submitText() {
    const bpm = parseBpm(text);
    if (bpm === undefined) {
      setError(`Type a number from ${min} to ${max}.`);
    } else {
      tempo.onChange(bpm, createUndoGroup());
      navigation.goBack();
    }
  }

  return (
    <BottomSheet footer={<Button label="Set tempo" onPress={submitText} />}>
      <SheetHeader label="Tempo" title="Set the tempo" summary={summary} />
      <LabeledRow label="BPM">
        <TextField
          label="Tempo in BPM"
          value={text}
          onChangeText={changeText}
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
          <TempoButtons
            typedBpm={parseBpm(text)}
            onTempoChange={() => changeText()}
          />
        </LabeledRow>
      )}
      <QuantizeRow />
      <ClosingRule />
    </BottomSheet>
  );
}
