import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';

import type { ImportTotals } from '../../beatFiles/importJob';
import type { ImportPlan } from '../../beatFiles/importPlan';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ClosingRule } from '../../components/LabeledRow';
import { SheetHeader } from '../../components/SheetHeader';
import { AlertRow } from '../../components/TextRows';
import { useToast } from '../../components/Toast';
import { useApplication } from '../../context/ApplicationContext';
import { useIsPro } from '../../context/useIsPro';
import { formatCount } from '../../core/text/formatCount';
import type { RootRoutes } from '../../navigation/routes';
import { formatDetails } from '../library/libraryText';
import {
  FILE_FAILURE_TEXT,
  formatContents,
  formatCreationDate,
} from './beatFileText';
import { ProgressRow } from './ProgressRow';
import { ImportPlanRows } from './ImportPlanRows';

function getHeader(plan: ImportPlan | undefined) {
  const details = plan?.firstEntry?.details;
  if (plan === undefined || plan.fileBeatCount === 1) {
    return {
      title: plan?.firstEntry?.name ?? 'Beat file',
      detail: details && formatDetails(details),
      summary: details?.summary,
    };
  }
  return {
    title: 'Tactus backup',
    detail: plan.createdAt && formatCreationDate(plan.createdAt),
    summary: details?.summary,
  };
}

function formatTotals({
  beatCount,
  sampleCount,
  damagedSampleCount,
}: ImportTotals): string {
  const contents = formatContents(beatCount, sampleCount);
  return [
    contents !== '' && `Imported ${contents}`,
    damagedSampleCount > 0 &&
      `${formatCount(damagedSampleCount, 'damaged sound')} left out`,
  ]
    .filter(Boolean)
    .join('. ');
}

/** Shows what a file would add, then adds it. Closing the sheet stops the import. */
export function ImportSheet(source: RootRoutes['Import']) {
  const { beatFiles, proAccess } = useApplication();
  const navigation = useNavigation();
  const toast = useToast();
  const isPro = useIsPro();
  const [job] = useState(() => beatFiles.createImportJob(source));
  const [isImporting, setIsImporting] = useState(false);
  const { progress, failure, result: plan } = useStore(job.store);
  // The rows keep their counts while the imported beats fill the free slots.
  const selection = useMemo(
    () => plan && job.select(plan, isPro),
    [job, plan, isPro],
  );

  useEffect(() => {
    void job.prepare();
    return () => {
      void job.close().then(() => {
        const message = formatTotals(job.getTotals());
        if (message !== '') {
          toast.show(message);
        }
      });
    };
  }, [job, toast]);

  async function prepareImport(): Promise<void> {
    setIsImporting(false);
    await job.prepare();
  }

  async function startImport(): Promise<void> {
    setIsImporting(true);
    if (selection !== undefined && (await job.start(selection))) {
      // Another opened file may have covered this sheet.
      await (navigation.isFocused() ? navigation.goBack() : prepareImport());
    }
  }

  function renderFooter() {
    if (failure !== undefined) {
      return (
        FILE_FAILURE_TEXT[failure].canRetry && (
          <Button label="Try again" onPress={prepareImport} />
        )
      );
    }
    if (selection === undefined || (progress !== undefined && !isImporting)) {
      return <Button label="Import" isBusy />;
    }
    const { additions, samples } = selection;
    if (additions.length + samples.length === 0 && plan?.additions.length) {
      return (
        <Button
          label="Upgrade to import"
          onPress={() => proAccess.requirePro({ kind: 'import' }, () => {})}
        />
      );
    }
    const contents = formatContents(
      additions.length,
      additions.length > 0 ? 0 : samples.length,
    );
    return (
      <Button
        label={contents === '' ? 'Nothing to import' : `Import ${contents}`}
        disabled={contents === ''}
        isBusy={isImporting}
        onPress={startImport}
      />
    );
  }

  function renderRows() {
    if (failure !== undefined) {
      const { title, advice } = FILE_FAILURE_TEXT[failure];
      const addedText = formatTotals(job.getTotals());
      return (
        <AlertRow
          label={addedText === '' ? 'Not imported' : 'Stopped'}
          title={title}
          detail={addedText === '' ? advice : `${addedText}. ${advice}`}
        />
      );
    }
    if (isImporting) {
      return <ProgressRow label="Importing" progress={progress ?? 1} />;
    }
    if (
      plan === undefined ||
      selection === undefined ||
      progress !== undefined
    ) {
      return <ProgressRow label="Reading" progress={progress ?? 0} />;
    }
    return <ImportPlanRows plan={plan} selection={selection} />;
  }

  return (
    <BottomSheet footer={renderFooter()}>
      <SheetHeader
        label="Import"
        {...getHeader(plan)}
        closeLabel={progress === undefined ? 'Close' : 'Cancel'}
      />
      {renderRows()}
      <ClosingRule />
    </BottomSheet>
  );
}
