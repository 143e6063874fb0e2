import type { ComponentProps } from 'react';
import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { useTapGuardOnChange } from '../../components/useTapGuard';
import { useApplication } from '../../context/ApplicationContext';
import { useIsPro } from '../../context/useIsPro';
import type { Beat } from '../../core/beat';
import type { ExportBlocker } from '../../export/exportPlan';
import { BLOCKER_TEXT } from './exportText';

interface ExportButtonProps {
  beat: Beat;
  blocker: ExportBlocker | undefined;
}

/** The sheet's one action. It stays mounted as the job changes, so it keeps a screen reader's focus. */
export function ExportButton({ beat, blocker }: ExportButtonProps) {
  const { engine, exporter, proAccess } = useApplication();
  const state = useStore(exporter.store, ({ job }) => job.state);
  const isPro = useIsPro();
  useTapGuardOnChange(state);

  function startExport(): void {
    // Rendering uses every core, so playback would drop out.
    engine.stop();
    void exporter.startExport(beat);
  }

  function getButtonProps(): ComponentProps<typeof Button> {
    if (state === 'rendering') {
      return {
        label: 'Cancel',
        variant: 'outlined',
        onPress: exporter.cancelExport,
      };
    }
    if (state === 'done') {
      return { label: 'Share again', onPress: exporter.shareFiles };
    }
    if (blocker !== undefined) {
      return { label: BLOCKER_TEXT[blocker].buttonLabel, disabled: true };
    }
    const exportLabel = state === 'failed' ? 'Try again' : 'Export';
    return {
      label: isPro ? exportLabel : 'Export with Pro',
      onPress: () => proAccess.requirePro({ kind: 'export' }, startExport),
    };
  }

  return <Button {...getButtonProps()} />;
}
