import { AlertRow } from '../../components/TextRows';
import { FAILURE_TEXT } from './libraryText';
import type { OperationFailure } from './useLibraryOperation';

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
