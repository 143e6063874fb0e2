import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  type PropsWithChildren,
  useContext,
  useEffect,
  useMemo,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import type { BannerAction } from './Banner';

const DURATION_MS = 3500;
const ACTION_DURATION_MS = 8000;

export interface Toast {
  message: string;
  action?: BannerAction;
  /** Calls `listener` when `message` is no longer true. Returns the function that unsubscribes. */
  subscribeToExpiry?(listener: () => void): () => void;
}

interface ToastController {
  /** Replaces the visible toast, and announces it once however many routes draw it. */
  show(message: string, options?: Omit<Toast, 'message'>): void;
  hide(): void;
}

const ToastContext = createContext<Toast | undefined>(undefined);
const ControllerContext = createContext<ToastController | undefined>(undefined);

export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<Toast>();
  const controller = useMemo<ToastController>(
    () => ({
      show(message, { action, subscribeToExpiry } = {}) {
        function runAction() {
          setToast(undefined);
          action?.onPress();
        }
        AccessibilityInfo.announceForAccessibility(message);
        setToast({
          message,
          action: action && { label: action.label, onPress: runAction },
          subscribeToExpiry,
        });
      },
      hide: () => setToast(undefined),
    }),
    [],
  );

  useEffect(() => {
    if (toast !== undefined) {
      const durationMs = toast.action ? ACTION_DURATION_MS : DURATION_MS;
      const timer = setTimeout(controller.hide, durationMs);
      const unsubscribe = toast.subscribeToExpiry?.(controller.hide);
      return () => {
        clearTimeout(timer);
        unsubscribe?.();
      };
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

/**
 * The toast that the current route should draw. Each route draws it itself,
 * because iOS presents sheets above any view outside the navigator.
 */
export function useRouteToast(): Toast | undefined {
  const toast = useContext(ToastContext);
  return useIsFocused() ? toast : undefined;
}
