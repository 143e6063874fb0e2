import { useNavigation } from '@react-navigation/native';
import { type PropsWithChildren, type ReactNode } from 'react';
import {
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  HAIRLINE,
  MAX_CONTENT_WIDTH,
  MOTION,
  PAGE_MARGIN,
  SPACING,
  useColors,
  useFontScale,
  useWindowLayout,
} from '../theme';
import { OverflowIndicator } from './OverflowIndicator';
import { useElementSize } from './useElementSize';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';
import { useScrollOverflow } from './useScrollOverflow';
import { useSheetDrag } from './useSheetDrag';
import { useSheetTransition } from './useSheetTransition';
import { useStableCallback } from './useStableCallback';
import { useTapGuardOnChange } from './useTapGuard';

const BACKDROP_OPACITY = 0.78;

interface BottomSheetProps extends PropsWithChildren {
  /** Buttons below the content, inside the page margins. */
  footer?: ReactNode;
  /** Full-width content that stays in view with the footer, such as an outcome. */
  pinnedContent?: ReactNode;
  /** Called for every way of closing. Returning true keeps the sheet open. */
  onBack?(): boolean;
}

/**
 * The body of a route in the navigator's sheet group. `navigation.goBack()`
 * closes it with an animation, as do a downward drag, the backdrop and Back.
 */
export function BottomSheet({
  children,
  footer,
  pinnedContent,
  onBack,
}: BottomSheetProps) {
  const navigation = useNavigation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const window = useWindowLayout();
  const sideInsets = window.isLandscape ? insets.left + insets.right : 0;
  const width = Math.min(
    MAX_CONTENT_WIDTH * useFontScale(),
    window.width - sideInsets,
  );
  const dragOffset = useSharedValue(0);
  const { openFraction, isClosing } = useSheetTransition(
    useStableCallback(() => {
      const isKeptOpen = onBack?.() ?? false;
      if (isKeptOpen) {
        dragOffset.set(withTiming(0, MOTION.fast));
      }
      return isKeptOpen;
    }),
  );
  useTapGuardOnChange(isClosing);
  const [sheetSize, onSheetLayout] = useElementSize();
  const { scrollProps, isScrollable, hasMoreBelow } = useScrollOverflow();
  const closeSheet = useStableCallback(() => navigation.goBack());

  // When the content scrolls, only the handle drags the sheet.
  const sheetDrag = useSheetDrag(dragOffset, closeSheet, !isScrollable);
  const handleDrag = useSheetDrag(dragOffset, closeSheet, isScrollable);

  const slideDistance = sheetSize.height || window.height;
  const sheetStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateY: (1 - openFraction.get()) * slideDistance + dragOffset.get(),
      },
    ],
  }));
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: openFraction.get() * BACKDROP_OPACITY,
  }));

  const paddingBottom = Math.max(insets.bottom + SPACING.xs, SPACING.md);
  const topGap = window.isCompact ? SPACING.sm : SPACING.md;
  const fill = { backgroundColor: colors.background };
  const footerView = (
    <>
      {pinnedContent}
      {footer && (
        <View style={[styles.footer, window.isCompact && styles.compactFooter]}>
          {footer}
        </View>
      )}
    </>
  );
  // Above the keyboard in landscape, a fixed footer would leave no room for the content.
  const isKeyboardVisible = useIsKeyboardVisible();
  const isFooterFixed = !(window.isCompact && isKeyboardVisible);

  return (
    <View style={styles.screen} onAccessibilityEscape={closeSheet}>
      <Animated.View style={[StyleSheet.absoluteFill, fill, backdropStyle]}>
        <Pressable
          testID="sheet-backdrop"
          accessible={false}
          tabIndex={-1}
          // A tap that is meant to close the keyboard must not discard typed text.
          onPress={() =>
            isKeyboardVisible ? Keyboard.dismiss() : closeSheet()
          }
          style={styles.screen}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={SPACING.md - paddingBottom}
        style={[styles.container, { paddingTop: insets.top + topGap }]}
      >
        <GestureDetector gesture={sheetDrag}>
          <Animated.View
            role="dialog"
            aria-modal
            onLayout={onSheetLayout}
            style={[
              styles.sheet,
              width < window.width && styles.insetSheet,
              isClosing && styles.closingSheet,
              fill,
              {
                width,
                borderColor: colors.foreground,
                paddingBottom,
              },
              sheetStyle,
            ]}
          >
            <ScrollView
              {...scrollProps}
              scrollEnabled={isScrollable}
              keyboardShouldPersistTaps="handled"
              style={styles.viewport}
            >
              {children}
              {!isFooterFixed && footerView}
            </ScrollView>
            {hasMoreBelow && <OverflowIndicator />}
            {pinnedContent && isScrollable && !hasMoreBelow && (
              <View
                style={[styles.scrollEdge, { backgroundColor: colors.border }]}
              />
            )}
            {isFooterFixed && footerView}
            {isScrollable && (
              <GestureDetector gesture={handleDrag}>
                <View style={styles.handleTarget}>
                  <View
                    style={[
                      styles.handle,
                      { backgroundColor: colors.disabled },
                    ]}
                  />
                </View>
              </GestureDetector>
            )}
          </Animated.View>
        </GestureDetector>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  sheet: {
    flexShrink: 1,
    borderTopWidth: HAIRLINE,
  },
  insetSheet: { borderLeftWidth: HAIRLINE, borderRightWidth: HAIRLINE },
  scrollEdge: { height: HAIRLINE, marginTop: -HAIRLINE },
  closingSheet: { pointerEvents: 'none' },
  // The margin keeps scrolled content from passing under the handle.
  viewport: { flexGrow: 0, marginTop: SPACING.sm },
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.lg,
    paddingHorizontal: PAGE_MARGIN,
  },
  compactFooter: { paddingTop: SPACING.sm },
  handleTarget: {
    position: 'absolute',
    top: 0,
    left: '30%',
    right: '30%',
    height: SPACING.xl,
    alignItems: 'center',
  },
  handle: { top: SPACING.xs, width: SPACING.xl, height: 2 },
});
