import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import type { PropsWithChildren } from 'react';

import { TapGuardLayer } from '../components/TapGuardLayer';
import { ToastOutlet } from '../components/ToastOutlet';
import { usePaywallRequests } from '../features/paywall/usePaywallRequests';
import { usePurchaseToasts } from '../features/paywall/usePurchaseToasts';
import type { RootRoutes } from '../navigation/routes';
import { AddRowScreen } from '../screens/AddRowScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { BeatActionsScreen } from '../screens/BeatActionsScreen';
import { ChannelScreen } from '../screens/ChannelScreen';
import { CaptureScreen } from '../screens/CaptureScreen';
import { DeleteBeatScreen } from '../screens/DeleteBeatScreen';
import { DeleteSectionScreen } from '../screens/DeleteSectionScreen';
import { DiscardDraftScreen } from '../screens/DiscardDraftScreen';
import { DrumMixerScreen } from '../screens/DrumMixerScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { GroovesScreen } from '../screens/GroovesScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { LatencyCalibrationScreen } from '../screens/LatencyCalibrationScreen';
import { LegalScreen } from '../screens/LegalScreen';
import { LibraryScreen } from '../screens/LibraryScreen';
import { MasterChannelScreen } from '../screens/MasterChannelScreen';
import { NoteEditorScreen } from '../screens/NoteEditorScreen';
import { PartScreen } from '../screens/PartScreen';
import { PadScreen } from '../screens/PadScreen';
import { PaywallScreen } from '../screens/PaywallScreen';
import { PresetScreen } from '../screens/PresetScreen';
import { RenameBeatScreen } from '../screens/RenameBeatScreen';
import { RowToolsScreen } from '../screens/RowToolsScreen';
import { SaveScreen } from '../screens/SaveScreen';
import { ScaleLockScreen } from '../screens/ScaleLockScreen';
import { SectionScreen } from '../screens/SectionScreen';
import { SendBeatScreen } from '../screens/SendBeatScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { ShortenSectionScreen } from '../screens/ShortenSectionScreen';
import { StepEditorScreen } from '../screens/StepEditorScreen';
import { TempoScreen } from '../screens/TempoScreen';
import { UnsavedChangesScreen } from '../screens/UnsavedChangesScreen';

const Stack = createNativeStackNavigator<RootRoutes>();

/** A back swipe would start from pads, keys and sliders, so every screen has a button instead. */
const SCREEN_OPTIONS = { headerShown: false, gestureEnabled: false };

const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'fullScreenModal',
  animation: 'slide_from_bottom',
};

/** A sheet's screen is transparent, and its `BottomSheet` animates itself. */
const SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'transparentModal',
  animation: 'none',
  contentStyle: { backgroundColor: 'transparent' },
};

/** These have controls at the top, so they draw the toast in place of their title. */
const ROUTES_WITH_TOAST_SLOT = ['Library', 'Editor'];

function renderScreenLayout({
  children,
  options,
  route,
}: PropsWithChildren<{
  options: NativeStackNavigationOptions;
  route: { name: string };
}>) {
  const isSheet = options.presentation === SHEET_OPTIONS.presentation;
  return (
    <TapGuardLayer>
      {children}
      {!ROUTES_WITH_TOAST_SLOT.includes(route.name) && (
        <ToastOutlet isOverSheet={isSheet} />
      )}
    </TapGuardLayer>
  );
}

export function RootNavigator() {
  usePaywallRequests();
  usePurchaseToasts();
  return (
    <Stack.Navigator
      screenOptions={SCREEN_OPTIONS}
      screenLayout={renderScreenLayout}
    >
      <Stack.Screen name="Library" component={LibraryScreen} />
      <Stack.Screen name="Editor" component={EditorScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen
        name="LatencyCalibration"
        component={LatencyCalibrationScreen}
      />
      <Stack.Group screenOptions={MODAL_OPTIONS}>
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        {/* A modal, because it also opens above the Paywall. */}
        <Stack.Screen name="Legal" component={LegalScreen} />
      </Stack.Group>
      <Stack.Group screenOptions={SHEET_OPTIONS}>
        <Stack.Screen name="BeatActions" component={BeatActionsScreen} />
        <Stack.Screen name="RenameBeat" component={RenameBeatScreen} />
        <Stack.Screen name="DeleteBeat" component={DeleteBeatScreen} />
        <Stack.Screen name="DiscardDraft" component={DiscardDraftScreen} />
        <Stack.Screen name="UnsavedChanges" component={UnsavedChangesScreen} />
        <Stack.Screen name="SendBeat" component={SendBeatScreen} />
        <Stack.Screen name="Backup" component={BackupScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="Save" component={SaveScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Capture" component={CaptureScreen} />
        <Stack.Screen name="Tempo" component={TempoScreen} />
        <Stack.Screen name="Section" component={SectionScreen} />
        <Stack.Screen name="DeleteSection" component={DeleteSectionScreen} />
        <Stack.Screen name="Part" component={PartScreen} />
        <Stack.Screen name="ScaleLock" component={ScaleLockScreen} />
        <Stack.Screen name="AddRow" component={AddRowScreen} />
        <Stack.Screen name="RowTools" component={RowToolsScreen} />
        <Stack.Screen name="ShortenSection" component={ShortenSectionScreen} />
        <Stack.Screen name="Grooves" component={GroovesScreen} />
        <Stack.Screen name="NoteEditor" component={NoteEditorScreen} />
        <Stack.Screen name="StepEditor" component={StepEditorScreen} />
        <Stack.Screen name="Channel" component={ChannelScreen} />
        <Stack.Screen name="Preset" component={PresetScreen} />
        <Stack.Screen name="MasterChannel" component={MasterChannelScreen} />
        <Stack.Screen name="Pad" component={PadScreen} />
        <Stack.Screen name="DrumMixer" component={DrumMixerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
