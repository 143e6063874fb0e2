import isEqual from 'fast-deep-equal';
import { useEffect } from 'react';

import { useApplication } from '../../context/ApplicationContext';
import { findSection, getNotes, type Section } from '../../core/beat';
import { getSpanNotes } from '../../core/edits/spanNotes';
import { TRACK_KINDS } from '../../core/soundIds';
import { getSelectedSection } from '../../editor/beatEditor';
import { getBarSpan } from './cellValues';

/** An edit keeps the identity of the notes that it leaves unchanged. */
function isBarChanged(before: Section, after: Section, barIndex: number) {
  const bar = getBarSpan(barIndex);
  return TRACK_KINDS.some(kind => {
    const listBarNotes = (section: Section) =>
      getSpanNotes(getNotes(section, kind), bar);
    return (
      before.notes[kind] !== after.notes[kind] &&
      !isEqual(listBarNotes(before), listBarNotes(after))
    );
  });
}

/** Shows the first bar that an edit or an undo changes, unless it changes the shown one. */
export function useFollowEdits(): void {
  const { editor, sequencerStore } = useApplication();
  useEffect(
    () =>
      editor.store.subscribe((state, previous) => {
        const after = getSelectedSection(state);
        const before = findSection(previous.beat, after.id);
        if (state.beat.id !== previous.beat.id || before?.bars !== after.bars) {
          return;
        }
        const barIndex = [
          sequencerStore.getState().barIndex,
          ...Array.from({ length: after.bars }, (_, index) => index),
        ].find(index => isBarChanged(before, after, index));
        if (barIndex !== undefined) {
          sequencerStore.setState({ barIndex });
        }
      }),
    [editor, sequencerStore],
  );
}
