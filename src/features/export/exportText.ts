import { SAMPLE_RATE } from '../../audio/webAudio';
import type { Beat } from '../../core/beat';
import {
  type ExportBlocker,
  type ExportOptions,
  getLoopSeconds,
  listFileNames,
} from '../../export/exportPlan';
import type { ExportFailure } from '../../export/exportService';
import { BITS_PER_SAMPLE } from '../../export/wav';
import { FAILURE_TEXT } from '../library/libraryText';

export interface StatusText {
  /** The row's label. */
  label: string;
  title: string;
  detail: string;
}

export const BLOCKER_TEXT: Record<
  ExportBlocker,
  StatusText & { buttonLabel: string }
> = {
  empty: {
    label: 'Empty',
    title: 'Nothing to export yet',
    detail: 'Record on the pads, or tap some steps in the Sequencer.',
    buttonLabel: 'Add some notes first',
  },
  muted: {
    label: 'Silent',
    title: 'Everything is muted',
    detail: 'Unmute a track or turn it up in the Mixer.',
    buttonLabel: 'Unmute a track first',
  },
};

export const EXPORT_FAILURE_TEXT: Record<ExportFailure, StatusText> = {
  storageFull: {
    label: 'Failed',
    title: FAILURE_TEXT.storageFull.title,
    detail: FAILURE_TEXT.storageFull.advice,
  },
  renderFailed: {
    label: 'Failed',
    title: 'Export failed',
    detail: 'Your beat is safe. Try again.',
  },
  shareFailed: {
    label: 'Failed',
    title: 'Sharing failed',
    detail: 'Your beat is safe. Try again.',
  },
};

export const STATUS_TEXT = {
  locked: {
    label: 'Pro',
    title: 'Export needs Pro',
    detail: 'Take your beats to any DAW as WAV, stems or MIDI.',
  },
  done: {
    label: 'Done',
    title: 'Ready to share',
    detail: 'To keep it, save it from the share sheet.',
  },
  cancelled: {
    label: 'Cancelled',
    title: 'Export cancelled',
    detail: 'No file was kept.',
  },
} satisfies Record<string, StatusText>;

export const FORMAT_DESCRIPTIONS: Record<ExportOptions['format'], string> = {
  wav: 'The whole mix, cut to loop without a gap.',
  stems: 'A WAV for each track, to mix elsewhere.',
  midi: 'The notes alone, to play on other sounds.',
};

/** The name and the length of what `options` would export. */
export function describeFiles(
  beat: Beat,
  { format, loops }: ExportOptions,
): { title: string; detail: string } {
  const duration = `${(loops * getLoopSeconds(beat)).toFixed(1)} s`;
  const [fileName = 'No files', ...otherNames] = listFileNames(beat, format);
  const title =
    otherNames.length > 0
      ? `${fileName} and ${otherNames.length} more`
      : fileName;
  const encoding =
    format === 'midi'
      ? 'General MIDI'
      : `${SAMPLE_RATE / 1000} kHz · ${BITS_PER_SAMPLE}-bit`;
  return { title, detail: `${duration} · ${encoding}` };
}
