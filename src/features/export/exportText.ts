import { formatDuration } from '../../core/text/formatDuration';
import {
  estimateByteCount,
  estimateSeconds,
  listExportFiles,
} from '../../export/exportFiles';
import type { ExportBlocker, ExportPlan } from '../../export/exportPlan';
import type { ExportFailure } from '../../export/exportService';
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
  silent: {
    label: 'Silent',
    title: 'No note played',
    detail: 'Chance skipped every note, or their samples are missing.',
  },
  interrupted: {
    label: 'Stopped',
    title: 'Export stopped',
    detail: 'Keep Tactus on screen until it finishes. No file was kept.',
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
    detail: 'Share your music as WAV, M4A, stems or MIDI.',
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

export function describeContents(plan: ExportPlan): string {
  switch (plan.format) {
    case 'wav':
      return plan.source === 'song'
        ? 'The whole song in full quality, with its ending.'
        : 'The whole mix, cut to loop without a gap.';
    case 'm4a':
      return 'The whole mix, small enough to send in a message.';
    case 'stems':
      return `A WAV for each ${plan.stemSplit === 'drum' ? 'drum and instrument' : 'track'}, to mix elsewhere.`;
    case 'midi':
      return 'The notes alone, to play on other sounds.';
  }
}

function formatMegabytes(byteCount: number): string {
  const megabytes = Math.max(0.1, byteCount / 1e6);
  return `${megabytes.toFixed(megabytes < 10 ? 1 : 0)} MB`;
}

/** The name, length and size of what `plan` would export. */
export function describeFiles(plan: ExportPlan): {
  title: string;
  detail?: string;
} {
  const [file, ...otherFiles] = listExportFiles(plan);
  if (file === undefined) {
    return { title: 'No files' };
  }
  const seconds = estimateSeconds(plan);
  const duration =
    plan.source === 'song'
      ? formatDuration(seconds)
      : `${seconds.toFixed(1)} s`;
  const size =
    plan.format === 'midi'
      ? 'General MIDI'
      : formatMegabytes(estimateByteCount(plan));
  return {
    title:
      otherFiles.length > 0
        ? `${file.name} and\u00a0${otherFiles.length}\u00a0more`
        : file.name,
    detail: `${duration} · ${size}`,
  };
}
