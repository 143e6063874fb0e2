import { useState } from 'react';

import { LabeledRow } from '../../components/LabeledRow';
import { TextField } from '../../components/TextField';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { MAX_NAME_LENGTH } from '../../core/beat';
import { updatePadSample } from '../../core/edits/padSounds';
import { createUndoGroup } from '../../editor/beatEditor';
import {
  getNameError,
  getNameLength,
  normalizeName,
  truncateName,
} from '../../library/beatNames';
import { getPadLabel } from '../../sounds/padLabel';
import { PadHeader, type PadViewProps } from './PadSheetParts';

const ERROR_TEXT = {
  empty: 'Give the sound a name.',
  tooLong: `Use ${MAX_NAME_LENGTH} characters or fewer.`,
};

/** Applies each text at once, as far as it fits, so that closing the sheet loses nothing. */
export function RenameView({
  voice,
  onDone,
}: PadViewProps & { onDone(): void }) {
  const { editor } = useApplication();
  const label = useBeat(beat => getPadLabel(beat, voice));
  const [initialLabel] = useState(label);
  const [text, setText] = useState(label);
  const [group] = useState(createUndoGroup);
  const error = getNameError(text);

  function changeText(nextText: string) {
    setText(nextText);
    const changes = {
      label:
        getNameError(nextText) === 'empty'
          ? initialLabel
          : truncateName(normalizeName(nextText)),
    };
    editor.apply(beat => updatePadSample(beat, voice, changes), group);
  }

  return (
    <>
      <PadHeader voice={voice} title={label} closeLabel="Done" />
      <LabeledRow label="Name">
        <TextField
          label="Sound name"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => error === undefined && onDone()}
          suffix={`${getNameLength(text)}/${MAX_NAME_LENGTH}`}
          error={error && ERROR_TEXT[error]}
          returnKeyType="done"
          autoFocus
        />
      </LabeledRow>
    </>
  );
}
