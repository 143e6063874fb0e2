export type LegalDocumentId = 'privacy' | 'terms' | 'credits';

export type LibraryRoutes = {
  Library: undefined;
  Save: undefined;
  /** `isUnreadable` is set after an attempt to open the beat has failed. */
  BeatActions: { beatId: string; isUnreadable?: boolean };
  RenameBeat: { beatId: string };
  DeleteBeat: { beatId: string };
  /** Asks about the draft, then opens `nextBeatId` or, without it, a new beat. */
  UnsavedChanges: { nextBeatId?: string };
  Settings: undefined;
  Legal: { document: LegalDocumentId };
};
