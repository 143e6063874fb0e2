import { StyleSheet, View } from 'react-native';

import { BusyLine } from '../../components/BusyLine';
import { Touchable } from '../../components/Touchable';
import { useElementSize } from '../../components/useElementSize';
import { useApplication } from '../../context/ApplicationContext';
import { DEFAULT_VELOCITY } from '../../core/notes';
import { SPACING, TOUCH_TARGET } from '../../theme';
import type { PadViewProps } from './PadSheetParts';
import { getBarCount, WaveformPanel } from './WaveformPanel';

const NO_BARS: readonly number[] = [];

/** Interpolates the few peaks that a pad shows, to fill a wide panel. */
function stretchPeaks(peaks: readonly number[], barCount: number): number[] {
  return Array.from({ length: barCount }, (_, bar) => {
    const position = (bar / barCount) * (peaks.length - 1);
    const index = Math.floor(position);
    return (
      peaks[index]! + (peaks[index + 1]! - peaks[index]!) * (position - index)
    );
  });
}

/** A kit's sound, which cannot be trimmed. A tap plays it. */
export function KitSoundPreview({
  voice,
  peaks,
}: PadViewProps & { peaks: readonly number[] }) {
  const { engine } = useApplication();
  const [size, onLayout] = useElementSize();
  return (
    <Touchable
      aria-label="Listen"
      onPress={() =>
        engine.playNote({ trackKind: 'drums', voice }, DEFAULT_VELOCITY)
      }
      style={styles.kitSound}
    >
      <WaveformPanel
        size={size}
        onLayout={onLayout}
        barHeights={stretchPeaks(peaks, getBarCount(size.width))}
      />
    </Touchable>
  );
}

/** As high as the editor that replaces it, so that the sheet does not jump. */
export function LoadingPreview() {
  const [size, onLayout] = useElementSize();
  return (
    <View
      accessible
      aria-busy
      aria-label="Loading the sound"
      style={styles.loading}
    >
      <WaveformPanel size={size} onLayout={onLayout} barHeights={NO_BARS}>
        <BusyLine />
      </WaveformPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  kitSound: { marginBottom: SPACING.md },
  loading: { marginBottom: TOUCH_TARGET },
});
