import { View } from 'react-native';

import { BusyLine } from '../../components/BusyLine';
import { OptionSelector } from '../../components/OptionSelector';
import type { InstrumentId } from '../../core/soundIds';
import { usePresetChoice } from './usePresetChoice';

/** An instrument's presets in one row. */
export function PresetSelector({
  instrumentId,
}: {
  instrumentId: InstrumentId;
}) {
  const { presets, selectedId, isLoading, selectPreset } =
    usePresetChoice(instrumentId);
  return (
    <View aria-busy={isLoading}>
      <OptionSelector
        label="Sound"
        options={presets.map(({ id, name, isLocked }) => ({
          value: id,
          label: name,
          isLocked,
        }))}
        value={selectedId}
        onChange={selectPreset}
      />
      {isLoading && <BusyLine />}
    </View>
  );
}
