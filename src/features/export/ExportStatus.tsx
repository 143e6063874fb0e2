import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { LabeledRow } from '../../components/LabeledRow';
import { ProgressBar } from '../../components/ProgressBar';
import { RowText } from '../../components/RowText';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useApplication } from '../../context/ApplicationContext';
import { useIsPro } from '../../context/useIsPro';
import type { ExportBlocker, ExportPlan } from '../../export/exportPlan';
import { useFontScale, useWindowLayout } from '../../theme';
import {
  BLOCKER_TEXT,
  describeContents,
  EXPORT_FAILURE_TEXT,
  STATUS_TEXT,
  type StatusText,
} from './exportText';
import { FileRow } from './FileRow';

/** Fits a title and two lines of detail, so the sheet keeps its height between states. */
const MIN_HEIGHT = 86;

function StatusContent({
  label,
  children,
}: PropsWithChildren<{ label: string }>) {
  const fontScale = useFontScale();
  // A compact sheet widens with the text, so its detail takes fewer lines.
  const minHeight = MIN_HEIGHT * (useWindowLayout().isCompact ? 1 : fontScale);
  return (
    <LabeledRow label={label}>
      <View style={{ minHeight }}>{children}</View>
    </LabeledRow>
  );
}

function StatusRow({ label, title, detail }: StatusText) {
  useAnnouncement(`${title}. ${detail}`);
  return (
    <StatusContent label={label}>
      <RowText variant="action" title={title} detail={detail} />
    </StatusContent>
  );
}

interface ExportStatusProps {
  plan: ExportPlan;
  blocker: ExportBlocker | undefined;
}

/** The last row of the sheet: progress, the outcome, or why export is unavailable. */
export function ExportStatus({ plan, blocker }: ExportStatusProps) {
  const job = useStore(useApplication().exporter.store, state => state.job);
  const isPro = useIsPro();
  const { isCompact, isShort } = useWindowLayout();
  const fontScale = useFontScale();

  switch (job.state) {
    case 'rendering':
      return (
        <StatusContent label="Rendering">
          <View style={styles.firstLine}>
            <ProgressBar label="Rendering" progress={job.progress} />
          </View>
        </StatusContent>
      );
    case 'failed':
      return <StatusRow {...EXPORT_FAILURE_TEXT[job.failure]} />;
    case 'done':
    case 'cancelled':
      return <StatusRow {...STATUS_TEXT[job.state]} />;
  }
  if (blocker !== undefined) {
    return <StatusRow {...BLOCKER_TEXT[blocker]} />;
  }
  if (!isPro) {
    return <StatusRow {...STATUS_TEXT.locked} />;
  }
  // On a short screen the options scroll, and the file's size matters more than its description.
  if (isShort) {
    return (
      <FileRow
        plan={plan}
        minHeight={isCompact ? undefined : MIN_HEIGHT * fontScale}
      />
    );
  }
  return (
    <StatusContent label="Contains">
      <View style={styles.firstLine}>
        <Text color="textSecondary">{describeContents(plan)}</Text>
      </View>
    </StatusContent>
  );
}

const styles = StyleSheet.create({
  firstLine: { paddingTop: 12 },
});
