import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BusyLine } from '../../components/BusyLine';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useApplication } from '../../context/ApplicationContext';
import type { EditorTab } from '../../navigation/routes';
import { HAIRLINE, useColors } from '../../theme';
import { useIsAnyTrackLocked } from './useIsAnyTrackLocked';
import { useRecorderState } from './useRecorderState';

interface TransportButtonsProps {
  width: number;
  height: number;
  /** On the Song tab, Play starts the song. On Keys, Record is for its instrument. */
  activeTab: EditorTab;
}

/** Play or Stop, and Record. */
export function TransportButtons({
  activeTab,
  ...size
}: TransportButtonsProps) {
  const { engine, proAccess, recorder } = useApplication();
  const colors = useColors();
  const status = useStore(engine.transport.store, state => state.status);
  const isRecording = useRecorderState('isRecording');
  const recordedKind = useStore(engine.store, state =>
    activeTab === 'Keys' ? state.keyboardInstrumentId : 'drums',
  );
  const isRecordLocked = useIsAnyTrackLocked([recordedKind]) && !isRecording;
  const isStopped = status === 'stopped';
  const playColors = {
    backgroundColor: colors.foreground,
    borderColor: colors.foreground,
  };
  const recordColors = isRecording
    ? { backgroundColor: colors.recording, borderColor: colors.recording }
    : { borderColor: colors.border };
  const startPlayback = () =>
    activeTab === 'Song' ? engine.playSong() : engine.play();
  return (
    <View style={styles.row}>
      <Touchable
        aria-label={isStopped ? 'Play' : 'Stop'}
        onPress={() => (isStopped ? startPlayback() : engine.stop())}
        style={[size, styles.button, playColors]}
      >
        <Icon name={isStopped ? 'play' : 'stop'} color="background" />
        {status === 'starting' && <BusyLine color="background" />}
      </Touchable>
      <Touchable
        aria-label={isRecordLocked ? 'Record, locked' : 'Record'}
        aria-selected={isRecording}
        onPress={() =>
          isRecordLocked
            ? proAccess.requirePro({ kind: 'lockedTrack' })
            : recorder.toggleRecording()
        }
        style={[size, styles.button, recordColors]}
      >
        <Icon name="record" color={isRecording ? 'background' : 'recording'} />
        {isRecordLocked && (
          <View style={styles.lock}>
            <Icon name="lock" size={12} color="textSecondary" />
          </View>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  lock: { position: 'absolute', top: 2, right: 2 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: HAIRLINE,
  },
});
