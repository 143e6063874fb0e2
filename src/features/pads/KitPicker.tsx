import { isKitLocked } from '../../billing/gating';
import { OptionSelector } from '../../components/OptionSelector';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { setKit } from '../../core/beatEdits';
import { KIT_IDS } from '../../core/soundIds';
import { KITS } from '../../sounds/catalog';
import { EDITOR_TOUCH_TARGET } from '../../theme';
import { useIsPro } from '../paywall/useIsPro';

export function KitPicker() {
  const { editor } = useApplication();
  const isPro = useIsPro();
  const selectedKitId = useBeat(beat => beat.kitId);
  return (
    <OptionSelector
      label="Kit"
      options={KIT_IDS.map(kitId => ({
        value: kitId,
        label: KITS[kitId].shortName,
        accessibleName: KITS[kitId].name,
        isLocked: isKitLocked(kitId, isPro),
        testID: `kit-${kitId}`,
      }))}
      value={selectedKitId}
      onChange={kitId => editor.apply(beat => setKit(beat, kitId))}
      size={EDITOR_TOUCH_TARGET}
    />
  );
}
