import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BeatThumbnail } from '../../components/BeatThumbnail';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useApplication } from '../../context/ApplicationContext';
import { summarizeBeat } from '../../core/beatSummary';
import type { KitId } from '../../core/soundIds';
import { KITS } from '../../sounds/catalog';
import { SPACING } from '../../theme';
import { PREVIEW_BEATS } from './previewBeats';

const PREVIEW_LOOP_COUNT = 1;
const ICON_SIZE = 12;

/** A kit's thumbnail. Tapping it plays a short groove in that kit, or stops it. */
export function KitPreview({ kitId, size }: { kitId: KitId; size: number }) {
  const { engine } = useApplication();
  const beat = PREVIEW_BEATS[kitId];
  const { name, shortName } = KITS[kitId];
  const isPlaying = useStore(engine.store, state => state.previewBeat === beat);
  const color = isPlaying ? 'foreground' : 'textSecondary';
  return (
    <Touchable
      aria-label={`${isPlaying ? 'Stop' : 'Hear'} ${name}`}
      onPress={() =>
        isPlaying
          ? engine.stopPreview()
          : engine.startPreview(beat, PREVIEW_LOOP_COUNT)
      }
      style={styles.kit}
    >
      <BeatThumbnail summary={summarizeBeat(beat)} size={size} />
      <View style={styles.caption}>
        <Icon
          name={isPlaying ? 'stop' : 'play'}
          size={ICON_SIZE}
          color={color}
        />
        <Text variant="smallLabel" color={color}>
          {shortName}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  kit: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  caption: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
