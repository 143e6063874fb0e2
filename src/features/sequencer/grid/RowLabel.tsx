import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { getRow, type RowId } from '../../../core/rows';
import { isDrumVoiceId } from '../../../core/soundIds';
import { useColors } from '../../../theme';
import { MixMarker } from '../../mixer/MixMarker';
import { SILENCE_DESCRIPTIONS } from '../../mixer/useSilenceCause';
import {
  useIsRowLocked,
  useRowName,
  useRowSilenceCause,
  useSequencerState,
} from '../useSequencerState';
import type { GridGeometry } from './gridGeometry';

const ICON_SIZE = 10;
const SILENT_ROW_COVER_OPACITY = 0.6;

interface LabelTextProps {
  name: string;
  isSelected?: boolean;
  isSilent?: boolean;
  /** Shown below the name. */
  status?: ReactNode;
  /** Shows that the label opens another view. */
  hasChevron?: boolean;
}

/** A row's name, right-aligned against its first cell. */
export function LabelText({
  name,
  isSelected,
  isSilent,
  status,
  hasChevron,
}: LabelTextProps) {
  const color = isSelected ? 'foreground' : 'textSecondary';
  return (
    <View style={styles.text}>
      <View style={styles.line}>
        <Text
          variant="smallLabel"
          color={color}
          numberOfLines={1}
          style={[styles.name, isSilent && styles.silentName]}
        >
          {name}
        </Text>
        {hasChevron && (
          <Icon name="chevronRight" size={ICON_SIZE} color={color} />
        )}
      </View>
      {status}
    </View>
  );
}

/** The row's mute or solo marker and its lock. */
export function RowStatus({ rowId }: { rowId: RowId }) {
  const voice = isDrumVoiceId(rowId) ? rowId : undefined;
  return (
    <View style={styles.line}>
      <MixMarker kind={getRow(rowId).trackKind} voice={voice} />
      {useIsRowLocked(rowId) && (
        <Icon name="lock" size={ICON_SIZE} color="textSecondary" />
      )}
    </View>
  );
}

interface RowLabelProps {
  rowId: RowId;
  geometry: GridGeometry;
  onPress(rowId: RowId): void;
}

export const RowLabel = memo(function RowLabelView({
  rowId,
  geometry: { labelWidth, rowHeight },
  onPress,
}: RowLabelProps) {
  const colors = useColors();
  const name = useRowName(rowId);
  const isLocked = useIsRowLocked(rowId);
  const silenceCause = useRowSilenceCause(rowId);
  const isSelected = useSequencerState(state => state.rowId === rowId);
  const isDrum = isDrumVoiceId(rowId);
  return (
    <Touchable
      aria-label={[
        name,
        silenceCause && SILENCE_DESCRIPTIONS[silenceCause],
        isLocked && 'locked',
      ]
        .filter(Boolean)
        .join(', ')}
      aria-selected={isSelected}
      accessibilityHint={`Plays this row and shows its ${isDrum ? 'steps' : 'notes'}`}
      testID={`row-label-${rowId}`}
      onPress={() => onPress(rowId)}
      style={{ width: labelWidth, height: rowHeight }}
    >
      {isSelected && (
        <View style={[styles.marker, { backgroundColor: colors.foreground }]} />
      )}
      <LabelText
        name={name}
        isSelected={isSelected}
        isSilent={silenceCause !== undefined}
        status={<RowStatus rowId={rowId} />}
        hasChevron={!isDrum}
      />
    </Touchable>
  );
});

/** Dims the cells of a row while it is not heard. */
export const SilentRowCover = memo(function SilentRowCoverView({
  rowId,
  top,
  height,
}: {
  rowId: RowId;
  top: number;
  height: number;
}) {
  const backgroundColor = useColors().background;
  return (
    useRowSilenceCause(rowId) && (
      <View style={[styles.cover, { top, height, backgroundColor }]} />
    )
  );
});

const styles = StyleSheet.create({
  text: { flex: 1, justifyContent: 'center', paddingLeft: 6, paddingRight: 6 },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
  },
  name: { flexShrink: 1, letterSpacing: 0 },
  silentName: { textDecorationLine: 'line-through' },
  marker: { position: 'absolute', left: 0, top: 1, bottom: 2, width: 3 },
  cover: {
    position: 'absolute',
    left: 0,
    right: 0,
    opacity: SILENT_ROW_COVER_OPACITY,
    pointerEvents: 'none',
  },
});
