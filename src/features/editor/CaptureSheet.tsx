import {
  CommonActions,
  StackActions,
  useIsFocused,
  useNavigation,
} from '@react-navigation/native';
import { useEffect } from 'react';

import { ConfirmationSheet } from '../../components/ConfirmationSheet';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { useBeatSummary } from '../../context/useBeatSummary';
import type { RootRoutes } from '../../navigation/routes';
import { useIsAnyTrackLocked } from './useIsAnyTrackLocked';
import { useRecorderState } from './useRecorderState';

/** Opens this sheet in place of a Back that would lose an unrecorded performance. */
export function useCaptureProtection(): void {
  const { recorder } = useApplication();
  const navigation = useNavigation();
  useEffect(
    () =>
      navigation.addListener('beforeRemove', event => {
        const hasCapture = recorder.store.getState().capturedTracks.length > 0;
        if (hasCapture && event.data.action.type === 'GO_BACK') {
          event.preventDefault();
          navigation.navigate('Capture', { leavesEditor: true });
        }
      }),
    [navigation, recorder],
  );
}

/** Closes once the performance has been kept, possibly after a purchase, or discarded. */
export function CaptureSheet({ leavesEditor }: RootRoutes['Capture']) {
  const { recorder } = useApplication();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const capturedTracks = useRecorderState('capturedTracks');
  const isLocked = useIsAnyTrackLocked(capturedTracks);
  const isSettled = capturedTracks.length === 0;

  useEffect(() => {
    if (isSettled && isFocused) {
      navigation.dispatch(
        leavesEditor ? StackActions.popToTop() : CommonActions.goBack(),
      );
    }
  }, [isSettled, isFocused, leavesEditor, navigation]);

  return (
    <ConfirmationSheet
      label="Not recorded"
      title={useBeat(beat => beat.name)}
      summary={useBeatSummary()}
      message={`Add what you played to the beat${leavesEditor ? ' before you leave' : ''}?`}
      note={
        isLocked ? 'It uses Pro sounds, so keeping it needs Pro.' : undefined
      }
      confirmLabel={isLocked ? 'Keep it with Pro' : 'Keep it'}
      onConfirm={recorder.keepCapture}
      alternative={{ label: 'Discard', onPress: recorder.dismissCapture }}
    />
  );
}
