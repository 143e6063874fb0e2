import { isKitLocked } from '../../billing/gating';
import { OptionSelector } from '../../components/OptionSelector';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { useIsPro } from '../../context/useIsPro';
import { setKit } from '../../core/edits/beatEdits';
import { KIT_IDS, type KitId } from '../../core/soundIds';
import { KITS } from '../../sounds/catalog';
import { EDITOR_TOUCH_TARGET } from '../../theme';

/** Lets the four kits with their locks, Edit and Repeat share one row at a width of 360. */
const LOCKED_KIT_PADDING = 6;

interface KitSelectorProps {
  label: string;
  value: KitId;
  onChange(kitId: KitId): void;
  testIDPrefix: string;
  size?: number;
  optionPadding?: number;
}

export function KitSelector({ testIDPrefix, ...props }: KitSelectorProps) {
  const isPro = useIsPro();
  return (
    <OptionSelector
      {...props}
      textVariant="smallLabel"
      options={KIT_IDS.map(kitId => ({
        value: kitId,
        label: KITS[kitId].shortName,
        accessibleName: KITS[kitId].name,
        isLocked: isKitLocked(kitId, isPro),
        testID: `${testIDPrefix}-${kitId}`,
      }))}
    />
  );
}

/** Selects the beat's kit. */
export function KitPicker() {
  const { editor } = useApplication();
  const isPro = useIsPro();
  return (
    <KitSelector
      label="Kit"
      value={useBeat(beat => beat.kitId)}
      onChange={kitId => editor.apply(beat => setKit(beat, kitId))}
      testIDPrefix="kit"
      size={EDITOR_TOUCH_TARGET}
      optionPadding={isPro ? undefined : LOCKED_KIT_PADDING}
    />
  );
}
