import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ClosingRule } from '../../components/LabeledRow';
import { SheetHeader } from '../../components/SheetHeader';
import { useApplication } from '../../context/ApplicationContext';
import type { Beat, SectionId } from '../../core/beat';
import { useWindowLayout } from '../../theme';
import { AudioFailureBanner } from '../editor/AudioFailureBanner';
import { SheetCaption } from '../mixer/SheetCaption';
import { GrooveRow } from './GrooveRow';
import { type GrooveChoice, useGrooveChoices } from './useGrooveChoices';

/** Plays each starter groove as the beat would sound with it. Only Use edits the beat. */
export function GroovesSheet(props: { sectionId?: SectionId }) {
  const { editor, engine } = useApplication();
  const navigation = useNavigation();
  // A phone in landscape has no fixed footer, so the selected row has the button.
  const { isCompact } = useWindowLayout();
  const { choices, sectionId, isPro } = useGrooveChoices(props.sectionId);
  const playingBeat = useStore(engine.store, state => state.previewBeat);
  const isStarting = useStore(
    engine.transport.store,
    state => state.status === 'starting',
  );
  const [preview, setPreview] = useState<{ grooveId: string; beat: Beat }>();
  const selected = choices.find(
    ({ groove }) => groove.id === preview?.grooveId,
  );
  const playing = preview?.beat === playingBeat ? selected : undefined;

  useEffect(() => engine.stopPreview, [engine]);

  function togglePreview(choice: GrooveChoice) {
    if (choice === playing) {
      engine.stopPreview();
    } else {
      const beat = choice.createPreviewBeat();
      setPreview({ grooveId: choice.groove.id, beat });
      engine.startPreview(beat);
    }
  }

  function applyChoice({ edit, createPreviewBeat }: GrooveChoice) {
    navigation.goBack();
    if (editor.apply(edit)) {
      editor.selectSection(createPreviewBeat().sections[0].id);
      engine.continuePreviewInEditor();
    }
  }

  return (
    <BottomSheet
      footer={
        !isCompact && (
          <>
            <AudioFailureBanner />
            <Button
              label={
                selected
                  ? `Use ${selected.groove.name}`
                  : 'Tap a groove to hear it'
              }
              disabled={selected === undefined}
              onPress={() => selected && applyChoice(selected)}
            />
          </>
        )
      }
    >
      <SheetHeader
        label={sectionId ? `Section ${sectionId}` : 'New beat'}
        title={sectionId ? 'Replace with a groove' : 'Starter grooves'}
        detail={sectionId ? 'In your tempo and key' : 'A verse and a hook'}
      />
      <View role="radiogroup" aria-label="Starter grooves">
        {choices.map(choice => {
          const { groove, summary } = choice;
          const isPlaying = choice === playing;
          return (
            <GrooveRow
              key={groove.id}
              name={groove.name}
              details={
                sectionId
                  ? [`Made for ${groove.bpm} BPM`]
                  : [`${groove.bpm} BPM`, groove.scaleLock.scale]
              }
              summary={summary}
              isSelected={choice === selected}
              isPlaying={isPlaying}
              isLoading={isPlaying && isStarting}
              onPress={() => togglePreview(choice)}
              onUse={isCompact ? () => applyChoice(choice) : undefined}
            />
          );
        })}
      </View>
      <ClosingRule />
      {!isPro && (
        <SheetCaption>
          With Pro, each groove also has its own kit, bass and chords.
        </SheetCaption>
      )}
    </BottomSheet>
  );
}
