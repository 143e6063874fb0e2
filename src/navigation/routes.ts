import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BillingRoutes } from './billingRoutes';
import type { EditorSheetRoutes, EditorTabRoutes } from './editorRoutes';
import type { LibraryRoutes } from './libraryRoutes';
import type { SequencerRoutes } from './sequencerRoutes';

export type RootRoutes = LibraryRoutes &
  BillingRoutes &
  EditorSheetRoutes &
  SequencerRoutes & {
    Editor: NavigatorScreenParams<EditorTabRoutes> | undefined;
    /** Without `beatId`, exports the beat in the editor. */
    Export: { beatId: string } | undefined;
    LatencyCalibration: undefined;
    ScaleLock: undefined;
    DrumMixer: undefined;
  };

export type RootScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
