import { useLayoutEffect, useRef } from 'react';

import { useApplication } from '../../../context/ApplicationContext';
import { getDefaultPitch } from '../../../core/edits/cellEdits';
import type { PitchedNote } from '../../../core/notes';
import { getPitchRange } from '../../../core/edits/rowEdits';
import { startsInSpan } from '../../../core/edits/spanNotes';
import { getBarIndex, getBarSpan } from '../cellValues';
import { useSequencerState } from '../useSequencerState';
import {
  clampViewport,
  createViewport,
  scrollToPitch,
  type RollLayout,
  snapToBar,
  type Viewport,
} from './rollGeometry';

function getCenterBarIndex({ tick, tickCount }: Viewport): number {
  return getBarIndex(tick + tickCount / 2);
}

function containsBar(viewport: Viewport, barIndex: number): boolean {
  const bar = getBarSpan(barIndex);
  return (
    viewport.tick <= bar.tick &&
    viewport.tick + viewport.tickCount >= bar.tick + bar.tickCount
  );
}

/** Scrolls to the pitches of the notes in the visible ticks, apart from `ignoredNotes`. */
function scrollToNotes(
  layout: RollLayout,
  viewport: Viewport,
  ignoredNotes: readonly PitchedNote[] = [],
): Viewport {
  const ignored = new Set(ignoredNotes);
  const range = getPitchRange(
    layout.notes.filter(
      note => startsInSpan(note, viewport) && !ignored.has(note),
    ),
  );
  return range
    ? scrollToPitch(
        layout,
        scrollToPitch(layout, viewport, range.min),
        range.max,
      )
    : viewport;
}

/**
 * The visible part of the roll. It is a ref, so that scrolling causes no render.
 * It follows the shown bar and the edited notes.
 */
export function useRollViewport(
  layout: RollLayout,
  selectedNote: PitchedNote | undefined,
) {
  const { editor, sequencerStore } = useApplication();
  const barIndex = useSequencerState(state => state.barIndex);

  function centerNotes(tick: number): Viewport {
    const { beat, sectionId } = editor.store.getState();
    const pitch = getDefaultPitch(beat, sectionId, layout.instrumentId);
    return scrollToNotes(layout, createViewport(layout, tick, pitch));
  }

  const viewportRef = useRef<Viewport>(undefined);
  viewportRef.current ??= centerNotes(getBarSpan(barIndex).tick);
  const previousRef = useRef({ layout, barIndex });

  useLayoutEffect(() => {
    const previous = previousRef.current;
    previousRef.current = { layout, barIndex };
    let viewport = clampViewport(layout, viewportRef.current!);
    // In a zoomed roll, an edit can change the bar of a note that is already in view.
    const isNoteShown =
      selectedNote !== undefined &&
      getBarIndex(selectedNote.tick) === barIndex &&
      startsInSpan(selectedNote, viewport);
    if (
      barIndex !== previous.barIndex &&
      barIndex !== getCenterBarIndex(viewport) &&
      !isNoteShown
    ) {
      const { tick } = getBarSpan(barIndex);
      viewport = scrollToNotes(
        layout,
        clampViewport(layout, { ...viewport, tick }),
      );
    }
    if (
      layout.pitches.length !== previous.layout.pitches.length ||
      layout.height !== previous.layout.height
    ) {
      const { topRow, rowHeight } = centerNotes(viewport.tick);
      viewport = { ...viewport, topRow, rowHeight };
    }
    if (layout.notes !== previous.layout.notes) {
      viewport = scrollToNotes(layout, viewport, previous.layout.notes);
    }
    viewportRef.current = viewport;
  });

  return {
    getViewport: () => viewportRef.current!,
    setViewport(viewport: Viewport): void {
      viewportRef.current = clampViewport(layout, viewport);
    },
    /** Ends a scroll or a pinch, and turns to the bar at its center once the shown one is cut. */
    settleViewport(): void {
      const viewport = clampViewport(layout, snapToBar(viewportRef.current!));
      viewportRef.current = viewport;
      if (!containsBar(viewport, barIndex)) {
        sequencerStore.setState({ barIndex: getCenterBarIndex(viewport) });
      }
    },
  };
}
