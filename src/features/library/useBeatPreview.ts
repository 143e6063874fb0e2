import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useToast } from '../../components/Toast';
import { useStableCallback } from '../../components/useStableCallback';
import { useApplication } from '../../context/ApplicationContext';
import { type Beat, hasNotes } from '../../core/beat';
import { useAudioFailure } from '../editor/useAudioFailure';
import { useReadFailureReport } from './useReadFailureReport';

/** Plays a saved beat without opening it, until the Library leaves the screen. */
export function useBeatPreview() {
  const { engine, library } = useApplication();
  const navigation = useNavigation();
  const toast = useToast();
  const reportReadFailure = useReadFailureReport();
  const audioFailure = useAudioFailure();
  const [requestedBeat, setRequestedBeat] = useState<Beat>();
  // Other screens preview beats too.
  const playingId = useStore(engine.store, ({ previewBeat }) =>
    previewBeat === requestedBeat ? previewBeat?.id : undefined,
  );

  useFocusEffect(
    useCallback(
      () => () => {
        setRequestedBeat(undefined);
        engine.stopPreview();
      },
      [engine],
    ),
  );

  useEffect(() => {
    if (requestedBeat !== undefined && audioFailure !== undefined) {
      toast.show('Couldn’t play this beat. Try again.');
    }
  }, [requestedBeat, audioFailure, toast]);

  async function togglePreview(beatId: string): Promise<void> {
    if (beatId === playingId) {
      engine.stopPreview();
      return;
    }
    try {
      const beat = await library.readBeat(beatId);
      if (!hasNotes(beat)) {
        toast.show('This beat has no notes yet');
      } else if (navigation.isFocused()) {
        setRequestedBeat(beat);
        engine.startSongPreview(beat);
      }
    } catch (error) {
      reportReadFailure(beatId, error);
    }
  }

  return { playingId, togglePreview: useStableCallback(togglePreview) };
}
