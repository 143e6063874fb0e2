import { StyleSheet } from 'react-native';

import { Banner } from '../../components/Banner';
import { useApplication } from '../../context/ApplicationContext';
import { useAudioFailure } from '../../context/useAudioFailure';
import { EDITOR_MARGIN, SPACING } from '../../theme';

const FAILURE_MESSAGES = {
  output: 'Sound couldn’t start. Is a call or another app using it?',
  sounds: 'Some sounds couldn’t be loaded.',
};

/** Says why there is no sound, for as long as that lasts. */
export function AudioFailureBanner() {
  const { engine } = useApplication();
  const failure = useAudioFailure();
  if (failure === undefined) {
    return null;
  }
  return (
    <Banner
      message={FAILURE_MESSAGES[failure]}
      action={{ label: 'Try again', onPress: engine.retry }}
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: EDITOR_MARGIN, marginTop: SPACING.sm },
});
