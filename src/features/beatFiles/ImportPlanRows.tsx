import type { ImportPlan, ImportSelection } from '../../beatFiles/importPlan';
import { FREE_BEAT_LIMIT } from '../../billing/gating';
import { ActionRow } from '../../components/ActionRow';
import { TextRow } from '../../components/TextRows';
import { useApplication } from '../../context/ApplicationContext';
import { formatCount } from '../../core/text/formatCount';
import { formatContents, formatNames } from './beatFileText';

/** A parser's message can quote any amount of the file. */
const MAX_CAUSE_LENGTH = 120;

interface ImportPlanRowsProps {
  plan: ImportPlan;
  selection: ImportSelection;
}

/** What an import will do with each beat of the file. */
export function ImportPlanRows({ plan, selection }: ImportPlanRowsProps) {
  const { proAccess } = useApplication();
  const { existingCount, missingSampleCount, unreadableBeats } = plan;
  const copyCount = selection.additions.filter(({ isCopy }) => isCopy).length;
  const newContents = formatContents(
    selection.additions.length - copyCount,
    selection.samples.length,
  );
  const lockedCount = plan.additions.length - selection.additions.length;
  const damagedBeats = unreadableBeats.filter(
    ({ reason }) => reason === 'invalid',
  );
  const newerBeats = unreadableBeats.filter(({ reason }) => reason === 'newer');
  // The author of a single JSON can correct it.
  const cause =
    plan.fileBeatCount === 1
      ? damagedBeats[0]?.message.split('\n')[0]
      : undefined;

  return (
    <>
      {newContents !== '' && <TextRow label="New" title={newContents} />}
      {existingCount > 0 && (
        <TextRow
          label="Already here"
          title={`${formatCount(existingCount, 'beat')}, skipped`}
        />
      )}
      {copyCount > 0 && (
        <TextRow
          label="Different"
          title={`${formatCount(copyCount, 'beat')}, added as ${copyCount === 1 ? 'a copy' : 'copies'}`}
        />
      )}
      {lockedCount > 0 && (
        <ActionRow
          label="Need Pro"
          title={`${formatCount(lockedCount, 'beat')}, left out`}
          detail={`Without Pro you keep ${FREE_BEAT_LIMIT} beats. Upgrade, or delete one to make room.`}
          icon="chevronRight"
          onPress={() => proAccess.requirePro({ kind: 'import' }, () => {})}
        />
      )}
      {damagedBeats.length > 0 && (
        <TextRow
          label="Damaged"
          title={formatNames(damagedBeats)}
          detail={cause?.slice(0, MAX_CAUSE_LENGTH) ?? 'Can’t be imported.'}
        />
      )}
      {newerBeats.length > 0 && (
        <TextRow
          label="Too new"
          title={formatNames(newerBeats)}
          detail="Update Tactus to import beats from a newer version."
        />
      )}
      {missingSampleCount > 0 && (
        <TextRow
          label="Missing"
          title={formatCount(missingSampleCount, 'sound')}
          detail="Not in this file. The rest of each beat plays."
        />
      )}
    </>
  );
}
