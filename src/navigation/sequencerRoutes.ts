export type SequencerRoutes = {
  DropBar: undefined;
};
