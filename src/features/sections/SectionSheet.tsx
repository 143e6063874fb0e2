import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ActionRow } from '../../components/ActionRow';
import { BottomSheet } from '../../components/BottomSheet';
import { ClosingRule, LabeledRow } from '../../components/LabeledRow';
import { OptionSelector } from '../../components/OptionSelector';
import { SheetHeader } from '../../components/SheetHeader';
import { TextRow } from '../../components/TextRows';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { BAR_COUNTS, findSection, SECTION_IDS } from '../../core/beat';
import { summarizeSection } from '../../core/beatSummary';
import { formatCount } from '../../core/text/formatCount';
import { addFill } from '../../core/arranger/sectionVariations';
import { useAddSection } from './useAddSection';
import { useSectionLength } from './useSectionLength';
import { useSectionLock } from './useSectionLock';

/** The options of the selected section. */
export function SectionSheet() {
  const { editor } = useApplication();
  const navigation = useNavigation();
  const addSection = useAddSection();
  const { changeLength } = useSectionLength();
  const { isLocked, runUnlocked } = useSectionLock();
  // Read once, so that the sheet keeps its section while it closes.
  const [initialSection] = useState(editor.getSection);
  const [sectionCount] = useState(() => editor.getBeat().sections.length);
  const section = useBeat(
    beat => findSection(beat, initialSection.id) ?? initialSection,
  );

  const sourceId = section.variation?.sourceId;
  const isFull = sectionCount === SECTION_IDS.length;
  const icon = isLocked ? 'lock' : undefined;

  function duplicateSection(vary?: typeof addFill) {
    runUnlocked(() => {
      navigation.goBack();
      addSection(vary);
    });
  }

  return (
    <BottomSheet>
      <SheetHeader
        label="Section"
        title={section.id}
        summary={summarizeSection(section)}
        closeLabel="Done"
      />
      {sourceId !== undefined && (
        <TextRow
          label="Follows"
          title={`Section ${sourceId}`}
          detail={`Edits to ${sourceId} reach ${section.id}, until you edit ${section.id} itself.`}
        />
      )}
      <LabeledRow label="Bars">
        <OptionSelector
          label="Length"
          options={BAR_COUNTS.map(bars => ({
            value: bars,
            label: String(bars),
            accessibleName: formatCount(bars, 'bar'),
            isLocked: isLocked && bars !== section.bars,
          }))}
          value={section.bars}
          onChange={changeLength}
        />
      </LabeledRow>
      <ActionRow
        title="Duplicate"
        detail={isFull ? 'A beat holds up to eight sections.' : undefined}
        icon={icon}
        disabled={isFull}
        onPress={() => duplicateSection()}
      />
      <ActionRow
        title="Duplicate with a fill"
        icon={icon}
        disabled={isFull}
        onPress={() => duplicateSection(addFill)}
      />
      <ActionRow
        title="Replace with a groove"
        icon={icon ?? 'chevronRight'}
        onPress={() =>
          runUnlocked(() =>
            navigation.dispatch(
              StackActions.replace('Grooves', { sectionId: section.id }),
            ),
          )
        }
      />
      <ClosingRule />
      {sectionCount > 1 && (
        <ActionRow
          title="Delete section"
          icon={icon}
          isDestructive
          onPress={() =>
            runUnlocked(() =>
              navigation.dispatch(StackActions.replace('DeleteSection')),
            )
          }
        />
      )}
    </BottomSheet>
  );
}
