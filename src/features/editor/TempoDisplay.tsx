import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { getAdjustableProps } from '../../components/adjustable';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStableCallback } from '../../components/useStableCallback';
import { createUndoGroup } from '../../editor/beatEditor';
import { EDITOR_TOUCH_TARGET, SPACING } from '../../theme';
import { useTempo } from './useTempo';

const DRAG_DISTANCE_PER_BPM = 4;

interface TempoDisplayProps {
  /** Smaller, with the unit below the number, for the header. */
  isCompact?: boolean;
}

/** The tempo. Dragging up or right raises it, and a tap opens the Tempo sheet. */
export function TempoDisplay({ isCompact = false }: TempoDisplayProps) {
  const navigation = useNavigation();
  const tempo = useTempo();
  const dragRef = useRef({ startBpm: tempo.value, group: createUndoGroup() });

  const openTempoSheet = () => navigation.navigate('Tempo');
  const startDrag = useStableCallback(() => {
    dragRef.current = { startBpm: tempo.value, group: createUndoGroup() };
  });
  const updateDrag = useStableCallback((distance: number) => {
    const { startBpm, group } = dragRef.current;
    tempo.onChange(startBpm + distance / DRAG_DISTANCE_PER_BPM, group);
  });

  const pan = usePanGesture({
    onActivate: () => {
      'worklet';
      scheduleOnRN(startDrag);
    },
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      scheduleOnRN(updateDrag, translationX - translationY);
    },
  });

  return (
    <GestureDetector gesture={pan}>
      <View>
        <Touchable
          {...getAdjustableProps(tempo, 1, openTempoSheet)}
          accessibilityHint="Double tap to type a tempo"
          onPress={openTempoSheet}
          style={styles.target}
        >
          <View style={isCompact ? styles.column : styles.row}>
            <Text
              variant={isCompact ? 'action' : 'display'}
              maxFontSizeMultiplier={1}
              testID="bpm-value"
            >
              {tempo.value}
            </Text>
            <Text variant="smallLabel" color="textSecondary">
              BPM
            </Text>
          </View>
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: EDITOR_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  column: { alignItems: 'center' },
  row: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.xs },
});
