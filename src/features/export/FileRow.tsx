import { useMemo } from 'react';

import { TextRow } from '../../components/TextRows';
import type { ExportPlan } from '../../export/exportPlan';
import { describeFiles } from './exportText';

/** One line for any name, so that a change of format moves no row. */
export function FileRow({ plan }: { plan: ExportPlan }) {
  const files = useMemo(() => describeFiles(plan), [plan]);
  const label = plan.format === 'stems' ? 'Files' : 'File';
  return <TextRow label={label} detailVariant="smallLabel" {...files} />;
}
