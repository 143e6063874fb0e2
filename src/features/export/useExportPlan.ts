import { useNavigation } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';
import type { Beat } from '../../core/beat';
import type { ExportPlan, ExportSource } from '../../export/exportPlan';
import { STATUS_TEXT } from './exportText';

/** What the sheet would export now. */
export function useExportPlan(beat: Beat): ExportPlan {
  const { exporter } = useApplication();
  const options = useStore(exporter.store, state => state.options);
  return useMemo(() => ({ ...options, beat }), [options, beat]);
}

/** Selects `initialSource` when the sheet opens, and ends the job with the sheet. */
export function useExportJob(initialSource: ExportSource): void {
  const { exporter } = useApplication();
  const navigation = useNavigation();
  const toast = useToast();
  const [source] = useState(initialSource);

  useLayoutEffect(() => {
    exporter.selectSource(source);
    return exporter.resetJob;
  }, [exporter, source]);

  // A render must not finish and open the share sheet while this sheet slides away.
  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (exporter.store.getState().job.state === 'rendering') {
          exporter.cancelExport();
          toast.show(STATUS_TEXT.cancelled.title);
        }
      }),
    [exporter, navigation, toast],
  );
}
