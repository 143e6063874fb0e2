import type { DrumVoiceId, InstrumentId } from '../core/soundIds';

export type SequencerRoutes = {
  AddRow: undefined;
  DropBar: undefined;
  Grooves: undefined;
  NoteEditor: { instrumentId: InstrumentId; index: number };
  StepEditor: { voice: DrumVoiceId; index: number };
};
