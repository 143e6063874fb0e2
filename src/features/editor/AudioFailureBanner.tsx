import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { Banner } from '../../components/Banner';
import { useApplication } from '../../context/ApplicationContext';
import { EDITOR_MARGIN, SPACING } from '../../theme';

/** Says why there is no sound, for as long as that lasts. */
export function AudioFailureBanner() {
  const { engine } = useApplication();
  const hasOutputFailed = useStore(
    engine.outputStore,
    state => state.status === 'failed',
  );
  const haveSoundsFailed = useStore(
    engine.soundStore,
    state => state.status === 'failed',
  );
  if (!hasOutputFailed && !haveSoundsFailed) {
    return null;
  }
  return (
    <Banner
      message={
        hasOutputFailed
          ? 'Sound couldn’t start. Is a call or another app using it?'
          : 'Some sounds couldn’t be loaded.'
      }
      action={{ label: 'Try again', onPress: engine.retry }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: EDITOR_MARGIN, marginTop: SPACING.sm },
});
