import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ClosingRule } from '../../components/LabeledRow';
import { SheetHeader } from '../../components/SheetHeader';
import { useApplication } from '../../context/ApplicationContext';
import { summarizeBeat } from '../../core/beatSummary';
import { applyGroove, type Groove, STARTER_GROOVES } from '../../core/grooves';
import { useWindowLayout } from '../../theme';
import { GrooveRow } from './GrooveRow';

/** Plays each starter groove on the beat's own kit. Only Use edits the beat. */
export function GroovesSheet() {
  const { editor, engine } = useApplication();
  const navigation = useNavigation();
  // A phone in landscape has no fixed footer, so the selected row has the button.
  const { isCompact } = useWindowLayout();
  const previewBeat = useStore(engine.store, state => state.previewBeat);
  const [selectedGroove, setSelectedGroove] = useState<Groove>();
  const [previews] = useState(() =>
    STARTER_GROOVES.map(groove => {
      const beat = applyGroove(editor.getBeat(), groove);
      return { groove, beat, summary: summarizeBeat(beat) };
    }),
  );

  useEffect(() => engine.stopPreview, [engine]);

  function applySelectedGroove() {
    if (selectedGroove !== undefined) {
      engine.stopPreview();
      navigation.goBack();
      editor.apply(beat => applyGroove(beat, selectedGroove));
    }
  }

  return (
    <BottomSheet
      footer={
        !isCompact && (
          <Button
            label={
              selectedGroove
                ? `Use ${selectedGroove.name}`
                : 'Tap a groove to hear it'
            }
            disabled={selectedGroove === undefined}
            onPress={applySelectedGroove}
          />
        )
      }
    >
      <SheetHeader
        label="Sequencer"
        title="Starter grooves"
        detail="Drums and bass"
      />
      <View role="radiogroup" aria-label="Starter grooves">
        {previews.map(({ groove, beat, summary }) => (
          <GrooveRow
            key={groove.id}
            groove={groove}
            summary={summary}
            isSelected={groove === selectedGroove}
            isPlaying={beat === previewBeat}
            onUse={isCompact ? applySelectedGroove : undefined}
            onPress={() => {
              setSelectedGroove(groove);
              if (beat === previewBeat) {
                engine.stopPreview();
              } else {
                engine.startPreview(beat);
              }
            }}
          />
        ))}
      </View>
      <ClosingRule />
    </BottomSheet>
  );
}
