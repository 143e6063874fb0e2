import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { BusyLine } from '../../components/BusyLine';
import { GestureButton } from '../../components/GestureButton';
import { Icon } from '../../components/Icon';
import { useApplication } from '../../context/ApplicationContext';
import { HAIRLINE, useColors } from '../../theme';

interface TransportButtonsProps {
  width: number;
  height: number;
  /** Play starts the song, if there is one, instead of looping the section. */
  playsSong: boolean;
}

/** Play or Stop, and Record. */
export function TransportButtons({
  playsSong,
  ...size
}: TransportButtonsProps) {
  const { engine, recorder } = useApplication();
  const colors = useColors();
  const status = useStore(engine.transport.store, state => state.status);
  const isRecording = useStore(recorder.store, state => state.isRecording);
  const isStopped = status === 'stopped';
  const playColors = {
    backgroundColor: colors.foreground,
    borderColor: colors.foreground,
  };
  const recordColors = isRecording
    ? { backgroundColor: colors.recording, borderColor: colors.recording }
    : { borderColor: colors.border };
  const play = () => (playsSong ? engine.playSong() : engine.play());
  return (
    <View style={styles.row}>
      <GestureButton
        aria-label={isStopped ? 'Play' : 'Stop'}
        onPress={() => (isStopped ? play() : engine.stop())}
        style={[size, styles.button, playColors]}
      >
        <Icon name={isStopped ? 'play' : 'stop'} color="background" />
        {status === 'starting' && <BusyLine color="background" />}
      </GestureButton>
      <GestureButton
        aria-label="Record"
        aria-selected={isRecording}
        onPress={recorder.toggleRecording}
        style={[size, styles.button, recordColors]}
      >
        <Icon name="record" color={isRecording ? 'background' : 'recording'} />
      </GestureButton>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6 },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: HAIRLINE,
  },
});
