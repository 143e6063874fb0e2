import { useMemo, useState } from 'react';

import { useApplication } from '../../context/ApplicationContext';
import { useIsPro } from '../../context/useIsPro';
import {
  type Beat,
  findSection,
  hasNotes,
  type SectionId,
} from '../../core/beat';
import { type BeatSummary, summarizeSection } from '../../core/beatSummary';
import {
  applyGroove,
  createGrooveSection,
  type Groove,
  limitToFreeSounds,
  replaceSectionWithGroove,
  STARTER_GROOVES,
} from '../../core/grooves';

export interface GrooveChoice {
  groove: Groove;
  edit(beat: Beat): Beat;
  /** The edited beat with only the section that plays after the edit. */
  createPreviewBeat(): Beat;
  summary: BeatSummary;
}

function createChoice(
  beat: Beat,
  groove: Groove,
  sectionId?: SectionId,
): GrooveChoice {
  const edit = (current: Beat) =>
    sectionId === undefined
      ? applyGroove(current, groove)
      : replaceSectionWithGroove(current, sectionId, groove);
  function createPreviewBeat(): Beat {
    const edited = edit(beat);
    const section =
      (sectionId && findSection(edited, sectionId)) ?? edited.sections[0];
    return { ...edited, sections: [section], arrangement: undefined };
  }
  const verse = createGrooveSection('A', groove.sections[0]);
  return { groove, edit, createPreviewBeat, summary: summarizeSection(verse) };
}

/**
 * A beat without notes takes a whole groove. Any other has one section replaced:
 * `requestedSectionId`, or else the selected one.
 */
export function useGrooveChoices(requestedSectionId?: SectionId) {
  const { editor } = useApplication();
  const isPro = useIsPro();
  // The choices stay as they are while the sheet closes over the edited beat.
  const [beat] = useState(editor.getBeat);
  const sectionId = hasNotes(beat)
    ? (requestedSectionId ?? editor.getSection().id)
    : undefined;
  const choices = useMemo(
    () =>
      STARTER_GROOVES.map(groove =>
        createChoice(
          beat,
          isPro ? groove : limitToFreeSounds(groove),
          sectionId,
        ),
      ),
    [beat, isPro, sectionId],
  );
  return { choices, sectionId, isPro };
}
