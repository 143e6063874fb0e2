import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';

import { useTapGuardOnChange } from '../../components/useTapGuard';
import { useApplication } from '../../context/ApplicationContext';
import { useBeat } from '../../context/useBeat';
import { getPadSound } from '../../core/beat';
import { isPadReplaced } from '../../core/edits/padSounds';
import type { Task } from '../../core/task';
import type { SamplerState } from '../../sampler/samplerState';
import { loadSample } from '../../samples/loadSample';
import { ChopView } from './ChopView';
import { KitSoundView } from './KitSoundView';
import { PadOverview, type PadTool } from './PadOverview';
import { type PadViewProps, ViewSheet } from './PadSheetParts';
import { PartSelectionView } from './PartSelectionView';
import { UnsavedSoundView, WorkingView } from './ProgressViews';
import { RecordingView } from './RecordingView';
import { RenameView } from './RenameView';
import { useTaskResult } from './useTaskResult';

/** Whether the sampler's own view takes the place of the pad's. */
function isSamplerShown(state: SamplerState): boolean {
  return state.status === 'failed'
    ? state.retry !== undefined
    : state.status !== 'idle' && state.status !== 'waiting';
}

function SamplerView({ voice }: PadViewProps) {
  const state = useStore(useApplication().sampler.store);
  switch (state.status) {
    case 'recording':
      return <RecordingView voice={voice} state={state} />;
    case 'working':
      return <WorkingView voice={voice} state={state} />;
    case 'selectingPart':
      return <PartSelectionView voice={voice} state={state} />;
    case 'failed':
      return <UnsavedSoundView voice={voice} state={state} />;
    default:
      return null;
  }
}

interface SoundViewProps extends PadViewProps {
  tool: PadTool | undefined;
  onToolChange(tool: PadTool | undefined): void;
  onChopped(): void;
}

function SoundView({ voice, tool, onToolChange, onChopped }: SoundViewProps) {
  const { sampleStore } = useApplication();
  const sound = getPadSound(
    useBeat(beat => beat),
    voice,
  );
  const sampleId = sound.kind === 'sample' ? sound.sampleId : undefined;
  const { status, value: sample } = useTaskResult(
    useCallback(
      async (task: Task) =>
        sampleId === undefined
          ? undefined
          : loadSample(await sampleStore.openSample(sampleId), task),
      [sampleStore, sampleId],
    ),
  );

  if (tool === 'kits') {
    return <KitSoundView voice={voice} />;
  }
  if (tool === 'rename') {
    return <RenameView voice={voice} onDone={() => onToolChange(undefined)} />;
  }
  if (tool === 'chop' && sound.kind === 'sample' && sample) {
    return <ChopView {...{ voice, sound, sample, onChopped }} />;
  }
  return (
    <PadOverview
      voice={voice}
      sample={sample}
      isMissing={status === 'failed'}
      onOpenTool={onToolChange}
    />
  );
}

/** One pad's sound, and the views that record, import, borrow and chop one. */
export function PadSheet({ voice }: PadViewProps) {
  const navigation = useNavigation();
  const { sampler } = useApplication();
  const isSampling = useStore(sampler.store, isSamplerShown);
  const [tool, setTool] = useState<PadTool>();
  const isReplaced = useBeat(beat => isPadReplaced(beat, voice));
  // Each of these puts other controls under the finger.
  useTapGuardOnChange(isSampling ? 'sampler' : (tool ?? isReplaced));
  const isFinishedRef = useRef(false);
  useEffect(() => sampler.cancel, [sampler]);

  /**
   * Back, the backdrop and a drag return to the pad's view first. They keep a
   * recording, which only Cancel and Discard throw away.
   */
  function handleBack(): boolean {
    if (isFinishedRef.current || (!isSampling && tool === undefined)) {
      sampler.cancel();
      return false;
    }
    const state = sampler.store.getState();
    if (state.status === 'recording') {
      state.finish();
    } else if (state.status === 'selectingPart') {
      sampler.cancel();
    }
    setTool(undefined);
    return true;
  }

  function changeTool(nextTool: PadTool | undefined) {
    sampler.cancel();
    setTool(nextTool);
  }

  function closeSheet() {
    isFinishedRef.current = true;
    navigation.goBack();
  }

  return (
    <ViewSheet onBack={handleBack}>
      {isSampling ? (
        <SamplerView voice={voice} />
      ) : (
        <SoundView
          voice={voice}
          tool={tool}
          onToolChange={changeTool}
          onChopped={closeSheet}
        />
      )}
    </ViewSheet>
  );
}
