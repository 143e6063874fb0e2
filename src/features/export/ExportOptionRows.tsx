import { useStore } from 'zustand';

import { LabeledRow } from '../../components/LabeledRow';
import { type Option, OptionSelector } from '../../components/OptionSelector';
import { RowText } from '../../components/RowText';
import { useApplication } from '../../context/ApplicationContext';
import type { Beat } from '../../core/beat';
import { type ExportFormat, LOOP_COUNTS } from '../../export/exportPlan';
import { describeFiles } from './exportText';

const FORMAT_OPTIONS: Option<ExportFormat>[] = [
  { value: 'wav', label: 'WAV' },
  { value: 'stems', label: 'Stems' },
  { value: 'midi', label: 'MIDI' },
];

const LOOP_OPTIONS = LOOP_COUNTS.map(value => ({
  value,
  label: String(value),
  accessibleName: value === 1 ? '1 loop' : `${value} loops`,
}));

export function ExportOptionRows({ beat }: { beat: Beat }) {
  const { exporter } = useApplication();
  const options = useStore(exporter.store, state => state.options);
  const isRendering = useStore(
    exporter.store,
    ({ job }) => job.state === 'rendering',
  );
  return (
    <>
      <LabeledRow label="Format">
        <OptionSelector
          label="Format"
          options={FORMAT_OPTIONS}
          value={options.format}
          onChange={format => exporter.setOptions({ format })}
          disabled={isRendering}
        />
      </LabeledRow>
      <LabeledRow label="Loops">
        <OptionSelector
          label="Loops"
          options={LOOP_OPTIONS}
          value={options.loops}
          onChange={loops => exporter.setOptions({ loops })}
          disabled={isRendering}
        />
      </LabeledRow>
      <LabeledRow label={options.format === 'stems' ? 'Files' : 'File'}>
        <RowText detailVariant="smallLabel" {...describeFiles(beat, options)} />
      </LabeledRow>
    </>
  );
}
