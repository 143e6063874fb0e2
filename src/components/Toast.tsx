import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  HAIRLINE,
  PAGE_MARGIN,
  useColors,
  SPACING,
  TOUCH_TARGET,
  useWindowLayout,
} from '../theme';
import { Banner, type BannerAction } from './Banner';

const DURATION_MS = 3500;
const ACTION_DURATION_MS = 8000;
/** Clears the primary button at the bottom of a page. */
const BOTTOM_OFFSET = 80;

interface Toast {
  message: string;
  action?: BannerAction;
}

interface ToastController {
  /** Replaces the visible toast, and announces it once however many routes draw it. */
  show(message: string, action?: BannerAction): void;
  hide(): void;
}

const ToastContext = createContext<Toast | undefined>(undefined);
const ControllerContext = createContext<ToastController | undefined>(undefined);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast>();
  const controller = useMemo<ToastController>(
    () => ({
      show(message, action) {
        AccessibilityInfo.announceForAccessibility(message);
        setToast({ message, action });
      },
      hide: () => setToast(undefined),
    }),
    [],
  );

  useEffect(() => {
    if (toast !== undefined) {
      const durationMs = toast.action ? ACTION_DURATION_MS : DURATION_MS;
      const timer = setTimeout(controller.hide, durationMs);
      return () => clearTimeout(timer);
    }
  }, [toast, controller]);

  return (
    <ControllerContext value={controller}>
      <ToastContext value={toast}>{children}</ToastContext>
    </ControllerContext>
  );
}

export function useToast(): ToastController {
  const controller = useContext(ControllerContext);
  if (controller === undefined) {
    throw new Error('useToast requires a ToastProvider ancestor.');
  }
  return controller;
}

interface ToastOutletProps {
  isOverSheet?: boolean;
}

/**
 * Draws the toast over the focused route. Every route has an outlet, because
 * iOS presents sheets above any view outside the navigator.
 */
export function ToastOutlet({ isOverSheet = false }: ToastOutletProps) {
  const toast = useContext(ToastContext);
  const { hide } = useToast();
  const colors = useColors();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const { isCompact } = useWindowLayout();
  const bottomOffset = isCompact ? SPACING.sm : BOTTOM_OFFSET;
  // The action of an earlier toast could replace the beat that this sheet edits.
  const [earlierToast] = useState(toast);
  const isWithheld =
    isOverSheet && toast === earlierToast && toast?.action !== undefined;

  if (toast === undefined || !isFocused || isWithheld) {
    return null;
  }

  const { message, action } = toast;
  // The bottom holds a sheet's controls, and the pads and rows whose taps an action would take.
  const position =
    isOverSheet || action !== undefined
      ? [
          { top: insets.top, marginLeft: insets.left },
          isCompact && styles.leadingOutlet,
        ]
      : { bottom: insets.bottom + bottomOffset };
  function runAction() {
    hide();
    action?.onPress();
  }

  return (
    <View style={[styles.outlet, position]}>
      <Banner
        message={message}
        isAnnounced={false}
        action={action && { label: action.label, onPress: runAction }}
        style={[
          styles.toast,
          { borderColor: colors.background },
          action === undefined && styles.passiveToast,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  outlet: {
    position: 'absolute',
    left: PAGE_MARGIN,
    right: PAGE_MARGIN,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // In landscape, Play and Record are at the top center.
  leadingOutlet: { alignItems: 'flex-start' },
  toast: {
    maxWidth: '100%',
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.xs,
    borderWidth: HAIRLINE,
  },
  passiveToast: { pointerEvents: 'none' },
});
