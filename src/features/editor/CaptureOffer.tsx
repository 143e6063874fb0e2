import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { FadeIn } from '../../components/FadeIn';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { Touchable } from '../../components/Touchable';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useElementSize } from '../../components/useElementSize';
import { useApplication } from '../../context/ApplicationContext';
import {
  EDITOR_TOUCH_TARGET,
  SPACING,
  useColors,
  useFontScale,
} from '../../theme';
import { useIsAnyTrackLocked } from './useIsAnyTrackLocked';
import { useRecorderState } from './useRecorderState';

const KEEP_LABEL = 'Keep what I played';
/** The longer line of the label, at normal text size. */
const LABEL_WIDTH = 66;

/** With no room for both buttons, it is one that opens the sheet with both choices. */
function CaptureOffer({ isNarrow }: { isNarrow: boolean }) {
  const { recorder } = useApplication();
  const navigation = useNavigation();
  const colors = useColors();
  const isLocked = useIsAnyTrackLocked(useRecorderState('capturedTracks'));
  useAnnouncement(KEEP_LABEL);
  const openSheet = () =>
    navigation.navigate('Capture', { leavesEditor: false });
  return (
    <FadeIn style={styles.offer}>
      <View style={[styles.fill, { backgroundColor: colors.foreground }]} />
      <Touchable
        aria-label={isLocked ? `${KEEP_LABEL}, locked` : KEEP_LABEL}
        onPress={isNarrow ? openSheet : recorder.keepCapture}
        style={[styles.keepButton, isNarrow && styles.narrowButton]}
      >
        <Text variant="smallLabel" color="background">
          {isNarrow ? 'Keep?' : 'Keep what\nI played'}
        </Text>
        {isLocked && !isNarrow && (
          <View style={styles.lock}>
            <Icon name="lock" size={12} color="background" />
          </View>
        )}
      </Touchable>
      {!isNarrow && (
        <IconButton
          icon="close"
          label="Discard what I played"
          color="background"
          size={EDITOR_TOUCH_TARGET}
          onPress={recorder.dismissCapture}
        />
      )}
    </FadeIn>
  );
}

/** A toast would cover the pads, so the way back from a discard takes the offer's position. */
function RestoreButton() {
  const { recorder } = useApplication();
  useAnnouncement('Discarded what you played');
  return (
    <FadeIn style={styles.restore}>
      <TextButton
        label="Undo discard"
        variant="underlined"
        size={EDITOR_TOUCH_TARGET}
        onPress={recorder.restoreCapture}
      />
    </FadeIn>
  );
}

/** Shows the offer over `children`, the beat's title, so that it is on every tab and moves or covers no control. */
export function CaptureOfferSlot({ children }: PropsWithChildren) {
  const isOffered = useRecorderState('isCaptureOffered');
  const canRestore = useRecorderState('canRestoreCapture');
  const [{ width }, onLayout] = useElementSize();
  const fullWidth =
    SPACING.sm + LABEL_WIDTH * useFontScale() + EDITOR_TOUCH_TARGET;
  return (
    <View onLayout={onLayout} style={styles.slot}>
      <View
        style={[styles.title, (isOffered || canRestore) && styles.coveredTitle]}
      >
        {children}
      </View>
      {isOffered && <CaptureOffer isNarrow={width > 0 && width < fullWidth} />}
      {canRestore && !isOffered && <RestoreButton />}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, minHeight: EDITOR_TOUCH_TARGET, justifyContent: 'center' },
  title: { flexDirection: 'row' },
  coveredTitle: { opacity: 0 },
  offer: { position: 'absolute', flexDirection: 'row' },
  restore: { position: 'absolute', maxWidth: '100%' },
  fill: { ...StyleSheet.absoluteFill, marginVertical: 2 },
  keepButton: {
    height: EDITOR_TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
  },
  narrowButton: { paddingRight: SPACING.sm },
  lock: { position: 'absolute', right: -9, bottom: 9 },
});
