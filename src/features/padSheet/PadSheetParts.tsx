import { useMemo } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { LabeledRow } from '../../components/LabeledRow';
import { RowText } from '../../components/RowText';
import {
  SheetHeader,
  type SheetHeaderProps,
} from '../../components/SheetHeader';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useBeat } from '../../context/useBeat';
import { summarizeBeat } from '../../core/beatSummary';
import type { DrumVoiceId } from '../../core/soundIds';
import { KITS } from '../../sounds/catalog';
import { PAGE_MARGIN, SPACING } from '../../theme';
import type { FailureText } from './padSheetText';

export interface PadViewProps {
  voice: DrumVoiceId;
}

type PadHeaderProps = PadViewProps &
  Partial<SheetHeaderProps> & { title: string };

/** Names the pad by the kit's sound in its position, unless `label` is given. */
export function PadHeader({ voice, ...props }: PadHeaderProps) {
  const beat = useBeat(current => current);
  const summary = useMemo(() => summarizeBeat(beat), [beat]);
  return (
    <SheetHeader
      label={`Pad · ${KITS[beat.kitId].voices[voice].label}`}
      summary={summary}
      closeLabel="Cancel"
      {...props}
    />
  );
}

export function MessageRow({
  label,
  title,
  detail,
}: FailureText & { label?: string }) {
  useAnnouncement(`${title}. ${detail}`);
  return (
    <LabeledRow label={label}>
      <RowText role="alert" variant="action" title={title} detail={detail} />
    </LabeledRow>
  );
}

/** The sheet's views share one `BottomSheet`, so each places its own button. */
export function ViewFooter({ children }: Pick<ViewProps, 'children'>) {
  return <View style={styles.footer}>{children}</View>;
}

const styles = StyleSheet.create({
  footer: { paddingTop: SPACING.md, paddingHorizontal: PAGE_MARGIN },
});
