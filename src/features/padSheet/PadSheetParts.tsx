import {
  createContext,
  type PropsWithChildren,
  type ReactNode,
  useContext,
  useLayoutEffect,
  useState,
} from 'react';

import { BottomSheet } from '../../components/BottomSheet';
import {
  SheetHeader,
  type SheetHeaderProps,
} from '../../components/SheetHeader';
import { useBeat } from '../../context/useBeat';
import { useBeatSummary } from '../../context/useBeatSummary';
import type { DrumVoiceId } from '../../core/soundIds';
import { KITS } from '../../sounds/catalog';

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

const SetFooterContext = createContext<(footer: ReactNode) => void>(() => {});

/** The one `BottomSheet` that the views share. Its footer is the shown view's `ViewFooter`. */
export function ViewSheet({
  onBack,
  children,
}: PropsWithChildren<{ onBack(): boolean }>) {
  const [footer, setFooter] = useState<ReactNode>();
  return (
    <BottomSheet footer={footer} onBack={onBack}>
      <SetFooterContext value={setFooter}>{children}</SetFooterContext>
    </BottomSheet>
  );
}

/** Shows `children` in the sheet's footer, which does not scroll out of view. */
export function ViewFooter({ children }: PropsWithChildren) {
  const setFooter = useContext(SetFooterContext);
  useLayoutEffect(() => {
    setFooter(children);
    return () => setFooter(undefined);
  }, [setFooter, children]);
  return null;
}
