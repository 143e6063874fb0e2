import { type PropsWithChildren, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { HAIRLINE, SPACING, TOUCH_TARGET, useColors } from '../theme';
import { Banner } from './Banner';
import { type Toast, useRouteToast } from './Toast';

/** The Close button of a page or of a full-height sheet. */
const CLOSE_BUTTON_WIDTH = 96;

interface ToastBannerProps {
  toast: Toast;
  style?: StyleProp<ViewStyle>;
}

export function ToastBanner({ toast, style }: ToastBannerProps) {
  const { message, action } = toast;
  return (
    <Banner
      message={message}
      action={action}
      isAnnounced={false}
      style={[style, action === undefined && styles.passiveBanner]}
    />
  );
}

/** Draws the toast in place of `children`, a page's title, and grows if the toast is taller. */
export function ToastSlot({ children }: PropsWithChildren) {
  const toast = useRouteToast();
  return (
    <View style={styles.slot}>
      <View style={[styles.title, toast && styles.coveredTitle]}>
        {children}
      </View>
      {toast && <ToastBanner toast={toast} style={styles.slotBanner} />}
    </View>
  );
}

/** Draws the toast at the top of a route, which holds a title or a sheet's backdrop. */
export function ToastOutlet({ isOverSheet = false }) {
  const toast = useRouteToast();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // The action of an earlier toast could replace the beat that this sheet edits.
  const [earlierToast] = useState(toast);
  const isWithheld =
    isOverSheet && toast === earlierToast && toast?.action !== undefined;

  if (toast === undefined || isWithheld) {
    return null;
  }
  return (
    <View
      style={[
        styles.outlet,
        { top: insets.top, left: insets.left, right: insets.right },
      ]}
    >
      <ToastBanner
        toast={toast}
        style={[styles.outletBanner, { borderColor: colors.background }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  passiveBanner: { pointerEvents: 'none' },
  slot: { flexDirection: 'row', alignItems: 'center' },
  title: { width: '100%' },
  coveredTitle: { opacity: 0 },
  slotBanner: { width: '100%', marginLeft: '-100%', minHeight: TOUCH_TARGET },
  outlet: {
    position: 'absolute',
    alignItems: 'flex-start',
    paddingLeft: SPACING.md,
    paddingRight: CLOSE_BUTTON_WIDTH,
    pointerEvents: 'box-none',
  },
  outletBanner: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    borderWidth: HAIRLINE,
  },
});
