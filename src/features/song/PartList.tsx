import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { useShallow } from 'zustand/react/shallow';

import { Text } from '../../components/Text';
import { useBeat } from '../../context/useBeat';
import { hasNotes } from '../../core/beat';
import { formatCount } from '../../core/text/formatCount';
import { getParts } from '../../core/song';
import { TRACK_KINDS, type TrackKind } from '../../core/soundIds';
import {
  EDITOR_MARGIN,
  EDITOR_TOUCH_TARGET,
  HAIRLINE,
  SPACING,
  useColors,
} from '../../theme';
import { HANDLE_WIDTH, PartRow } from './PartRow';
import type { PartDrag } from './usePartDrag';
import { usePartScroll } from './usePartScroll';

const TRACK_HEADINGS: Record<TrackKind, string> = {
  drums: 'Drums',
  bass: 'Bass',
  synth: 'Synth',
  epiano: 'Piano',
};

/** The song's parts, with a column of switches for each track that has notes. */
export function PartList() {
  const colors = useColors();
  const parts = useBeat(getParts);
  const trackKinds = useBeat(
    useShallow(beat => TRACK_KINDS.filter(kind => hasNotes(beat, kind))),
  );
  const drag = useSharedValue<PartDrag | undefined>(undefined);
  const scrollProps = usePartScroll(drag, parts.length);
  // An undo can remove the dragged row, whose gesture then never ends.
  useEffect(() => drag.set(undefined), [drag, parts.length]);
  const shownPartsRef = useRef(parts);

  function showAppendedPart() {
    const previousParts = shownPartsRef.current;
    shownPartsRef.current = parts;
    if (
      parts.length > previousParts.length &&
      parts.at(-2) === previousParts.at(-1)
    ) {
      scrollProps.ref.current?.scrollToEnd();
    }
  }

  return (
    <View style={styles.list}>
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
            style={styles.heading}
          >
            {TRACK_HEADINGS[kind]}
          </Text>
        ))}
      </View>
      <ScrollView
        {...scrollProps}
        alwaysBounceVertical={false}
        onContentSizeChange={showAppendedPart}
      >
        {parts.map((part, index) => (
          <PartRow
            key={index}
            part={part}
            index={index}
            rowCount={parts.length}
            trackKinds={trackKinds}
            drag={drag}
          />
        ))}
      </ScrollView>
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
    width: EDITOR_TOUCH_TARGET,
    textAlign: 'center',
  },
});
