import { type PropsWithChildren, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { FadeIn } from '../../components/FadeIn';
import { Text } from '../../components/Text';
import { type Toast, useRouteToast } from '../../components/Toast';
import { Touchable } from '../../components/Touchable';
import { useApplication } from '../../context/ApplicationContext';
import {
  EDITOR_TOUCH_TARGET,
  SPACING,
  useColors,
  useFontScale,
  useWindowLayout,
} from '../../theme';

const LINE_HEIGHT = 14;
const MAX_LINE_COUNT = 3;

/**
 * The beat's title is the only area of the editor that is not a control, so a
 * toast takes its place. One that does not fit there gets a row of its own.
 */
export function useEditorToast() {
  const toast = useRouteToast();
  const isTitleOccupied = useStore(
    useApplication().recorder.store,
    state => state.isCaptureOffered || state.canRestoreCapture,
  );
  // Decided once for each toast, so that an offer that appears during play moves no pad.
  const [placement, setPlacement] = useState({ toast, needsRow: false });
  if (placement.toast !== toast) {
    setPlacement({ toast, needsRow: isTitleOccupied });
  }
  return {
    titleToast: placement.needsRow || isTitleOccupied ? undefined : toast,
    rowToast: placement.needsRow ? toast : undefined,
    moveToRow: () => setPlacement({ toast, needsRow: true }),
  };
}

function ToastText({
  toast: { message, action },
  fontScale,
}: {
  toast: Toast;
  fontScale: number;
}) {
  const textProps = {
    color: 'background',
    maxFontSizeMultiplier: Math.max(1, fontScale),
  } as const;
  return (
    <View style={styles.text}>
      <Text {...textProps} variant="caption" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Text {...textProps} variant="smallLabel" style={styles.action}>
          {action.label}
        </Text>
      )}
    </View>
  );
}

interface TitleToastSlotProps extends PropsWithChildren {
  toast: Toast | undefined;
  onOverflow(): void;
}

/** Draws `toast` in place of `children`. With no room for a button beside the text, the whole toast is the button. */
export function TitleToastSlot({
  toast,
  onOverflow,
  children,
}: TitleToastSlotProps) {
  const colors = useColors();
  const systemFontScale = useFontScale();
  // A short window's header has no room for larger text, as with the title.
  const fontScale = useWindowLayout().isShort ? 1 : systemFontScale;
  const maxHeight = Math.max(
    EDITOR_TOUCH_TARGET,
    Math.ceil(MAX_LINE_COUNT * LINE_HEIGHT * fontScale),
  );
  return (
    <View style={styles.slot}>
      <View style={[styles.title, toast && styles.coveredTitle]}>
        {children}
      </View>
      {toast && (
        <FadeIn
          role="status"
          onLayout={({ nativeEvent }) =>
            Math.round(nativeEvent.layout.height) > maxHeight && onOverflow()
          }
          style={[styles.toast, { backgroundColor: colors.foreground }]}
        >
          {toast.action ? (
            <Touchable
              aria-label={`${toast.message}. ${toast.action.label}`}
              onPress={toast.action.onPress}
            >
              <ToastText toast={toast} fontScale={fontScale} />
            </Touchable>
          ) : (
            <ToastText toast={toast} fontScale={fontScale} />
          )}
        </FadeIn>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { flex: 1, justifyContent: 'center' },
  title: { flexDirection: 'row' },
  coveredTitle: { opacity: 0 },
  toast: { position: 'absolute', maxWidth: '100%' },
  text: {
    minHeight: EDITOR_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
  message: { lineHeight: LINE_HEIGHT },
  action: { lineHeight: LINE_HEIGHT, textDecorationLine: 'underline' },
});
