import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionRow } from '../../components/ActionRow';
import { BottomSheet } from '../../components/BottomSheet';
import { ClosingRule, LabeledRow } from '../../components/LabeledRow';
import { OptionSelector } from '../../components/OptionSelector';
import { SheetHeader } from '../../components/SheetHeader';
import { Stepper } from '../../components/Stepper';
import { TextField } from '../../components/TextField';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { useEditToast } from '../../context/useEditToast';
import {
  duplicatePart,
  movePart,
  removePart,
  setPartName,
  updatePart,
} from '../../core/edits/arrangementEdits';
import {
  type Beat,
  type BeatEdit,
  findSection,
  MAX_PART_NAME_LENGTH,
  REPEAT_COUNT_RANGE,
  type SectionId,
} from '../../core/beat';
import { summarizeSection } from '../../core/beatSummary';
import { formatCount } from '../../core/text/formatCount';
import { formatDuration } from '../../core/text/formatDuration';
import {
  countPartBars,
  getParts,
  getPartTitle,
  getSongSeconds,
} from '../../core/song';
import { createUndoGroup } from '../../editor/beatEditor';
import { EDITOR_TOUCH_TARGET } from '../../theme';

function NameField({ partIndex, name }: { partIndex: number; name?: string }) {
  const { editor } = useApplication();
  const [text, setText] = useState(name ?? '');
  const [undoGroup] = useState(createUndoGroup);

  function renamePart(typedText: string) {
    setText([...typedText].slice(0, MAX_PART_NAME_LENGTH).join(''));
    editor.apply(beat => setPartName(beat, partIndex, typedText), undoGroup);
  }

  return (
    <TextField
      label="Part name"
      placeholder="Verse, Hook…"
      value={text}
      suffix={`${[...text].length}/${MAX_PART_NAME_LENGTH}`}
      autoCapitalize="words"
      returnKeyType="done"
      onChangeText={renamePart}
    />
  );
}

export function PartSheet({ initialPartIndex }: { initialPartIndex: number }) {
  const { editor, engine } = useApplication();
  const navigation = useNavigation();
  const showEditToast = useEditToast();
  const [partIndex, setPartIndex] = useState(initialPartIndex);
  // The last version stays, so that the sheet keeps its part while it closes.
  const [closingBeat, setClosingBeat] = useState<Beat>();
  const beat = useBeat(current => closingBeat ?? current);
  const parts = getParts(beat);
  const part = parts[partIndex];
  const section = part && findSection(beat, part.sectionId);
  if (part === undefined || section === undefined) {
    return <BottomSheet />;
  }

  function closeAndApply(edit: BeatEdit): boolean {
    setClosingBeat(beat);
    navigation.goBack();
    return editor.apply(edit);
  }

  function removeShownPart() {
    if (closeAndApply(current => removePart(current, partIndex))) {
      showEditToast(`Removed part ${partIndex + 1}`);
    }
  }

  function playFromHere() {
    navigation.goBack();
    engine.playSong(partIndex);
  }

  function editSection(sectionId: SectionId) {
    editor.selectSection(sectionId);
    navigation.dispatch(StackActions.popTo('Editor', { screen: 'Sequencer' }));
  }

  const startTime = formatDuration(getSongSeconds(beat, partIndex));
  return (
    <BottomSheet>
      <SheetHeader
        label="Part"
        title={getPartTitle(part)}
        detail={`${startTime} · ${formatCount(countPartBars(beat, part), 'bar')}`}
        summary={summarizeSection(section)}
        closeLabel="Done"
      />
      <LabeledRow label="Name">
        <NameField partIndex={partIndex} name={part.name} />
      </LabeledRow>
      <LabeledRow label="Section">
        <OptionSelector
          label="Section"
          size={EDITOR_TOUCH_TARGET}
          options={beat.sections.map(({ id }) => ({
            value: id,
            label: id,
            accessibleName: `Section ${id}`,
          }))}
          value={part.sectionId}
          onChange={sectionId =>
            editor.apply(current =>
              updatePart(current, partIndex, { sectionId }),
            )
          }
        />
      </LabeledRow>
      <LabeledRow label="Plays">
        <View style={styles.stepper}>
          <Stepper
            label="Repeats"
            value={part.repeatCount}
            range={REPEAT_COUNT_RANGE}
            formatValue={count => formatCount(count, 'time')}
            onChange={(repeatCount, group) =>
              editor.apply(
                current => updatePart(current, partIndex, { repeatCount }),
                group,
              )
            }
          />
        </View>
      </LabeledRow>
      {parts.length > 1 && (
        <LabeledRow label="Position">
          <View style={styles.stepper}>
            <Stepper
              label="Position"
              value={partIndex + 1}
              range={{ min: 1, max: parts.length }}
              formatValue={position => `${position} of ${parts.length}`}
              onChange={(position, group) => {
                editor.apply(
                  current => movePart(current, partIndex, position - 1),
                  group,
                );
                setPartIndex(position - 1);
              }}
            />
          </View>
        </LabeledRow>
      )}
      <ActionRow title="Play from here" onPress={playFromHere} />
      <ActionRow
        title={`Edit section ${section.id}`}
        icon="chevronRight"
        onPress={() => editSection(section.id)}
      />
      <ActionRow
        title="Duplicate"
        onPress={() =>
          closeAndApply(current => duplicatePart(current, partIndex))
        }
      />
      <ClosingRule />
      <ActionRow title="Remove part" isDestructive onPress={removeShownPart} />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  stepper: { marginLeft: -18 },
});
