import { useEffect } from 'react';
import { View } from 'react-native';

import { BottomSheet } from '../../components/BottomSheet';
import { ClosingRule } from '../../components/LabeledRow';
import { SheetHeader } from '../../components/SheetHeader';
import { useApplication } from '../../context/ApplicationContext';
import { useBeatSummary } from '../../context/useBeatSummary';
import type { InstrumentId } from '../../core/soundIds';
import { INSTRUMENTS } from '../../sounds/catalog';
import { PresetRow } from './PresetRow';
import { usePresetChoice } from './usePresetChoice';

export function PresetSheet({ instrumentId }: { instrumentId: InstrumentId }) {
  const { engine } = useApplication();
  const summary = useBeatSummary();
  const { presets, selectedId, isLoading, selectPreset } =
    usePresetChoice(instrumentId);

  useEffect(() => engine.stopPreview, [engine]);

  return (
    <BottomSheet>
      <SheetHeader
        label="Sound"
        title={INSTRUMENTS[instrumentId].name}
        summary={summary}
        closeLabel="Done"
      />
      <View role="radiogroup" aria-label="Sound">
        {presets.map(preset => (
          <PresetRow
            key={preset.id}
            instrumentId={instrumentId}
            preset={preset}
            isSelected={preset.id === selectedId}
            isLoading={preset.id === selectedId && isLoading}
            onSelect={() => selectPreset(preset.id)}
          />
        ))}
      </View>
      <ClosingRule />
    </BottomSheet>
  );
}
