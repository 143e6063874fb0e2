import { useNavigation } from '@react-navigation/native';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { hasNotes } from '../../core/beat';

/** The offer leaves when recording starts, so that the first recorded hit moves no pad. */
export function useIsGrooveOffered(): boolean {
  const { recorder } = useApplication();
  const isRecording = useStore(recorder.store, state => state.isRecording);
  return !useBeat(hasNotes) && !isRecording;
}

export function GroovesOffer({ style }: { style?: StyleProp<ViewStyle> }) {
  const navigation = useNavigation();
  return (
    <Banner
      variant="subtle"
      message="Press Record and play, or pick a groove."
      action={{
        label: 'Grooves',
        onPress: () => navigation.navigate('Grooves'),
      }}
      isAnnounced={false}
      style={style}
    />
  );
}
