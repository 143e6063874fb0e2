import type { Beat } from '../core/beat';
import { appendNameSuffix } from '../library/beatNames';
import type { LibraryService } from '../library/library';

const DRAFT_NAME_SUFFIX = ' (unsaved)';

/** The draft as a backup holds it: a beat of its own, beside its saved version. */
export function getBackupDraft(library: LibraryService): Beat | undefined {
  const draft = library.getDraft();
  const { entries } = library.store.getState();
  if (draft === undefined || !entries.some(({ id }) => id === draft.id)) {
    return draft;
  }
  const usedIds = new Set(entries.map(entry => entry.id));
  let id = `${draft.id}-draft`;
  // An earlier backup's draft may have been imported.
  while (usedIds.has(id)) {
    id += '0';
  }
  return {
    ...draft,
    id,
    name: appendNameSuffix(draft.name, DRAFT_NAME_SUFFIX),
  };
}
