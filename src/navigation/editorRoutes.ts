export type EditorTabRoutes = {
  Studio: undefined;
  Keys: undefined;
  Sequencer: undefined;
  Mixer: undefined;
};

export type EditorSheetRoutes = {
  Tempo: undefined;
};
