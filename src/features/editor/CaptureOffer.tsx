import { StyleSheet, View } from 'react-native';

import { FadeIn } from '../../components/FadeIn';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useApplication } from '../../context/ApplicationContext';
import { EDITOR_TOUCH_TARGET, SPACING, useColors } from '../../theme';
import { useIsAnyTrackLocked } from './useIsAnyTrackLocked';
import { useRecorderState } from './useRecorderState';

const KEEP_LABEL = 'Keep what I played';

/** Takes the place of the beat's title, so it is on every tab and moves or covers no control. */
export function CaptureOffer() {
  const { recorder } = useApplication();
  const colors = useColors();
  const isLocked = useIsAnyTrackLocked(useRecorderState('capturedTracks'));
  useAnnouncement(KEEP_LABEL);
  return (
    <View style={styles.slot}>
      <FadeIn style={styles.offer}>
        <View style={[styles.fill, { backgroundColor: colors.foreground }]} />
        <Touchable
          aria-label={isLocked ? `${KEEP_LABEL}, locked` : KEEP_LABEL}
          onPress={recorder.keepCapture}
          style={styles.keepButton}
        >
          <Text
            variant="smallLabel"
            color="background"
            maxFontSizeMultiplier={1}
          >
            {'Keep what\nI played'}
          </Text>
          {isLocked && (
            <View style={styles.lock}>
              <Icon name="lock" size={12} color="background" />
            </View>
          )}
        </Touchable>
        <IconButton
          icon="close"
          label="Discard what I played"
          color="background"
          size={EDITOR_TOUCH_TARGET}
          onPress={recorder.dismissCapture}
        />
      </FadeIn>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, alignItems: 'flex-start' },
  offer: { flexDirection: 'row' },
  fill: { ...StyleSheet.absoluteFill, marginVertical: 3 },
  keepButton: { width: 76, justifyContent: 'center', paddingLeft: SPACING.sm },
  lock: { position: 'absolute', right: -2, bottom: 9 },
});
