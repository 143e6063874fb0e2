import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useStore } from 'zustand';

import { useToast } from '../../components/Toast';
import { useStableCallback } from '../../components/useStableCallback';
import { useApplication } from '../../context/ApplicationContext';
import { hasNotes } from '../../core/beat';
import { useReadFailureReport } from './useReadFailureReport';

/** Plays a saved beat without opening it, until the Library leaves the screen. */
export function useBeatPreview() {
  const { engine, library } = useApplication();
  const navigation = useNavigation();
  const toast = useToast();
  const reportReadFailure = useReadFailureReport();
  const isRequestedRef = useRef(false);
  const playingId = useStore(engine.store, state => state.previewBeat?.id);

  useFocusEffect(
    useCallback(() => {
      const showFailure = () =>
        toast.show('Couldn’t play this beat. Try again.');
      const subscriptions = [
        engine.outputStore.subscribe(({ status }, previous) => {
          if (status === 'failed' && previous.status !== 'failed') {
            showFailure();
          }
        }),
        // A failed load ends the preview, which resets the status at once.
        engine.soundStore.subscribe((_, previous) => {
          if (previous.status === 'failed' && isRequestedRef.current) {
            showFailure();
          }
        }),
      ];
      return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        isRequestedRef.current = false;
        engine.stopPreview();
      };
    }, [engine, toast]),
  );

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
        engine.startSongPreview(beat);
        isRequestedRef.current = true;
      }
    } catch (error) {
      reportReadFailure(beatId, error);
    }
  }

  return { playingId, togglePreview: useStableCallback(togglePreview) };
}
