import { type Beat, createBeat } from '../../core/beat';
import { applyGroove, STARTER_GROOVES } from '../../core/grooves';
import { deleteSection, setSectionBars } from '../../core/edits/sectionEdits';
import type { KitId } from '../../core/soundIds';

/** Two bars of a starter groove's hook, which plays a kit and three presets. */
function createPreviewBeat(grooveId: string): Beat {
  const groove = STARTER_GROOVES.find(({ id }) => id === grooveId);
  if (groove === undefined) {
    throw new Error(`No starter groove has the id "${grooveId}".`);
  }
  const emptyBeat = createBeat({
    id: grooveId,
    name: groove.name,
    createdAt: '',
  });
  return setSectionBars(
    deleteSection(applyGroove(emptyBeat, groove), 'A'),
    'B',
    2,
  );
}

export const PREVIEW_BEATS: Record<KitId, Beat> = {
  core: createPreviewBeat('funk'),
  electro808: createPreviewBeat('house'),
  lofi: createPreviewBeat('lofi'),
  trap: createPreviewBeat('trap'),
};
