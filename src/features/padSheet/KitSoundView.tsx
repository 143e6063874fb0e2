import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useElementSize } from '../../components/useElementSize';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { getPadSound } from '../../core/beat';
import { DEFAULT_VELOCITY } from '../../core/notes';
import { setPadSound } from '../../core/edits/padSounds';
import { type DrumVoiceId, PAD_VOICES } from '../../core/soundIds';
import { createUndoGroup } from '../../editor/beatEditor';
import { getPadLabel } from '../../sounds/padLabel';
import { PAGE_MARGIN, useWindowLayout } from '../../theme';
import { useIsLoadingSounds } from '../editor/useIsLoadingSounds';
import { KitSelector } from '../pads/KitPicker';
import { PadButtons } from '../pads/PadButtons';
import { PadCanvas } from '../pads/PadCanvas';
import { getKitFace } from '../pads/padFaces';
import { PadHeader, type PadViewProps } from './PadSheetParts';

const GRID_HEIGHT = 264;
const COMPACT_GRID_HEIGHT = 200;

/** Every sound of every kit. A tap puts one on the pad and plays it. */
export function KitSoundView({ voice }: PadViewProps) {
  const { editor, engine } = useApplication();
  const beat = useBeat(current => current);
  const sound = getPadSound(beat, voice);
  const [kitId, setKitId] = useState(
    sound.kind === 'kit' ? sound.kitId : beat.kitId,
  );
  const { isCompact } = useWindowLayout();
  const [gridSize, onLayout] = useElementSize();
  const faces = useMemo(
    () => PAD_VOICES.map(id => getKitFace(kitId, id)),
    [kitId],
  );
  // Trying several sounds is one undo entry.
  const [group] = useState(createUndoGroup);
  const [isPlayPending, setIsPlayPending] = useState(false);
  const isLoading = useIsLoadingSounds();

  // Until the new sound has decoded, the pad would play the previous one.
  useEffect(() => {
    if (isPlayPending && !isLoading) {
      setIsPlayPending(false);
      engine.playNote({ trackKind: 'drums', voice }, DEFAULT_VELOCITY);
    }
  }, [engine, isLoading, isPlayPending, voice]);

  function selectSound(kitVoice: DrumVoiceId) {
    const isDefault = kitId === beat.kitId && kitVoice === voice;
    const selected = isDefault
      ? undefined
      : ({ kind: 'kit', kitId, voice: kitVoice } as const);
    if (editor.apply(edited => setPadSound(edited, voice, selected), group)) {
      setIsPlayPending(true);
    }
  }

  return (
    <>
      <PadHeader
        voice={voice}
        title={getPadLabel(beat, voice)}
        closeLabel="Done"
      />
      <View style={styles.kits}>
        <KitSelector
          label="From kit"
          value={kitId}
          onChange={setKitId}
          testIDPrefix="source-kit"
        />
      </View>
      <View
        onLayout={onLayout}
        style={[styles.grid, isCompact && styles.compactGrid]}
      >
        <PadCanvas gridSize={gridSize} faces={faces} />
        <PadButtons
          gridSize={gridSize}
          role="radio"
          getName={padIndex => faces[padIndex]!.label}
          testIDPrefix="kit-sound"
          selectedVoice={
            sound.kind === 'kit' && sound.kitId === kitId
              ? sound.voice
              : undefined
          }
          onPress={selectSound}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  compactGrid: { height: COMPACT_GRID_HEIGHT },
  kits: { marginHorizontal: PAGE_MARGIN },
  grid: {
    height: GRID_HEIGHT,
    marginHorizontal: PAGE_MARGIN,
  },
});
