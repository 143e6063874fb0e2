import type { Adjustable } from '../../components/adjustable';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { BPM_RANGE } from '../../core/beat';
import { setBpm } from '../../core/edits/beatEdits';

/** The beat's tempo as the props of an adjustable control. */
export function useTempo(): Adjustable {
  const { editor } = useApplication();
  return {
    label: 'Tempo',
    value: useBeat(beat => beat.bpm),
    range: BPM_RANGE,
    formatValue: bpm => `${bpm} BPM`,
    onChange: (bpm, group) => editor.apply(beat => setBpm(beat, bpm), group),
  };
}
