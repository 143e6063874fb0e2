import { Fragment, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/Text';
import { useBeat } from '../../context/useBeat';
import { HAIRLINE, SPACING, useColors, useWindowLayout } from '../../theme';
import { createDragGroups } from './dragGroups';
import { MasterChannel } from './MasterChannel';
import { TrackChannel } from './TrackChannel';

/** One channel for each track, and the master. */
export function Mixer() {
  const colors = useColors();
  const { isCompact } = useWindowLayout();
  const tracks = useBeat(beat => beat.tracks);
  const [dragGroups] = useState(createDragGroups);
  const hasOneTrack = tracks.length === 1;
  const rule = (
    <View style={[styles.rule, { backgroundColor: colors.border }]} />
  );

  return (
    <View style={[styles.channels, !isCompact && styles.tallChannels]}>
      {tracks.map((track, index) => (
        <Fragment key={track.kind}>
          {isCompact && index > 0 && rule}
          <TrackChannel track={track} dragGroups={dragGroups} />
        </Fragment>
      ))}
      {hasOneTrack && isCompact && rule}
      {hasOneTrack && (
        <View style={styles.message}>
          <Text variant="action" style={styles.messageText}>
            Room for more
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            style={styles.messageText}
          >
            Record on Keys or add a row in the Sequencer, and that instrument
            gets a fader here.
          </Text>
        </View>
      )}
      {rule}
      <MasterChannel dragGroups={dragGroups} />
    </View>
  );
}

const styles = StyleSheet.create({
  channels: { flex: 1, flexDirection: 'row' },
  tallChannels: { marginTop: SPACING.xs },
  message: { flex: 2, justifyContent: 'center', gap: SPACING.sm },
  messageText: { textAlign: 'center', paddingHorizontal: SPACING.md },
  rule: { width: HAIRLINE, marginHorizontal: 2 },
});
