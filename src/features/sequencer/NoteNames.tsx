import { StyleSheet } from 'react-native';

import { Text } from '../../components/Text';
import { TYPOGRAPHY, useFontScale } from '../../theme';
import { formatNoteNames } from './cellValues';
import { getCellRect, type GridGeometry } from './gridGeometry';
import type { StepSpan } from './stepSpans';

/** The advance of the monospace `smallLabel` font without letter spacing. */
const CHARACTER_WIDTH = 6;
const PADDING = 4;

interface NoteNamesProps {
  geometry: GridGeometry;
  rowIndex: number;
  spans: readonly StepSpan[];
}

/** Names the notes of a row. A continued note is in parentheses, like a tied one in tablature. */
export function NoteNames({ geometry, rowIndex, spans }: NoteNamesProps) {
  const fontScale = useFontScale();
  const characterWidth = CHARACTER_WIDTH * fontScale;
  const textHeight = TYPOGRAPHY.smallLabel.lineHeight * fontScale;
  return spans.map(span => {
    const { startColumn: column, isContinuation } = span;
    const rect = getCellRect(geometry, { rowIndex, column }, span.columnCount);
    const maxLength = Math.floor((rect.width - 2) / characterWidth);
    const name = isContinuation
      ? `(${formatNoteNames(span.midiNotes, maxLength - 2)})`
      : formatNoteNames(span.midiNotes, maxLength);
    const freeWidth = rect.width - name.length * characterWidth;
    return (
      freeWidth >= 0 && (
        <Text
          key={column}
          variant="smallLabel"
          color={span.state === 'ghost' ? 'foreground' : 'background'}
          style={[
            styles.name,
            {
              left: rect.x + Math.min(PADDING, freeWidth / 2),
              top: rect.y + rect.height - textHeight - 1,
            },
          ]}
        >
          {name}
        </Text>
      )
    );
  });
}

const styles = StyleSheet.create({
  // Capitals would turn the flat sign into a B.
  name: { position: 'absolute', textTransform: 'none', letterSpacing: 0 },
});
