import type { PitchedNote } from '../../../core/notes';
import { isSamePosition } from '../../../core/edits/pianoRollEdits';
import {
  getPitchClass,
  isSharpNote,
  type ScaleLock,
} from '../../../core/harmony/scales';
import { TICKS_PER_BAR, TICKS_PER_QUARTER_NOTE } from '../../../core/ticks';
import type { ColorName } from '../../../theme';
import type { Point, Rect } from '../grid/gridGeometry';
import type { GridShape } from '../grid/gridShapes';
import {
  getRowY,
  getTickX,
  listNoteRects,
  type NoteRect,
  type RollLayout,
  type Viewport,
} from './rollGeometry';

// All lengths are in density-independent pixels.

/** Narrower steps lose their lines. */
const MIN_STEP_WIDTH = 6;
/** Lower rows are labeled only on the root. */
const MIN_LABELED_ROW_HEIGHT = 16;
const LABEL_MARGIN = 6;
/** A note above or below the visible rows shows as a line of this height on that edge. */
const HIDDEN_NOTE_HEIGHT = 2;
const HANDLE_INSET = 6;
const GLIDE_LENGTH = 14;
const EMPTY_ROLL_TEXT = 'TAP TO ADD A NOTE';

export interface RollScene {
  layout: RollLayout;
  viewport: Viewport;
  selectedNote: PitchedNote | undefined;
  scaleLock: ScaleLock | undefined;
  /** The name of each row, in the order of `layout.pitches`. */
  pitchNames: readonly string[];
  characterWidth: number;
  isDarkMode: boolean;
}

/** `y` is the center of the line. */
export interface RollText extends Point {
  text: string;
  color: ColorName;
}

/** What the piano roll draws. All but `labels` is cut to the cells. */
interface RollShapes {
  labels: RollText[];
  rects: GridShape[];
  glides: { from: Point; to: Point }[];
  texts: RollText[];
}

/** Under a scale the roots stand out. Otherwise the sharps are the darker rows, as on a keyboard. */
function isRowShaded({ scaleLock, isDarkMode }: RollScene, midiNote: number) {
  const pitchClass = getPitchClass(midiNote);
  return scaleLock
    ? pitchClass === scaleLock.root
    : isSharpNote(midiNote) !== isDarkMode;
}

function addRows(shapes: RollShapes, scene: RollScene): void {
  const { layout, viewport, scaleLock } = scene;
  const { labelWidth, width, height, pitches } = layout;
  const endRow = Math.min(
    pitches.length,
    viewport.topRow + height / viewport.rowHeight,
  );
  for (let row = Math.floor(viewport.topRow); row < endRow; row += 1) {
    const midiNote = pitches[row]!;
    const y = getRowY(viewport, row);
    const rowHeight = getRowY(viewport, row + 1) - y;
    const color = isRowShaded(scene, midiNote) ? 'divider' : 'surface';
    shapes.rects.push({
      x: labelWidth,
      y: y + 1,
      width,
      height: rowHeight - 1,
      color,
    });

    const isRoot = getPitchClass(midiNote) === (scaleLock?.root ?? 0);
    const text = scene.pitchNames[row]!;
    if (isRoot || viewport.rowHeight >= MIN_LABELED_ROW_HEIGHT) {
      shapes.labels.push({
        text,
        x: labelWidth - LABEL_MARGIN - text.length * scene.characterWidth,
        y: y + rowHeight / 2,
        color: isRoot ? 'foreground' : 'textSecondary',
      });
    }
  }
}

function addGridLines(
  shapes: RollShapes,
  { layout, viewport }: RollScene,
): void {
  const { gridTicks, width, height } = layout;
  const hasStepLines =
    (width * gridTicks) / viewport.tickCount >= MIN_STEP_WIDTH;
  const intervalTicks = hasStepLines ? gridTicks : TICKS_PER_QUARTER_NOTE;
  const endTick = viewport.tick + viewport.tickCount;
  const firstTick = Math.ceil(viewport.tick / intervalTicks) * intervalTicks;
  for (let tick = firstTick; tick < endTick; tick += intervalTicks) {
    const x = getTickX(layout, viewport, tick);
    const isBarLine = tick % TICKS_PER_BAR === 0;
    const isEmphasized =
      isBarLine || (hasStepLines && tick % TICKS_PER_QUARTER_NOTE === 0);
    shapes.rects.push({
      x,
      y: 0,
      width: 1,
      height,
      color: isEmphasized ? 'disabled' : 'background',
    });
    if (isBarLine && viewport.tickCount !== TICKS_PER_BAR) {
      const text = String(tick / TICKS_PER_BAR + 1);
      shapes.texts.push({ text, x: x + 3, y: 9, color: 'textSecondary' });
    }
  }
}

function expandRect({ x, y, width, height }: Rect, margin: number): Rect {
  return {
    x: x - margin,
    y: y - margin,
    width: width + 2 * margin,
    height: height + 2 * margin,
  };
}

/** A note's face is inset from the grid lines, and outlined, so that overlapping notes stay apart. */
function addNote(
  shapes: RollShapes,
  { layout }: RollScene,
  rect: NoteRect,
): Rect {
  const color = rect.note.ghost ? 'disabled' : 'foreground';
  const face = {
    x: rect.x + 1,
    y: rect.y + 1,
    width: rect.width - 1,
    height: rect.height - 1,
  };
  if (face.y + face.height <= 0 || face.y >= layout.height) {
    const y = face.y < 0 ? 0 : layout.height - HIDDEN_NOTE_HEIGHT;
    shapes.rects.push({
      ...face,
      y,
      height: HIDDEN_NOTE_HEIGHT,
      color: 'textSecondary',
    });
  } else {
    shapes.rects.push(
      { ...expandRect(face, 1), color: 'background' },
      { ...face, color },
    );
  }
  return face;
}

/** The selected note has a frame, a handle at its end and, where it fits, its name. */
function addSelectedNote(
  shapes: RollShapes,
  scene: RollScene,
  rect: NoteRect,
): void {
  const { layout, characterWidth } = scene;
  const frame = {
    x: rect.x - 1,
    y: rect.y - 1,
    width: rect.width + 3,
    height: rect.height + 3,
  };
  shapes.rects.push({ ...frame, color: 'foreground' });
  const face = addNote(shapes, scene, rect);
  const color = rect.note.ghost ? 'foreground' : 'background';
  const handleX = face.x + face.width - HANDLE_INSET;
  shapes.rects.push({
    x: handleX,
    y: face.y + face.height / 4,
    width: 2,
    height: face.height / 2,
    color,
  });

  const text = scene.pitchNames[layout.pitches.indexOf(rect.note.midiNote)]!;
  const x = Math.max(face.x, layout.labelWidth) + 4;
  if (x + text.length * characterWidth < handleX) {
    shapes.texts.push({ text, x, y: face.y + face.height / 2, color });
  }
}

/** A glide curves from the previous note, if that reaches it, and otherwise is a short lead-in. */
function addGlide(
  shapes: RollShapes,
  rect: NoteRect,
  previous: NoteRect | undefined,
): void {
  const to = { x: rect.x + 1, y: rect.y + rect.height / 2 };
  const isReached =
    previous !== undefined && previous.x + previous.width >= rect.x;
  const y = isReached ? previous.y + previous.height / 2 : rect.y + rect.height;
  shapes.glides.push({ from: { x: to.x - GLIDE_LENGTH, y }, to });
}

function addInstruction(
  shapes: RollShapes,
  { layout, characterWidth }: RollScene,
): void {
  const width = EMPTY_ROLL_TEXT.length * characterWidth;
  const x = layout.labelWidth + (layout.width - width) / 2;
  const y = layout.height / 2;
  shapes.rects.push({
    ...expandRect({ x, y, width, height: 0 }, 12),
    color: 'background',
  });
  shapes.texts.push({ text: EMPTY_ROLL_TEXT, x, y, color: 'textSecondary' });
}

export function createRollShapes(scene: RollScene): RollShapes {
  const { layout, viewport, selectedNote } = scene;
  const shapes: RollShapes = { labels: [], rects: [], glides: [], texts: [] };
  const selectedRects: NoteRect[] = [];
  addRows(shapes, scene);
  addGridLines(shapes, scene);
  const barNumbers = [...shapes.texts];
  listNoteRects(layout, viewport).forEach((rect, index, rects) => {
    if (rect.note.glide) {
      addGlide(shapes, rect, rects[index - 1]);
    }
    if (selectedNote !== undefined && isSamePosition(rect.note, selectedNote)) {
      selectedRects.push(rect);
    } else {
      addNote(shapes, scene, rect);
    }
  });
  // A bar's number stays legible over a note.
  barNumbers.forEach(({ x, y }) =>
    shapes.rects.push({
      x: x - 2,
      y: 1,
      width: scene.characterWidth + 4,
      height: 2 * (y - 1),
      color: 'background',
    }),
  );
  selectedRects.forEach(rect => addSelectedNote(shapes, scene, rect));
  if (layout.notes.length === 0) {
    addInstruction(shapes, scene);
  }
  return shapes;
}
