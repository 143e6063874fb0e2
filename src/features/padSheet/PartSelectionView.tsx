import { useState } from 'react';

import { Button } from '../../components/Button';
import { ClosingRule, LabeledRow } from '../../components/LabeledRow';
import { RowText } from '../../components/RowText';
import { AlertRow } from '../../components/TextRows';
import { formatDuration } from '../../core/text/formatDuration';
import type { PartSelectionState } from '../../sampler/samplerState';
import { getFrameCount, getFullRange } from '../../samples/audioSource';
import { MAX_SAMPLE_SECONDS } from '../../samples/sampleLimits';
import { createPartMove, getMarkedRange } from './markerMoves';
import { PadHeader, type PadViewProps, ViewFooter } from './PadSheetParts';
import { formatPosition } from './padSheetText';
import { useAudition } from './useAudition';
import { WaveformEditor } from './WaveformEditor';
import { RangeMarkers } from './WaveformMarkers';

/** How much is played after a marker has moved. A short excerpt starts at once. */
const EXCERPT_SECONDS = 4;

/** Chooses the part to keep of a file that is longer than a sample can be. */
export function PartSelectionView({
  voice,
  state,
}: PadViewProps & { state: PartSelectionState }) {
  const { source, waveform, silentRange } = state;
  const { frameCount, sampleRate } = waveform;
  const audition = useAudition(voice);
  const [range, setRange] = useState(
    silentRange ?? getFullRange(MAX_SAMPLE_SECONDS * sampleRate),
  );
  const markers = [range.startFrame, range.endFrame];
  const moveMarker = createPartMove(frameCount, sampleRate);

  function changePart(changedMarkers: readonly number[], index: number) {
    const part = getMarkedRange(changedMarkers);
    const excerptLength = Math.min(
      getFrameCount(part),
      EXCERPT_SECONDS * sampleRate,
    );
    const startFrame =
      index === 0 ? part.startFrame : part.endFrame - excerptLength;
    setRange(part);
    audition.play(source, { startFrame, endFrame: startFrame + excerptLength });
  }

  return (
    <>
      <PadHeader voice={voice} label="Choose a part" title={state.label} />
      <WaveformEditor
        waveform={waveform}
        bounds={getFullRange(frameCount)}
        markers={markers}
        MarkerView={RangeMarkers}
        getMarkerName={index => (index === 0 ? 'Part start' : 'Part end')}
        getCaption={frames =>
          frames.map(frame => formatPosition(frame, waveform)).join(' – ')
        }
        moveMarker={moveMarker}
        onChange={changePart}
        onTap={frame => changePart(moveMarker(markers, 0, frame), 0)}
        onPlay={() => audition.play(source, range)}
        audition={audition}
      />
      {range === silentRange ? (
        <AlertRow title="That part is silent" detail="Choose another." />
      ) : (
        <LabeledRow label={formatDuration(frameCount / sampleRate)}>
          <RowText
            title={`A pad holds up to ${MAX_SAMPLE_SECONDS} seconds.`}
            detail="Tap where your part starts. You can trim it exactly afterwards."
          />
        </LabeledRow>
      )}
      <ClosingRule />
      <ViewFooter>
        <Button
          label={`Keep ${formatDuration(getFrameCount(range) / sampleRate)}`}
          onPress={() => state.keepPart(range)}
        />
      </ViewFooter>
    </>
  );
}
