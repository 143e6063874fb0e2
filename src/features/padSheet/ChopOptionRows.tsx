import { StyleSheet, View } from 'react-native';

import { LabeledRow } from '../../components/LabeledRow';
import { OptionSelector } from '../../components/OptionSelector';
import { Text } from '../../components/Text';
import { SLICE_COUNTS, type SliceCount } from '../../samples/chop';
import {
  EDITOR_TOUCH_TARGET,
  HAIRLINE,
  SPACING,
  useColors,
  useWindowLayout,
} from '../../theme';

const METHODS = [
  { value: 'hits', label: 'At hits' },
  { value: 'even', label: 'Evenly' },
] as const;
const SLICE_OPTIONS = SLICE_COUNTS.map(value => ({
  value,
  label: String(value),
  accessibleName: `${value} slices`,
}));

export interface ChopOptions {
  method: (typeof METHODS)[number]['value'];
  sliceCount: SliceCount;
}

interface ChopOptionRowsProps {
  options: ChopOptions;
  onChange(options: ChopOptions): void;
}

/** How to cut and into how many slices: two rows, or one in a compact window. */
export function ChopOptionRows({ options, onChange }: ChopOptionRowsProps) {
  const { isCompact } = useWindowLayout();
  const borderColor = useColors().border;
  const methodSelector = (
    <OptionSelector
      label="Cut"
      options={METHODS}
      value={options.method}
      onChange={method => onChange({ ...options, method })}
    />
  );
  const countSelector = (
    <OptionSelector
      label="Slices"
      options={SLICE_OPTIONS}
      size={isCompact ? EDITOR_TOUCH_TARGET : undefined}
      value={options.sliceCount}
      onChange={sliceCount => onChange({ ...options, sliceCount })}
    />
  );
  return isCompact ? (
    <LabeledRow label="Cut">
      <View style={styles.row}>
        {methodSelector}
        <View style={[styles.count, { borderColor }]}>
          <Text variant="smallLabel" color="textSecondary">
            Slices
          </Text>
          {countSelector}
        </View>
      </View>
    </LabeledRow>
  ) : (
    <>
      <LabeledRow label="Cut">{methodSelector}</LabeledRow>
      <LabeledRow label="Slices">{countSelector}</LabeledRow>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  // The margin aligns the last number, rather than its touch target, with the waveform.
  count: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    marginRight: -SPACING.sm,
    paddingLeft: SPACING.sm,
    borderLeftWidth: HAIRLINE,
  },
});
