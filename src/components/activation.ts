import type { ViewProps } from 'react-native';

/** VoiceOver lists every action by its label. */
export const ACTIVATE_ACTION = { name: 'activate', label: 'Activate' };

/**
 * Props that let a screen reader press a view whose touches go to a gesture.
 * TalkBack sends the `activate` action, and VoiceOver `onAccessibilityTap`.
 */
export function getActivationProps(onActivate: () => void): ViewProps {
  return {
    accessible: true,
    role: 'button',
    accessibilityActions: [ACTIVATE_ACTION],
    onAccessibilityAction: () => onActivate(),
    onAccessibilityTap: () => onActivate(),
  };
}
