import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { ComponentType, PropsWithChildren } from 'react';

import { ToastOutlet } from '../components/Toast';
import { usePaywallRequests } from '../features/paywall/usePaywallRequests';
import type { RootRoutes } from '../navigation/routes';
import { BILLING_SCREENS } from './screenGroups/billingScreens';
import { EDITOR_SCREENS } from './screenGroups/editorScreens';
import { EXPORT_SCREENS } from './screenGroups/exportScreens';
import { KEYS_SCREENS } from './screenGroups/keysScreens';
import { LIBRARY_SCREENS } from './screenGroups/libraryScreens';
import type { ScreenDefinition } from './screenGroups/screenDefinition';
import { SEQUENCER_SCREENS } from './screenGroups/sequencerScreens';

const Stack = createNativeStackNavigator<RootRoutes>();

/** The first screen, the Library, is the initial route. */
const SCREENS = [
  ...LIBRARY_SCREENS,
  ...EDITOR_SCREENS,
  ...KEYS_SCREENS,
  ...SEQUENCER_SCREENS,
  ...EXPORT_SCREENS,
  ...BILLING_SCREENS,
];

const PRESENTATION_OPTIONS: Record<
  ScreenDefinition['presentation'],
  NativeStackNavigationOptions
> = {
  page: {},
  modal: { presentation: 'fullScreenModal', animation: 'slide_from_bottom' },
  sheet: {
    presentation: 'transparentModal',
    animation: 'none',
    contentStyle: { backgroundColor: 'transparent' },
  },
};

/** A back swipe would start from pads, keys and sliders, so every screen has a button instead. */
const SCREEN_OPTIONS = { headerShown: false, gestureEnabled: false };

function renderScreenLayout({ children }: PropsWithChildren) {
  return (
    <>
      {children}
      <ToastOutlet />
    </>
  );
}

export function RootNavigator() {
  usePaywallRequests();
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
    >
      {SCREENS.map(({ name, component, presentation }) => (
        <Stack.Screen
          key={name}
          name={name}
          // ScreenDefinition has already matched each component to its route.
          component={component as ComponentType<object>}
          options={PRESENTATION_OPTIONS[presentation]}
        />
      ))}
    </Stack.Navigator>
  );
}
