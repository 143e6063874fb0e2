import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BusyLine } from '../../components/BusyLine';
import { IconButton } from '../../components/IconButton';
import { useApplication } from '../../context/ApplicationContext';
import { HAIRLINE, useColors } from '../../theme';

interface TransportButtonsProps {
  width: number;
  height: number;
}

/** Play or Stop, and Record. */
export function TransportButtons(size: TransportButtonsProps) {
  const { engine, recorder } = useApplication();
  const colors = useColors();
  const status = useStore(engine.transport.store, state => state.status);
  const isRecording = useStore(recorder.store, state => state.isRecording);
  const isStopped = status === 'stopped';
  const recordColors = isRecording
    ? { backgroundColor: colors.recording, borderColor: colors.recording }
    : { borderColor: colors.border };
  return (
    <View style={styles.row}>
      <View>
        <IconButton
          icon={isStopped ? 'play' : 'stop'}
          label={isStopped ? 'Play' : 'Stop'}
          color="background"
          onPress={() => (isStopped ? engine.play() : engine.stop())}
          style={[size, { backgroundColor: colors.foreground }]}
        />
        {status === 'starting' && <BusyLine color="background" />}
      </View>
      <IconButton
        icon="record"
        label="Record"
        aria-selected={isRecording}
        color={isRecording ? 'background' : 'recording'}
        onPress={recorder.toggleRecording}
        style={[size, styles.recordButton, recordColors]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  recordButton: { borderWidth: HAIRLINE },
});
