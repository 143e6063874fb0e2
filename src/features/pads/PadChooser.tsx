import { StyleSheet, View } from 'react-native';

import { useElementSize } from '../../components/useElementSize';
import type { DrumVoiceId } from '../../core/soundIds';
import { PadButtons } from './PadButtons';
import { getPadName } from './padFaces';
import { usePadFaces } from './usePadFaces';

/** Covers the pads while the user chooses one to edit. */
export function PadChooser({
  onChoose,
}: {
  onChoose(voice: DrumVoiceId): void;
}) {
  const [gridSize, onLayout] = useElementSize();
  const faces = usePadFaces();
  return (
    <View onLayout={onLayout} style={StyleSheet.absoluteFill}>
      <PadButtons
        gridSize={gridSize}
        role="button"
        getName={padIndex => `Edit ${getPadName(faces[padIndex]!)}`}
        testIDPrefix="edit-pad"
        onPress={onChoose}
      />
    </View>
  );
}
