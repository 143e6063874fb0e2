import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { BeatFileContents } from '../../beatFiles/beatFileWriter';
import type { SendSource } from '../../beatFiles/sendJob';
import { BottomSheet } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ClosingRule } from '../../components/LabeledRow';
import {
  SheetHeader,
  type SheetHeaderProps,
} from '../../components/SheetHeader';
import { AlertRow, TextRow } from '../../components/TextRows';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useApplication } from '../../context/ApplicationContext';
import { formatCount } from '../../core/text/formatCount';
import { useBeatHeader, useEntryHeader } from '../library/useEntryHeader';
import {
  FILE_FAILURE_TEXT,
  formatContents,
  formatCreationDate,
} from './beatFileText';
import { ProgressRow } from './ProgressRow';

const SEND_ADVICE = 'Anyone with Tactus can open and change it.';

function ContentsRows({
  contents,
  advice,
}: {
  contents: BeatFileContents;
  advice: string;
}) {
  const title = formatContents(contents.beatCount, contents.sampleCount);
  const { missingSampleCount, unreadBeatCount } = contents;
  useAnnouncement(`Ready: ${title}`);
  return (
    <>
      <TextRow label="Ready" title={title} detail={advice} />
      {unreadBeatCount > 0 && (
        <TextRow
          label="Left out"
          title={formatCount(unreadBeatCount, 'beat')}
          detail="Your phone’s storage couldn’t read them."
        />
      )}
      {missingSampleCount > 0 && (
        <TextRow
          label="Missing"
          title={formatCount(missingSampleCount, 'sound')}
          detail="Not on this phone, so not in the file."
        />
      )}
    </>
  );
}

interface FileSheetProps {
  source?: SendSource;
  header: SheetHeaderProps;
  /** What to do with the finished file. */
  advice: string;
}

/** Writes a beat file and opens the share sheet at once. Closing the sheet cancels. */
function FileSheet({ source, header, advice }: FileSheetProps) {
  const { beatFiles } = useApplication();
  const [job] = useState(() => beatFiles.createSendJob(source));
  const { progress, failure, result } = useStore(job.store);
  const failureText = failure && FILE_FAILURE_TEXT[failure];

  useEffect(() => {
    void job.send();
    return () => void job.close();
  }, [job]);

  function renderRows() {
    if (failureText !== undefined) {
      return (
        <AlertRow
          label="Not sent"
          title={failureText.title}
          detail={failureText.advice}
        />
      );
    }
    return result === undefined ? (
      <ProgressRow label="Packing" progress={progress ?? 0} />
    ) : (
      <ContentsRows contents={result} advice={advice} />
    );
  }

  const isPacking = result === undefined && failure === undefined;
  return (
    <BottomSheet
      footer={
        (failureText === undefined || failureText.canRetry) && (
          <Button
            label={failure ? 'Try again' : 'Share'}
            isBusy={isPacking}
            onPress={job.send}
          />
        )
      }
    >
      <SheetHeader {...header} closeLabel={isPacking ? 'Cancel' : 'Close'} />
      {renderRows()}
      <ClosingRule />
    </BottomSheet>
  );
}

export function LibrarySendSheet({ beatId }: { beatId: string }) {
  const header = { label: 'Send beat', ...useEntryHeader(beatId) };
  return <FileSheet source={beatId} header={header} advice={SEND_ADVICE} />;
}

/** Sends the beat in the editor as it is now, saved or not. */
export function EditorSendSheet() {
  const [beat] = useState(useApplication().editor.getBeat);
  const header = { label: 'Send beat', ...useBeatHeader(beat) };
  return <FileSheet source={beat} header={header} advice={SEND_ADVICE} />;
}

export function BackupSheet() {
  const { clock } = useApplication();
  const detail = formatCreationDate(clock.getTimeMs());
  return (
    <FileSheet
      header={{ label: 'Back up all', title: 'Tactus backup', detail }}
      advice="Keep the file somewhere other than this phone."
    />
  );
}
