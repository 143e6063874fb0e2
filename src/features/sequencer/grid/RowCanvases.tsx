import {
  Canvas,
  createPicture,
  Group,
  Picture,
} from '@shopify/react-native-skia';
import isEqual from 'fast-deep-equal';
import { memo, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { shallow } from 'zustand/shallow';

import { useSection } from '../../../context/useSection';
import { getNotes, getTickCount } from '../../../core/beat';
import { listNoteSegments } from '../../../core/edits/heldNotes';
import type { DrumNote, PitchedNote } from '../../../core/notes';
import { getPitchRange } from '../../../core/edits/rowEdits';
import { getSpanNotes } from '../../../core/edits/spanNotes';
import type { DrumVoiceId, InstrumentId } from '../../../core/soundIds';
import { TICKS_PER_STEP } from '../../../core/ticks';
import { getBarSpan } from '../cellValues';
import { groupHitsByVoice } from '../rows';
import { type Paints, usePaints } from '../usePaints';
import { useSequencerState } from '../useSequencerState';
import type { GridGeometry } from './gridGeometry';
import {
  createCellShapes,
  createContourShapes,
  createHitShapes,
  createSummaryShapes,
  type GridShape,
} from './gridShapes';

// A row's cells and its notes are memoized pictures, so that an edit records only the notes of its row.
// The pictures render inside a Skia canvas, where React contexts are not available.

interface RowProps {
  geometry: GridGeometry;
  paints: Paints;
  rowIndex: number;
  gridTicks: number;
}

const ShapePicture = memo(function ShapePictureView({
  shapes,
  paints,
}: {
  shapes: readonly GridShape[];
  paints: Paints;
}) {
  const picture = createPicture(canvas => {
    for (const shape of shapes) {
      canvas.drawRect(shape, paints[shape.color]);
    }
  });
  return <Picture picture={picture} />;
});

function RowPicture({
  geometry,
  paints,
  rowIndex,
  gridTicks,
  noteShapes,
}: RowProps & { noteShapes: GridShape[] }) {
  const cellShapes = useMemo(
    () => createCellShapes(geometry, gridTicks),
    [geometry, gridTicks],
  );
  return (
    <Group transform={[{ translateY: rowIndex * geometry.rowHeight }]}>
      <ShapePicture shapes={cellShapes} paints={paints} />
      <ShapePicture shapes={noteShapes} paints={paints} />
    </Group>
  );
}

interface HitProps extends RowProps {
  /** Those of the shown bar. */
  hits: readonly DrumNote[];
}

const DrumRowPicture = memo(
  function DrumRowPictureView({ hits, ...props }: HitProps) {
    const shapes = createHitShapes(props.geometry, hits);
    return <RowPicture {...props} noteShapes={shapes} />;
  },
  (previous, next) =>
    isEqual(previous.hits, next.hits) &&
    shallow({ ...previous, hits: null }, { ...next, hits: null }),
);

interface ContourProps extends RowProps {
  /** Those of the whole section, so that a pitch is equally high in every bar. */
  notes: readonly PitchedNote[];
  barIndex: number;
  sectionTickCount: number;
}

const ContourPicture = memo(function ContourPictureView({
  notes,
  barIndex,
  sectionTickCount,
  ...props
}: ContourProps) {
  const bar = getBarSpan(barIndex);
  const segments = listNoteSegments(notes, bar, sectionTickCount);
  const pitchRange = getPitchRange(notes);
  const shapes = pitchRange
    ? createContourShapes(props.geometry, segments, bar.tick, pitchRange)
    : [];
  return <RowPicture {...props} noteShapes={shapes} />;
});

function getCanvasSize({ width, rowHeight }: GridGeometry, rowCount: number) {
  return { width, height: rowCount * rowHeight };
}

interface CanvasProps {
  geometry: GridGeometry;
  gridTicksByRow: readonly number[];
}

export function DrumCanvas({
  voices,
  geometry,
  gridTicksByRow,
}: CanvasProps & { voices: readonly DrumVoiceId[] }) {
  const paints = usePaints();
  const barIndex = useSequencerState(state => state.barIndex);
  const hitsByVoice = groupHitsByVoice(
    useSection(section => getNotes(section, 'drums')),
    barIndex,
  );
  return (
    <Canvas style={getCanvasSize(geometry, voices.length)}>
      {voices.map((voice, rowIndex) => (
        <DrumRowPicture
          key={voice}
          geometry={geometry}
          paints={paints}
          rowIndex={rowIndex}
          gridTicks={gridTicksByRow[rowIndex]!}
          hits={hitsByVoice[voice] ?? []}
        />
      ))}
    </Canvas>
  );
}

export function ContourCanvas({
  instrumentIds,
  geometry,
  gridTicksByRow,
}: CanvasProps & { instrumentIds: readonly InstrumentId[] }) {
  const paints = usePaints();
  const barIndex = useSequencerState(state => state.barIndex);
  const sectionTickCount = useSection(getTickCount);
  const notesByRow = useSection(
    useShallow(section => instrumentIds.map(id => getNotes(section, id))),
  );
  return (
    <Canvas style={getCanvasSize(geometry, instrumentIds.length)}>
      {notesByRow.map((notes, rowIndex) => (
        <ContourPicture
          key={instrumentIds[rowIndex]}
          geometry={geometry}
          paints={paints}
          rowIndex={rowIndex}
          gridTicks={gridTicksByRow[rowIndex]!}
          notes={notes}
          barIndex={barIndex}
          sectionTickCount={sectionTickCount}
        />
      ))}
    </Canvas>
  );
}

/** Every drum in one row. */
export const DrumSummaryCanvas = memo(function DrumSummaryCanvasView({
  geometry,
}: {
  geometry: GridGeometry;
}) {
  const paints = usePaints();
  const bar = getBarSpan(useSequencerState(state => state.barIndex));
  const hits = getSpanNotes(
    useSection(section => getNotes(section, 'drums')),
    bar,
  );
  return (
    <Canvas style={getCanvasSize(geometry, 1)}>
      <RowPicture
        geometry={geometry}
        paints={paints}
        rowIndex={0}
        gridTicks={TICKS_PER_STEP}
        noteShapes={createSummaryShapes(geometry, hits)}
      />
    </Canvas>
  );
});
