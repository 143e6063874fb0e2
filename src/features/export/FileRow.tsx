import { useMemo } from 'react';

import { LabeledRow } from '../../components/LabeledRow';
import { RowText } from '../../components/RowText';
import type { ExportPlan } from '../../export/exportPlan';
import { describeFiles } from './exportText';

export function FileRow({ plan }: { plan: ExportPlan }) {
  const files = useMemo(() => describeFiles(plan), [plan]);
  return (
    <LabeledRow label={plan.format === 'stems' ? 'Files' : 'File'}>
      <RowText detailVariant="smallLabel" {...files} />
    </LabeledRow>
  );
}
