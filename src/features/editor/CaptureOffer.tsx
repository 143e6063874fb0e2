import { StyleSheet, View } from 'react-native';

import { FadeIn } from '../../components/FadeIn';
import { IconButton } from '../../components/IconButton';
import { TextButton } from '../../components/TextButton';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useApplication } from '../../context/ApplicationContext';
import { EDITOR_TOUCH_TARGET, SPACING, useColors } from '../../theme';

const KEEP_LABEL = 'Keep what I played';

/** A toast that takes space from the loop indicator, so it never covers a pad or a key. */
export function CaptureOffer() {
  const { recorder } = useApplication();
  const colors = useColors();
  useAnnouncement(KEEP_LABEL);
  return (
    <FadeIn style={styles.offer}>
      <View style={[styles.fill, { backgroundColor: colors.foreground }]} />
      <TextButton
        label={KEEP_LABEL}
        color="background"
        size={EDITOR_TOUCH_TARGET}
        onPress={recorder.keepCapture}
        style={styles.keepButton}
      />
      <IconButton
        icon="close"
        label="Discard what I played"
        color="background"
        size={EDITOR_TOUCH_TARGET}
        onPress={recorder.dismissCapture}
      />
    </FadeIn>
  );
}

const styles = StyleSheet.create({
  offer: { flexDirection: 'row' },
  fill: { ...StyleSheet.absoluteFill, marginVertical: SPACING.xs },
  keepButton: { paddingLeft: 12 },
});
