import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useApplication } from '../../context/ApplicationContext';
import { countSecondBarSteps, setBars } from '../../core/beatEdits';
import { useBeatSummary } from '../library/useBeatSummary';
import { formatStepCount } from './cellValues';

export function DropBarSheet() {
  const { editor } = useApplication();
  const navigation = useNavigation();
  // Read once, so that the text stays while the sheet closes.
  const [stepCount] = useState(() => countSecondBarSteps(editor.getBeat()));

  function dropSecondBar() {
    navigation.goBack();
    editor.apply(beat => setBars(beat, 1));
  }

  return (
    <ConfirmationSheet
      label="Length"
      title="Drop bar 2?"
      summary={useBeatSummary()}
      message={
        stepCount === 0
          ? 'It has no steps.'
          : `Its ${formatStepCount(stepCount)} will be removed.`
      }
      note="You can undo this."
      confirmLabel="Keep one bar"
      onConfirm={dropSecondBar}
    />
  );
}
