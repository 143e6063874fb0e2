import { LabeledRow } from '../../components/LabeledRow';
import { RowText } from '../../components/RowText';
import { useAnnouncement } from '../../components/useAnnouncement';
import { FAILURE_TEXT } from './libraryText';
import type { OperationFailure } from './useLibraryOperation';

interface AlertRowProps {
  label?: string;
  title: string;
  detail: string;
}

export function AlertRow({ label, title, detail }: AlertRowProps) {
  useAnnouncement(`${title}. ${detail}`);
  return (
    <LabeledRow label={label}>
      <RowText role="alert" variant="action" title={title} detail={detail} />
    </LabeledRow>
  );
}

interface FailureRowProps {
  /** What did not happen, such as "Not saved". */
  label?: string;
  failure: OperationFailure;
  /** A sentence before the advice that says what is unaffected. */
  reassurance?: string;
}

export function FailureRow({ label, failure, reassurance }: FailureRowProps) {
  const { title, advice } = FAILURE_TEXT[failure];
  const detail =
    reassurance === undefined || failure === 'unreadableBeat'
      ? advice
      : `${reassurance} ${advice}`;
  return <AlertRow label={label} title={title} detail={detail} />;
}
