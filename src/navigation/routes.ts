import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { BarCount, SectionId } from '../core/beat';
import type { DocumentSource } from '../core/services/documentPicker';
import type { RowId } from '../core/rows';
import type { DrumVoiceId, InstrumentId, TrackKind } from '../core/soundIds';

export type LegalDocumentId = 'privacy' | 'terms' | 'credits';

export type EditorTabRoutes = {
  Pads: undefined;
  Keys: undefined;
  Sequencer: undefined;
  Mixer: undefined;
  Song: undefined;
};

export type EditorTab = keyof EditorTabRoutes;

export type RootRoutes = {
  Library: undefined;
  /** `isUnreadable` is set after an attempt to open the beat has failed. */
  BeatActions: { beatId: string; isUnreadable?: boolean };
  RenameBeat: { beatId: string };
  DeleteBeat: { beatId: string };
  DiscardDraft: undefined;
  /** Without `beatId`, sends the beat in the editor. */
  SendBeat: { beatId: string } | undefined;
  Backup: undefined;
  Import: DocumentSource;
  /** Asks about the draft, then opens `nextBeatId` or, without it, a new beat. */
  UnsavedChanges: { nextBeatId?: string };

  Editor: NavigatorScreenParams<EditorTabRoutes> | undefined;
  Save: undefined;
  /** Without `beatId`, exports the beat in the editor. */
  Export: { beatId: string } | undefined;
  /** Asks about an unrecorded performance. */
  Capture: { leavesEditor: boolean };
  Tempo: undefined;
  /** These two act on the selected section. */
  Section: undefined;
  DeleteSection: undefined;
  Part: { partIndex: number };
  ScaleLock: undefined;
  AddRow: undefined;
  RowTools: { rowId: RowId };
  /** Asks before it shortens the section to `bars`. */
  ShortenSection: { sectionId: SectionId; bars: BarCount };
  /** A beat with notes has one section replaced: `sectionId`, or else the selected one. */
  Grooves: { sectionId: SectionId } | undefined;
  NoteEditor: { instrumentId: InstrumentId; index: number };
  StepEditor: { voice: DrumVoiceId; index: number };
  Channel: { kind: TrackKind };
  Preset: { instrumentId: InstrumentId };
  MasterChannel: undefined;
  Pad: { voice: DrumVoiceId };
  DrumMixer: undefined;

  Settings: undefined;
  LatencyCalibration: undefined;
  Legal: { document: LegalDocumentId };
  Paywall: undefined;
};

export type RootScreenProps<Name extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootRoutes {}
  }
}
