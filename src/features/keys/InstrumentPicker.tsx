import { useEffect } from 'react';

import { isInstrumentLocked } from '../../billing/gating';
import { OptionSelector } from '../../components/OptionSelector';
import { useApplication } from '../../context/ApplicationContext';
import { useIsPro } from '../../context/useIsPro';
import { INSTRUMENT_IDS, type InstrumentId } from '../../core/soundIds';
import { INSTRUMENTS } from '../../sounds/catalog';
import { EDITOR_TOUCH_TARGET } from '../../theme';
import { useKeyboardInstrument } from './useKeyboardInstrument';

export function InstrumentPicker({
  textVariant,
}: {
  textVariant: 'label' | 'smallLabel';
}) {
  const { engine, proAccess } = useApplication();
  const isPro = useIsPro();
  const selectedId = useKeyboardInstrument();

  // Pro can expire while a Pro instrument is selected.
  useEffect(() => {
    if (isInstrumentLocked(selectedId, isPro)) {
      engine.setKeyboardInstrument('bass');
    }
  }, [engine, selectedId, isPro]);

  function selectInstrument(instrumentId: InstrumentId) {
    const applySelection = () => engine.setKeyboardInstrument(instrumentId);
    if (isInstrumentLocked(instrumentId, isPro)) {
      proAccess.requirePro(
        { kind: 'instrument', instrumentId },
        applySelection,
      );
    } else {
      applySelection();
    }
  }

  return (
    <OptionSelector
      label="Instrument"
      options={INSTRUMENT_IDS.map(instrumentId => ({
        value: instrumentId,
        label: INSTRUMENTS[instrumentId].name,
        isLocked: isInstrumentLocked(instrumentId, isPro),
        testID: `instrument-${instrumentId}`,
      }))}
      value={selectedId}
      onChange={selectInstrument}
      size={EDITOR_TOUCH_TARGET}
      textVariant={textVariant}
    />
  );
}
