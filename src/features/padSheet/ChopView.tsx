import { useCallback, useState } from 'react';

import { Button } from '../../components/Button';
import { ClosingRule, LabeledRow } from '../../components/LabeledRow';
import { Text } from '../../components/Text';
import { useApplication } from '../../context/ApplicationContext';
import type { SamplePadSound } from '../../core/beat';
import { chopPad } from '../../core/edits/padSounds';
import { PAD_VOICES } from '../../core/soundIds';
import type { Task } from '../../core/task';
import {
  listEvenMarkers,
  listHitMarkers,
  listSlices,
  MIN_REGION_FRAME_COUNT,
} from '../../samples/chop';
import { findHits } from '../../samples/hitDetection';
import type { LoadedSample } from '../../samples/loadSample';
import { getCutRange } from '../../samples/padFrames';
import { TOUCH_TARGET, useWindowLayout } from '../../theme';
import { ChopOptionRows, type ChopOptions } from './ChopOptionRows';
import { createOrderedMove } from './markerMoves';
import { PadHeader, type PadViewProps, ViewFooter } from './PadSheetParts';
import { describeReplacedPads } from './padSheetText';
import { useAudition } from './useAudition';
import { useTaskResult } from './useTaskResult';
import { WaveformEditor } from './WaveformEditor';
import { SliceMarkers } from './WaveformMarkers';

interface ChopSettings extends ChopOptions {
  /** Replaces the computed markers once one has been dragged. */
  movedMarkers?: readonly number[];
}

interface ChopViewProps extends PadViewProps {
  sound: SamplePadSound;
  sample: LoadedSample;
  onChopped(): void;
}

export function ChopView({ voice, sound, sample, onChopped }: ChopViewProps) {
  const { editor } = useApplication();
  const { isCompact } = useWindowLayout();
  const audition = useAudition(voice);
  const [range] = useState(() => getCutRange(sound, sample.source.frameCount));
  const [settings, setSettings] = useState<ChopSettings>({
    method: 'hits',
    sliceCount: 8,
  });
  const { method, sliceCount } = settings;
  const hits = useTaskResult(
    useCallback(
      (task: Task) => findHits(sample.frames, range, task),
      [sample, range],
    ),
  );
  const isSearching = method === 'hits' && hits.status === 'pending';
  const markers =
    settings.movedMarkers ??
    (method === 'hits'
      ? listHitMarkers(range, hits.value ?? [], sliceCount)
      : listEvenMarkers(range, sliceCount));
  const slices = listSlices(range, markers);
  const canChop = slices.length > 1;

  function playSlice(index: number, sliceMarkers = markers) {
    audition.play(sample.source, {
      ...sound,
      ...listSlices(range, sliceMarkers)[index],
    });
  }

  function applyChop() {
    const padSlices = slices.map((slice, index) => ({
      ...slice,
      voice: PAD_VOICES[index]!,
    }));
    if (editor.apply(beat => chopPad(beat, voice, padSlices))) {
      onChopped();
    }
  }

  function getExplanation(): string {
    if (isSearching) {
      return 'Looking for hits.';
    }
    if (!canChop) {
      return method === 'hits'
        ? 'Only one hit. Cut evenly instead.'
        : 'Too short to cut.';
    }
    const hasFewerHits = method === 'hits' && slices.length < sliceCount;
    return `${hasFewerHits ? `Found ${slices.length} hits. ` : ''}${describeReplacedPads(editor.getBeat(), slices.length)}`;
  }

  return (
    <>
      <PadHeader voice={voice} label="Chop" title={sound.label} />
      <WaveformEditor
        waveform={sample.waveform}
        bounds={range}
        markers={markers}
        MarkerView={SliceMarkers}
        getMarkerName={index => `Start of slice ${index + 1}`}
        getCaption={() => 'Tap a slice to hear it'}
        moveMarker={createOrderedMove({
          ...range,
          endFrame: range.endFrame - MIN_REGION_FRAME_COUNT,
        })}
        onChange={(movedMarkers, index) => {
          setSettings({ method, sliceCount, movedMarkers });
          playSlice(index, movedMarkers);
        }}
        onTap={frame =>
          playSlice(markers.slice(1).filter(marker => marker <= frame).length)
        }
        onPlay={playSlice}
        audition={audition}
      />
      <ChopOptionRows options={{ method, sliceCount }} onChange={setSettings} />
      <LabeledRow height={isCompact ? 0 : TOUCH_TARGET}>
        <Text variant="caption" color="textSecondary" aria-live="polite">
          {getExplanation()}
        </Text>
      </LabeledRow>
      <ClosingRule />
      <ViewFooter>
        <Button
          label={`Put on ${canChop ? slices.length : sliceCount} pads`}
          isBusy={isSearching}
          disabled={!canChop && !isSearching}
          onPress={applyChop}
        />
      </ViewFooter>
    </>
  );
}
