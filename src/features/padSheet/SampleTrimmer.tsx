import { useApplication } from '../../context/ApplicationContext';
import type { SamplePadSound } from '../../core/beat';
import { updatePadSample } from '../../core/edits/padSounds';
import { getFullRange } from '../../samples/audioSource';
import type { LoadedSample } from '../../samples/loadSample';
import { getCutRange } from '../../samples/padFrames';
import { createOrderedMove, getMarkedRange } from './markerMoves';
import type { PadViewProps } from './PadSheetParts';
import { formatPosition } from './padSheetText';
import type { Audition } from './useAudition';
import { WaveformEditor } from './WaveformEditor';
import { RangeMarkers } from './WaveformMarkers';

interface SampleTrimmerProps extends PadViewProps {
  sound: SamplePadSound;
  sample: LoadedSample;
  audition: Audition;
}

export function SampleTrimmer({
  voice,
  sound,
  sample,
  audition,
}: SampleTrimmerProps) {
  const { editor } = useApplication();
  const { source, waveform } = sample;
  const bounds = getFullRange(source.frameCount);
  const range = getCutRange(sound, source.frameCount);
  const playSound = () => audition.play(source, sound);

  function trimSample(markers: readonly number[]) {
    const { startFrame, endFrame } = getMarkedRange(markers);
    const trim = {
      startFrame,
      endFrame: endFrame === source.frameCount ? undefined : endFrame,
    };
    if (editor.apply(beat => updatePadSample(beat, voice, trim))) {
      audition.play(source, { ...sound, ...trim });
    }
  }

  return (
    <WaveformEditor
      waveform={waveform}
      bounds={bounds}
      markers={[range.startFrame, range.endFrame]}
      MarkerView={RangeMarkers}
      getMarkerName={index => (index === 0 ? 'Trim start' : 'Trim end')}
      getCaption={markers =>
        markers.map(frame => formatPosition(frame, waveform)).join(' – ')
      }
      moveMarker={createOrderedMove(bounds)}
      onChange={trimSample}
      onTap={playSound}
      onPlay={playSound}
      audition={audition}
    />
  );
}
