import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import isEqual from 'fast-deep-equal';
import { useEffect, useLayoutEffect, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { useApplication } from '../../../context/ApplicationContext';
import { useBeat } from '../../../context/useBeat';
import type { PitchedNote } from '../../../core/notes';
import { formatNoteName } from '../../../core/harmony/pitch';
import { startsInSpan, type TickSpan } from '../../../core/edits/spanNotes';
import { GLYPH_ADVANCE, useIsDarkMode } from '../../../theme';
import { Playhead } from '../Playhead';
import { usePaints } from '../usePaints';
import { useTouchTracker } from '../useTouchTracker';
import { scrollToPitch, type RollLayout, type Viewport } from './rollGeometry';
import { createRollPicture } from './rollPicture';
import {
  createRollTouchTracker,
  type RollTouchHandlers,
} from './rollTouchTracker';
import type { LabelFont } from './useLabelFont';
import type { PianoRollEditor } from './usePianoRoll';
import { useRollViewport } from './useRollViewport';

interface RollSurfaceProps {
  layout: RollLayout;
  rollEditor: PianoRollEditor;
  labelFont: LabelFont;
  playheadTick: SharedValue<number>;
}

/** The piano roll's canvas and gesture. A drag redraws through shared values, with no render. */
export function RollSurface({
  layout,
  rollEditor,
  labelFont: { font, fontSize },
  playheadTick,
}: RollSurfaceProps) {
  const { editor } = useApplication();
  const { selectedNote } = rollEditor;
  const paints = usePaints();
  const isDarkMode = useIsDarkMode();
  const scaleLock = useBeat(beat => beat.scaleLock);
  const pitchNames = useMemo(
    () => layout.pitches.map(pitch => formatNoteName(pitch, scaleLock)),
    [layout.pitches, scaleLock],
  );
  const { getViewport, setViewport, settleViewport } = useRollViewport(
    layout,
    selectedNote,
  );
  const dragRef = useRef<{ note: PitchedNote; draggedNote: PitchedNote }>(
    undefined,
  );
  const [emptyPicture] = useState(() => createPicture(() => {}));
  const picture = useSharedValue(emptyPicture);
  const shownSpan = useSharedValue<TickSpan>(getViewport());

  function drawRoll(): void {
    const drag = dragRef.current;
    const notes = drag
      ? layout.notes.map(note => (note === drag.note ? drag.draggedNote : note))
      : layout.notes;
    const scene = {
      layout: { ...layout, notes },
      viewport: getViewport(),
      selectedNote: drag?.draggedNote ?? selectedNote,
      scaleLock,
      pitchNames,
      characterWidth: fontSize * GLYPH_ADVANCE,
      isDarkMode,
    };
    picture.set(createRollPicture(scene, paints, font));
    shownSpan.set({ ...scene.viewport });
  }
  useLayoutEffect(drawRoll);

  const handlers: RollTouchHandlers = {
    layout,
    getViewport,
    selectedNote,
    tapLabel: rollEditor.playPitch,
    tapNote: rollEditor.tapNote,
    tapCell: rollEditor.addNote,
    dragNote(note, draggedNote) {
      if (!isEqual(draggedNote, dragRef.current?.draggedNote)) {
        dragRef.current = { note, draggedNote };
        rollEditor.playNote(draggedNote);
        setViewport(scrollToPitch(layout, getViewport(), draggedNote.midiNote));
        drawRoll();
      }
    },
    dropNote(note, draggedNote) {
      dragRef.current = undefined;
      // An edit renders, which draws the result. Otherwise the note returns here.
      if (
        isEqual(note, draggedNote) ||
        !rollEditor.changeNote(note, draggedNote)
      ) {
        drawRoll();
      } else if (
        draggedNote.tick !== note.tick &&
        !startsInSpan(draggedNote, getViewport())
      ) {
        rollEditor.showNote(draggedNote);
      }
    },
    moveViewport(viewport: Viewport) {
      setViewport(viewport);
      drawRoll();
    },
    settleViewport() {
      settleViewport();
      drawRoll();
    },
  };
  const handlersRef = useRef(handlers);
  useLayoutEffect(() => {
    handlersRef.current = handlers;
  });
  const [tracker] = useState(() =>
    createRollTouchTracker(() => handlersRef.current),
  );
  // Another finger's undo or change of section replaces the notes that the drag started on.
  useEffect(
    () => editor.store.subscribe(tracker.cancelDrag),
    [editor, tracker],
  );

  return (
    <GestureDetector gesture={useTouchTracker(tracker)}>
      <View
        testID="piano-roll"
        aria-hidden
        collapsable={false}
        tabIndex={-1}
        style={styles.surface}
      >
        <Canvas style={styles.surface}>
          <Picture picture={picture} />
        </Canvas>
        <Playhead
          tick={playheadTick}
          shownSpan={shownSpan}
          left={layout.labelWidth}
          width={layout.width}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1 },
});
