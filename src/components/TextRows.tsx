import { LabeledRow } from './LabeledRow';
import { RowText, type RowTextProps } from './RowText';
import { useAnnouncement } from './useAnnouncement';

interface AlertRowProps {
  label?: string;
  title: string;
  detail?: string;
}

/** A labelled row that only shows text. */
export function TextRow({ label, ...text }: RowTextProps & { label?: string }) {
  return (
    <LabeledRow label={label}>
      <RowText {...text} />
    </LabeledRow>
  );
}

/** A labelled row for a failure or an outcome, which it announces. */
export function AlertRow({ label, title, detail }: AlertRowProps) {
  useAnnouncement(detail === undefined ? title : `${title}. ${detail}`);
  return (
    <LabeledRow label={label}>
      <RowText role="alert" variant="action" title={title} detail={detail} />
    </LabeledRow>
  );
}
