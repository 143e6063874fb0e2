import { LabeledRow } from '../../components/LabeledRow';
import { Slider } from '../../components/Slider';
import { Text } from '../../components/Text';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { BEAT_DEFAULTS, QUANTIZE_RANGE } from '../../core/beat';
import { setQuantizeStrength } from '../../core/edits/beatEdits';

export function QuantizeRow() {
  const { editor } = useApplication();
  const strength = useBeat(
    beat => beat.quantizeStrength ?? BEAT_DEFAULTS.quantizeStrength,
  );
  return (
    <LabeledRow label="Quantize">
      <Slider
        label="Quantize"
        value={strength}
        range={QUANTIZE_RANGE}
        formatValue={value => `${value}%`}
        valueWidth={52}
        onChange={(value, group) =>
          editor.apply(beat => setQuantizeStrength(beat, value), group)
        }
      />
      <Text variant="caption" color="textSecondary">
        Lower it to hear recorded notes as you played them.
      </Text>
    </LabeledRow>
  );
}
