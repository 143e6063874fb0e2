import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MeterChannel } from '../../audio/mixer/liveMixer';
import { Text } from '../../components/Text';
import { useApplication } from '../../context/ApplicationContext';
import { VOLUME_RANGE } from '../../core/beat';
import { setMasterVolume } from '../../core/edits/beatEdits';
import { setTrackVolume } from '../../core/edits/trackEdits';
import { EDITOR_TOUCH_TARGET, SPACING, useWindowLayout } from '../../theme';
import type { DragGroups } from './dragGroups';
import { Fader } from './Fader';

const BUTTON_GAP = 6;
const MAX_BUTTON_WIDTH = 136;
const COMPACT_COLUMN_WIDTH = 72;

interface ChannelStripProps {
  channel: MeterChannel;
  name: string;
  volume: number;
  dragGroups: DragGroups;
  isDimmed?: boolean;
  head: ReactNode;
  /** The mute and solo buttons. */
  children?: ReactNode;
}

/** A head, a volume and a fader, with buttons below it, or beside it on a phone in landscape. */
export function ChannelStrip({
  channel,
  name,
  volume,
  dragGroups,
  isDimmed = false,
  head,
  children,
}: ChannelStripProps) {
  const { editor } = useApplication();
  const { isCompact } = useWindowLayout();
  const color = isDimmed ? 'textSecondary' : 'foreground';

  function changeVolume(nextVolume: number) {
    editor.apply(
      beat =>
        channel === 'master'
          ? setMasterVolume(beat, nextVolume)
          : setTrackVolume(beat, channel, nextVolume),
      dragGroups.joinGroup(channel),
    );
  }

  const title = (
    <View style={styles.title}>
      {head}
      <Text variant="title" color={color} aria-hidden>
        {volume}
      </Text>
    </View>
  );
  const fader = (
    <Fader
      channel={channel}
      label={`${name} volume`}
      value={volume}
      range={VOLUME_RANGE}
      onChange={changeVolume}
      onChangeEnd={() => dragGroups.leaveGroup(channel)}
      isDimmed={isDimmed}
    />
  );
  const buttons = <View style={styles.buttons}>{children}</View>;

  return isCompact ? (
    <View style={styles.compactStrip}>
      <View style={styles.faderColumn}>{fader}</View>
      <View style={styles.sideColumn}>
        {title}
        {buttons}
      </View>
    </View>
  ) : (
    <View style={styles.strip}>
      {title}
      {fader}
      {buttons}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flex: 1, gap: SPACING.sm },
  compactStrip: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: SPACING.xs,
  },
  faderColumn: { flex: 1, maxWidth: COMPACT_COLUMN_WIDTH },
  sideColumn: { width: COMPACT_COLUMN_WIDTH, justifyContent: 'space-between' },
  title: { alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 2 },
  // The fixed height keeps the master's fader, which has no buttons, level with the others.
  buttons: {
    width: '100%',
    maxWidth: MAX_BUTTON_WIDTH,
    height: 2 * EDITOR_TOUCH_TARGET + BUTTON_GAP,
    alignSelf: 'center',
    gap: BUTTON_GAP,
    paddingHorizontal: 2,
  },
});
