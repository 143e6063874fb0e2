export type LibraryRoutes = {
  Library: undefined;
  Save: undefined;
  Settings: undefined;
  Legal: { document: 'privacy' | 'terms' | 'credits' };
};
