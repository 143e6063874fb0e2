import { useDeferredValue, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { OverflowIndicator } from '../../components/OverflowIndicator';
import { Text } from '../../components/Text';
import { useElementSize } from '../../components/useElementSize';
import { useScrollOverflow } from '../../components/useScrollOverflow';
import { useBeat } from '../../context/useBeat';
import { hasNotes } from '../../core/beat';
import { formatCount } from '../../core/text/formatCount';
import { getParts } from '../../core/song';
import { TRACK_KINDS, type TrackKind } from '../../core/soundIds';
import {
  EDITOR_MARGIN,
  EDITOR_TOUCH_TARGET,
  getFittingLabelSize,
  HAIRLINE,
  SPACING,
  useColors,
  useFontScale,
} from '../../theme';
import { HANDLE_WIDTH, PartRow } from './PartRow';
import { COLUMN_PADDING } from './TrackSwitch';
import type { PartDrag } from './usePartDrag';
import { usePartScroll } from './usePartScroll';

const TRACK_HEADINGS: Record<TrackKind, string> = {
  drums: 'Drums',
  bass: 'Bass',
  synth: 'Synth',
  epiano: 'Piano',
};

const MAX_HEADING_LENGTH = 5;
/** The share of the list's width that one track takes, so that a tablet's columns are wider. */
const COLUMN_WIDTH_RATIO = 0.12;
/** Fills a phone's screen. A longer song's other rows follow in a background render. */
const FIRST_RENDER_ROW_COUNT = 10;

/** The song's parts, with a column of switches for each track that has notes. */
export function PartList() {
  const colors = useColors();
  const parts = useBeat(getParts);
  const trackKinds = useBeat(
    useShallow(beat => TRACK_KINDS.filter(kind => hasNotes(beat, kind))),
  );
  const drag = useSharedValue<PartDrag | undefined>(undefined);
  const partScrollProps = usePartScroll(drag, parts.length);
  // An undo can remove the dragged row, whose gesture then never ends.
  useEffect(() => drag.set(undefined), [drag, parts.length]);
  const shownPartsRef = useRef(parts);
  const maxRowCount = useDeferredValue(Infinity, FIRST_RENDER_ROW_COUNT);

  function showAppendedPart() {
    const previousParts = shownPartsRef.current;
    shownPartsRef.current = parts;
    if (
      parts.length > previousParts.length &&
      parts.at(-2) === previousParts.at(-1)
    ) {
      partScrollProps.ref.current?.scrollToEnd();
    }
  }
  const { scrollProps, hasMoreBelow } = useScrollOverflow({
    ...partScrollProps,
    onContentSizeChange: showAppendedPart,
  });

  const [{ width }, onLayout] = useElementSize();
  const columnWidth = Math.max(
    EDITOR_TOUCH_TARGET,
    Math.floor(width * COLUMN_WIDTH_RATIO),
  );
  const fontSize = getFittingLabelSize(
    columnWidth - 2 * COLUMN_PADDING,
    MAX_HEADING_LENGTH,
    useFontScale(),
  );

  return (
    <View onLayout={onLayout} style={styles.list}>
      <View
        aria-hidden
        style={[styles.headings, { borderColor: colors.divider }]}
      >
        <Text
          variant="smallLabel"
          color="textSecondary"
          numberOfLines={1}
          style={styles.partCount}
        >
          {formatCount(parts.length, 'part')}
        </Text>
        {trackKinds.map(kind => (
          <Text
            key={kind}
            variant="smallLabel"
            color="textSecondary"
            style={[styles.heading, { width: columnWidth, fontSize }]}
          >
            {TRACK_HEADINGS[kind]}
          </Text>
        ))}
      </View>
      <ScrollView
        {...partScrollProps}
        {...scrollProps}
        alwaysBounceVertical={false}
      >
        {parts.slice(0, maxRowCount).map((part, index) => (
          <PartRow
            key={index}
            part={part}
            index={index}
            rowCount={parts.length}
            trackKinds={trackKinds}
            columnWidth={columnWidth}
            drag={drag}
          />
        ))}
      </ScrollView>
      {hasMoreBelow && <OverflowIndicator />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  headings: {
    flexDirection: 'row',
    marginHorizontal: EDITOR_MARGIN,
    paddingRight: HANDLE_WIDTH - EDITOR_MARGIN,
    paddingTop: 12,
    paddingBottom: SPACING.xs,
    borderBottomWidth: HAIRLINE,
  },
  partCount: { flex: 1 },
  heading: {
    textAlign: 'center',
  },
});
