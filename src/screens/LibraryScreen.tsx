import { LibraryPage } from '../features/library/LibraryPage';

export function LibraryScreen() {
  return <LibraryPage />;
}
