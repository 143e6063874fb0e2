import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Text } from '../../components/Text';
import { formatNoteName } from '../../core/harmony/pitch';
import {
  getPitchClass,
  isNoteInScale,
  type ScaleLock,
} from '../../core/harmony/scales';
import {
  type ColorName,
  HAIRLINE,
  SPACING,
  useColors,
  useIsDarkMode,
} from '../../theme';
import type { KeyArea, KeyFrame } from './keyboardLayout';

const KEY_GAP = 2;
const ROW_GAP = SPACING.sm;
/** A sharp is drawn narrower than its touch area. */
const SHARP_FACE_WIDTH = '80%';

type Appearance = Record<'fill' | 'outline' | 'label', ColorName>;
type KeyState =
  'natural' | 'sharp' | 'dimmedNatural' | 'dimmedSharp' | 'active';

/** Keys outside the scale lose their strong outline and sink toward grey. */
// prettier-ignore
const LIGHT_APPEARANCES: Record<KeyState, Appearance> = {
  natural: { fill: 'background', outline: 'foreground', label: 'foreground' },
  sharp: { fill: 'foreground', outline: 'foreground', label: 'background' },
  dimmedNatural: { fill: 'divider', outline: 'border', label: 'foreground' },
  dimmedSharp: { fill: 'border', outline: 'disabled', label: 'foreground' },
  active: { fill: 'textSecondary', outline: 'foreground', label: 'background' },
};

/** Not the inverse of the light theme: the naturals stay lighter than the sharps. */
// prettier-ignore
const DARK_APPEARANCES: Record<KeyState, Appearance> = {
  natural: { fill: 'textSecondary', outline: 'foreground', label: 'background' },
  sharp: { fill: 'border', outline: 'foreground', label: 'foreground' },
  dimmedNatural: { fill: 'surface', outline: 'border', label: 'textSecondary' },
  dimmedSharp: { fill: 'background', outline: 'border', label: 'textSecondary' },
  active: { fill: 'foreground', outline: 'foreground', label: 'background' },
};

/** Positions a key's view within the keyboard, with the sharps on top. */
export function getKeyStyle(area: KeyArea): ViewStyle {
  const { left, top, width, height, isSharp } = area;
  const zIndex = isSharp ? 1 : 0;
  return { position: 'absolute', left, top, width, height, zIndex };
}

function getRestingState(isSharp: boolean, isInScale: boolean): KeyState {
  if (isInScale) {
    return isSharp ? 'sharp' : 'natural';
  }
  return isSharp ? 'dimmedSharp' : 'dimmedNatural';
}

/** Without the key's position, so that a layout renders no face again. */
interface KeyFaceProps extends Pick<
  KeyFrame,
  'midiNote' | 'isSharp' | 'rowIndex'
> {
  scaleLock: ScaleLock | undefined;
  /** Draws the key as pressed or selected, labeled with this MIDI note. */
  activeNote?: number;
}

/** Fills a key's view. Every C is labeled; with a scale lock, every note of the scale is. */
export const KeyFace = memo(function KeyFaceView({
  midiNote,
  isSharp,
  rowIndex,
  scaleLock,
  activeNote,
}: KeyFaceProps) {
  const colors = useColors();
  const appearances = useIsDarkMode() ? DARK_APPEARANCES : LIGHT_APPEARANCES;
  const pitchClass = getPitchClass(midiNote);
  const isActive = activeNote !== undefined;
  const isInScale = isNoteInScale(midiNote, scaleLock);
  const hasLabel = isActive || (scaleLock ? isInScale : pitchClass === 0);
  const { fill, outline, label } =
    appearances[isActive ? 'active' : getRestingState(isSharp, isInScale)];

  return (
    <View
      aria-hidden
      style={[
        styles.gap,
        isSharp && styles.sharp,
        !isSharp && rowIndex > 0 && styles.rowGap,
      ]}
    >
      <View
        style={[
          styles.face,
          { backgroundColor: colors[fill], borderColor: colors[outline] },
        ]}
      >
        {pitchClass === scaleLock?.root && (
          <View style={[styles.rootMark, { backgroundColor: colors[label] }]} />
        )}
        {hasLabel && (
          <Text variant="smallLabel" color={label} style={styles.label}>
            {formatNoteName(activeNote ?? midiNote, scaleLock)}
          </Text>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  gap: { flex: 1, paddingHorizontal: KEY_GAP / 2 },
  sharp: { width: SHARP_FACE_WIDTH, alignSelf: 'center' },
  rowGap: { paddingBottom: ROW_GAP },
  face: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    paddingBottom: SPACING.sm,
    borderWidth: HAIRLINE,
  },
  rootMark: { width: 5, height: 5 },
  // Capitals would turn the flat sign into a B. The margins let 130 % text exceed a sharp's width.
  label: { textTransform: 'none', letterSpacing: 0, marginHorizontal: -4 },
});
