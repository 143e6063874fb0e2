import { StyleSheet, View, type ViewProps } from 'react-native';

import {
  SheetHeader,
  type SheetHeaderProps,
} from '../../components/SheetHeader';
import { useBeat } from '../../context/useBeat';
import { useBeatSummary } from '../../context/useBeatSummary';
import type { DrumVoiceId } from '../../core/soundIds';
import { KITS } from '../../sounds/catalog';
import { PAGE_MARGIN, SPACING } from '../../theme';

export interface PadViewProps {
  voice: DrumVoiceId;
}

type PadHeaderProps = PadViewProps &
  Partial<SheetHeaderProps> & { title: string };

/** Names the pad by the kit's sound in its position, unless `label` is given. */
export function PadHeader({ voice, ...props }: PadHeaderProps) {
  const kitId = useBeat(beat => beat.kitId);
  return (
    <SheetHeader
      label={`Pad · ${KITS[kitId].voices[voice].label}`}
      summary={useBeatSummary()}
      closeLabel="Cancel"
      {...props}
    />
  );
}

/** The sheet's views share one `BottomSheet`, so each places its own button. */
export function ViewFooter({ children }: Pick<ViewProps, 'children'>) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md, paddingHorizontal: PAGE_MARGIN },
});
