import { useLayoutEffect, useRef } from 'react';

import { useApplication } from '../../../context/ApplicationContext';
import { getDefaultPitch } from '../../../core/cellEdits';
import { listNoteSegments } from '../../../core/heldNotes';
import type { PitchedNote } from '../../../core/notes';
import { startsInSpan } from '../../../core/rowEdits';
import { getBarIndex, getBarSpan } from '../cellValues';
import { useSequencerState } from '../useSequencerState';
import {
  clampViewport,
  createViewport,
  revealPitch,
  type RollLayout,
  snapToBar,
  type Viewport,
} from './rollGeometry';

function getCenterBarIndex({ tick, tickCount }: Viewport): number {
  return getBarIndex(tick + tickCount / 2);
}

/** False when the visible ticks have notes, and all of them are above or below the visible rows. */
function hasVisibleNote(layout: RollLayout, viewport: Viewport): boolean {
  const segments = listNoteSegments(layout.notes, viewport, layout.tickCount);
  return (
    segments.length === 0 ||
    segments.some(
      ({ note }) =>
        revealPitch(layout, viewport, note.midiNote).topRow === viewport.topRow,
    )
  );
}

/**
 * The visible part of the roll. It is a ref, so that scrolling causes no render.
 * It follows the shown bar, the selected note and a transposition.
 */
export function useRollViewport(
  layout: RollLayout,
  selectedNote: PitchedNote | undefined,
) {
  const { editor, sequencerStore } = useApplication();
  const barIndex = useSequencerState(state => state.barIndex);

  function centerNotes(tick: number): Viewport {
    const { beat, sectionId } = editor.store.getState();
    return createViewport(
      layout,
      tick,
      getDefaultPitch(beat, sectionId, layout.instrumentId),
    );
  }

  const viewportRef = useRef<Viewport>(undefined);
  viewportRef.current ??= centerNotes(getBarSpan(barIndex).tick);
  const previousRef = useRef({ layout, barIndex, selectedNote });

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { layout, barIndex, selectedNote };
    let viewport = clampViewport(layout, viewportRef.current!);
    const isNoteInView =
      selectedNote !== undefined && startsInSpan(selectedNote, viewport);

    if (
      barIndex !== previous.barIndex &&
      barIndex !== getCenterBarIndex(viewport)
    ) {
      // In a zoomed roll, an edit can change the bar of a note that stays in view.
      const isFollowingNote =
        isNoteInView && getBarIndex(selectedNote.tick) === barIndex;
      viewport = isFollowingNote
        ? viewport
        : { ...viewport, tick: getBarSpan(barIndex).tick };
    }
    const hasOtherRows =
      layout.pitches.length !== previous.layout.pitches.length;
    const hasOtherNotes = layout.notes !== previous.layout.notes;
    if (
      selectedNote !== undefined &&
      selectedNote.midiNote !== previous.selectedNote?.midiNote
    ) {
      viewport = revealPitch(layout, viewport, selectedNote.midiNote);
    } else if (
      hasOtherRows ||
      layout.height !== previous.layout.height ||
      (hasOtherNotes &&
        !previous.selectedNote &&
        !hasVisibleNote(layout, viewport))
    ) {
      viewport = {
        ...centerNotes(viewport.tick),
        tickCount: viewport.tickCount,
        tick: viewport.tick,
      };
    }
    viewportRef.current = clampViewport(layout, viewport);
  });

  return {
    getViewport: () => viewportRef.current!,
    setViewport(viewport: Viewport): void {
      viewportRef.current = clampViewport(layout, viewport);
    },
    /** Ends a scroll or a pinch, and shows the bar at the center in the rest of the screen. */
    settleViewport(): void {
      const viewport = clampViewport(layout, snapToBar(viewportRef.current!));
      viewportRef.current = viewport;
      sequencerStore.setState({ barIndex: getCenterBarIndex(viewport) });
    },
  };
}
