import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { ConfirmationSheet } from '../../../components/ConfirmationSheet';
import { useApplication } from '../../../context/ApplicationContext';
import { useBeatSummary } from '../../../context/useBeatSummary';
import { type BarCount, findSection, type Section } from '../../../core/beat';
import { formatCount } from '../../../core/text/formatCount';
import {
  countShorteningLosses,
  setSectionBars,
} from '../../../core/edits/sectionEdits';
import type { RootRoutes } from '../../../navigation/routes';

const CONFIRM_LABELS: Record<BarCount, string> = {
  1: 'Keep one bar',
  2: 'Keep two bars',
  4: 'Keep four bars',
  8: 'Keep eight bars',
};

function describeShortening(section: Section, bars: BarCount) {
  const { removedCount, cutCount } = countShorteningLosses(section, bars);
  const isOneBar = section.bars - bars === 1;
  const sentences = [
    removedCount > 0 &&
      `${isOneBar ? 'Its' : 'Their'} ${formatCount(removedCount, 'note')} will be removed.`,
    cutCount > 0 && `${formatCount(cutCount, 'held note')} will be cut short.`,
  ];
  return {
    title: isOneBar
      ? `Drop bar ${section.bars}?`
      : `Drop bars ${bars + 1}–${section.bars}?`,
    message:
      sentences.filter(Boolean).join(' ') ||
      `${isOneBar ? 'It has' : 'They have'} no notes.`,
  };
}

export function ShortenSectionSheet({
  sectionId,
  bars,
}: RootRoutes['ShortenSection']) {
  const { editor } = useApplication();
  const navigation = useNavigation();
  // Read once, so that the text stays while the sheet closes.
  const [text] = useState(() =>
    describeShortening(
      findSection(editor.getBeat(), sectionId) ?? editor.getSection(),
      bars,
    ),
  );

  function shortenSection() {
    navigation.goBack();
    editor.apply(beat => setSectionBars(beat, sectionId, bars));
  }

  return (
    <ConfirmationSheet
      {...text}
      label={`Section ${sectionId}`}
      summary={useBeatSummary()}
      note="You can undo this."
      confirmLabel={CONFIRM_LABELS[bars]}
      onConfirm={shortenSection}
    />
  );
}
