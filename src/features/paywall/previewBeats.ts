import { type Beat, createBeat } from '../../core/beat';
import { setKit } from '../../core/beatEdits';
import { applyGroove, STARTER_GROOVES } from '../../core/grooves';
import { setSectionBars } from '../../core/sectionEdits';
import type { KitId } from '../../core/soundIds';
import { removeTrack } from '../../core/trackEdits';

/** The first bar of a starter groove, without its bass line, so that only the kit is heard. */
function createPreviewBeat(kitId: KitId, grooveId: string): Beat {
  const groove = STARTER_GROOVES.find(({ id }) => id === grooveId);
  if (groove === undefined) {
    throw new Error(`No starter groove has the id "${grooveId}".`);
  }
  const emptyBeat = createBeat({ id: kitId, name: groove.name, createdAt: '' });
  const drums = removeTrack(applyGroove(emptyBeat, groove), 'bass');
  return setKit(setSectionBars(drums, 'A', 1), kitId);
}

export const PREVIEW_BEATS: Record<KitId, Beat> = {
  core: createPreviewBeat('core', 'funk'),
  electro808: createPreviewBeat('electro808', 'house'),
  lofi: createPreviewBeat('lofi', 'lofi'),
  trap: createPreviewBeat('trap', 'trap'),
};
