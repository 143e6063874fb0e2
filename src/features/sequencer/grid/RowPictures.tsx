import { createPicture, Group, Picture } from '@shopify/react-native-skia';
import { memo } from 'react';
import { shallow } from 'zustand/shallow';

import { listNoteSegments } from '../../../core/heldNotes';
import type { DrumNote, PitchedNote } from '../../../core/notes';
import { getPitchRange } from '../../../core/rowEdits';
import { TICKS_PER_STEP } from '../../../core/ticks';
import { getBarSpan } from '../cellValues';
import type { Paints } from '../usePaints';
import type { GridGeometry } from './gridGeometry';
import {
  createCellShapes,
  createContourShapes,
  createHitShapes,
  createSummaryShapes,
  type GridShape,
} from './gridShapes';

// Each row is a memoized picture, so that an edit records only the row that it changes.
// These render inside a Skia canvas, where React contexts are not available.

interface RowProps {
  geometry: GridGeometry;
  paints: Paints;
  rowIndex: number;
  gridTicks: number;
}

function RowPicture({
  geometry,
  paints,
  rowIndex,
  gridTicks,
  noteShapes,
}: RowProps & { noteShapes: GridShape[] }) {
  const picture = createPicture(canvas =>
    [...createCellShapes(geometry, gridTicks), ...noteShapes].forEach(shape =>
      canvas.drawRect(shape, paints[shape.color]),
    ),
  );
  return (
    <Group transform={[{ translateY: rowIndex * geometry.rowHeight }]}>
      <Picture picture={picture} />
    </Group>
  );
}

/** `hits` are those of the shown bar. */
type HitProps = RowProps & { hits: readonly DrumNote[] };

export const DrumRowPicture = memo(
  function DrumRowPictureView({ hits, ...props }: HitProps) {
    const shapes = createHitShapes(props.geometry, hits);
    return <RowPicture {...props} noteShapes={shapes} />;
  },
  (previous, next) =>
    shallow(previous.hits, next.hits) &&
    shallow({ ...previous, hits: null }, { ...next, hits: null }),
);

export function DrumSummaryPicture({
  hits,
  ...props
}: Pick<HitProps, 'geometry' | 'paints' | 'hits'>) {
  const shapes = createSummaryShapes(props.geometry, hits);
  return (
    <RowPicture
      {...props}
      rowIndex={0}
      gridTicks={TICKS_PER_STEP}
      noteShapes={shapes}
    />
  );
}

interface ContourProps extends RowProps {
  /** Those of the whole section, so that a pitch is equally high in every bar. */
  notes: readonly PitchedNote[];
  barIndex: number;
  sectionTickCount: number;
}

export const ContourPicture = memo(function ContourPictureView({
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
