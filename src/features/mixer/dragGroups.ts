import type { MeterChannel } from '../../audio/mixer/liveMixer';
import { createUndoGroup, type UndoGroup } from '../../editor/beatEditor';

/**
 * Gives overlapping fader drags one undo group. With a group each, their
 * interleaved changes would add an undo entry at every move.
 */
export interface DragGroups {
  /** Marks `channel` as being dragged and returns the group for its change. */
  joinGroup(channel: MeterChannel): UndoGroup;
  leaveGroup(channel: MeterChannel): void;
}

export function createDragGroups(): DragGroups {
  const draggedChannels = new Set<MeterChannel>();
  let group = createUndoGroup();
  return {
    joinGroup(channel) {
      if (draggedChannels.size === 0) {
        group = createUndoGroup();
      }
      draggedChannels.add(channel);
      return group;
    },
    leaveGroup(channel) {
      draggedChannels.delete(channel);
    },
  };
}
