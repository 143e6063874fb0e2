import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';
import type { Beat } from '../../core/beat';
import type { RemovedWork } from '../../library/library';
import { getStorageFailure } from '../../storage/storageFailure';
import { FAILURE_TEXT } from './libraryText';

/** Reports a deletion or a discard in a toast whose action undoes it. */
export function useUndoOffer() {
  const { engine, library } = useApplication();
  const toast = useToast();

  async function restoreWork(work: RemovedWork): Promise<void> {
    if (work.draft !== undefined) {
      // A running take must not continue in the restored beat.
      engine.stop();
    }
    try {
      const replacedDraft = await library.restoreWork(work);
      if (replacedDraft !== undefined) {
        reportDiscard(replacedDraft);
      }
    } catch (error) {
      toast.show(FAILURE_TEXT[getStorageFailure(error)].title, {
        action: { label: 'Try again', onPress: () => restoreWork(work) },
      });
    }
  }

  function showToast(message: string, work: RemovedWork | undefined): void {
    toast.show(message, {
      action: work && { label: 'Undo', onPress: () => restoreWork(work) },
    });
  }

  function reportDiscard(draft: Beat): void {
    showToast('Changes discarded', { draft });
  }

  return {
    reportDiscard,
    reportDeletion: (work: RemovedWork | undefined) =>
      showToast('Beat deleted', work),
  };
}
