import { useStore } from 'zustand';

import { Button } from '../../components/Button';
import { useApplication } from '../../context/ApplicationContext';
import type { Beat } from '../../core/beat';
import { useIsPro } from '../paywall/useIsPro';
import { BLOCKER_TEXT, findExportBlocker } from './exportText';

/** The sheet's one action, which follows the state of the job. */
export function ExportButton({ beat }: { beat: Beat }) {
  const { exporter, proAccess } = useApplication();
  const state = useStore(exporter.store, ({ job }) => job.state);
  const isPro = useIsPro();

  if (state === 'rendering') {
    return (
      <Button
        label="Cancel"
        variant="outlined"
        onPress={exporter.cancelExport}
      />
    );
  }
  if (state === 'done') {
    return <Button label="Share again" onPress={exporter.shareFiles} />;
  }
  const blocker = findExportBlocker(beat);
  if (blocker !== undefined) {
    return <Button label={BLOCKER_TEXT[blocker].buttonLabel} disabled />;
  }
  const exportLabel = state === 'failed' ? 'Try again' : 'Export';
  return (
    <Button
      label={isPro ? exportLabel : 'Export with Pro'}
      onPress={() => proAccess.requirePro(() => exporter.startExport(beat))}
    />
  );
}
