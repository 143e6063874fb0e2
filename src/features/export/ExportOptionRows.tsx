import { useStore } from 'zustand';

import { LabeledRow } from '../../components/LabeledRow';
import { type Option, OptionSelector } from '../../components/OptionSelector';
import { useApplication } from '../../context/ApplicationContext';
import { type ExportFormat, LOOP_COUNTS } from '../../export/exportPlan';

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

export function ExportOptionRows() {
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
    </>
  );
}
