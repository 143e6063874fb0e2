import { useStore } from 'zustand';

import { LabeledRow } from '../../components/LabeledRow';
import { type Option, OptionSelector } from '../../components/OptionSelector';
import { Text } from '../../components/Text';
import { useApplication } from '../../context/ApplicationContext';
import type { Beat, SectionId } from '../../core/beat';
import { formatCount } from '../../core/text/formatCount';
import { hasSong } from '../../core/song';
import {
  type ExportFormat,
  type ExportLevel,
  type ExportSource,
  LOOP_COUNTS,
  type StemSplit,
} from '../../export/exportPlan';
import { useWindowLayout } from '../../theme';
import { FileRow } from './FileRow';
import { useExportJob, useExportPlan } from './useExportPlan';

const FORMAT_OPTIONS: Option<ExportFormat>[] = [
  { value: 'wav', label: 'WAV' },
  { value: 'm4a', label: 'M4A' },
  { value: 'stems', label: 'Stems' },
  { value: 'midi', label: 'MIDI' },
];

const LEVEL_OPTIONS: Option<ExportLevel>[] = [
  { value: 'loud', label: 'Loud' },
  { value: 'mix', label: 'As mixed' },
];

const STEM_SPLIT_OPTIONS: Option<StemSplit>[] = [
  { value: 'track', label: 'Together', accessibleName: 'Drums in one file' },
  { value: 'drum', label: 'Separate', accessibleName: 'A file for each drum' },
];

const LOOP_OPTIONS = LOOP_COUNTS.map(value => ({
  value,
  label: String(value),
  accessibleName: formatCount(value, 'loop'),
}));

interface OptionRowProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Disabled during a render. Tapping the selected option keeps a finished export. */
export function OptionRow<Value extends string | number>({
  onChange,
  ...props
}: OptionRowProps<Value>) {
  const isRendering = useStore(
    useApplication().exporter.store,
    ({ job }) => job.state === 'rendering',
  );
  return (
    <LabeledRow label={props.label}>
      <OptionSelector
        {...props}
        disabled={isRendering}
        onChange={value => value !== props.value && onChange(value)}
      />
    </LabeledRow>
  );
}

/** Replaces an option that does not apply. The sheet keeps its height, so no row moves under the finger. */
function FixedValueRow({ label, value }: { label: string; value: string }) {
  return (
    <LabeledRow label={label}>
      <Text color="textSecondary" numberOfLines={1}>
        {value}
      </Text>
    </LabeledRow>
  );
}

function listSourceOptions(
  beat: Beat,
  sectionIds: SectionId[],
): Option<ExportSource>[] {
  const sections = sectionIds.map(id => ({
    value: id,
    label: sectionIds.length === 1 ? `Section ${id}` : id,
    accessibleName: `Section ${id}`,
  }));
  return hasSong(beat)
    ? [{ value: 'song', label: 'Song' }, ...sections]
    : sections;
}

interface ExportOptionRowsProps {
  beat: Beat;
  /** The sections to offer, after the song. */
  sectionIds: SectionId[];
}

/** The options that apply to the chosen source and format, and the files that they give. */
export function ExportOptionRows({ beat, sectionIds }: ExportOptionRowsProps) {
  const { exporter } = useApplication();
  const sourceOptions = listSourceOptions(beat, sectionIds);
  useExportJob(sourceOptions[0]!.value);
  const plan = useExportPlan(beat);
  const { isShort } = useWindowLayout();
  return (
    <>
      {(hasSong(beat) || beat.sections.length > 1) && (
        <OptionRow
          label="What"
          options={sourceOptions}
          value={plan.source}
          onChange={exporter.selectSource}
        />
      )}
      <OptionRow
        label="Format"
        options={FORMAT_OPTIONS}
        value={plan.format}
        onChange={format => exporter.setOptions({ format })}
      />
      {(plan.format === 'wav' || plan.format === 'm4a') && (
        <OptionRow
          label="Level"
          options={LEVEL_OPTIONS}
          value={plan.level}
          onChange={level => exporter.setOptions({ level })}
        />
      )}
      {plan.format === 'stems' && (
        <OptionRow
          label="Drums"
          options={STEM_SPLIT_OPTIONS}
          value={plan.stemSplit}
          onChange={stemSplit => exporter.setOptions({ stemSplit })}
        />
      )}
      {plan.format === 'midi' && (
        <FixedValueRow label="Level" value="None in MIDI" />
      )}
      {plan.source === 'song' ? (
        <FixedValueRow label="Loops" value="Plays once" />
      ) : (
        <OptionRow
          label="Loops"
          options={LOOP_OPTIONS}
          value={plan.loops}
          onChange={loops => exporter.setOptions({ loops })}
        />
      )}
      {!isShort && <FileRow plan={plan} />}
    </>
  );
}
