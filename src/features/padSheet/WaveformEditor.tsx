import { type ComponentType, useMemo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { getAdjustableProps } from '../../components/adjustable';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { useElementSize } from '../../components/useElementSize';
import { type FrameRange, getFrameCount } from '../../samples/audioSource';
import { getBarHeights, type Waveform } from '../../samples/waveform';
import { PAGE_MARGIN, SPACING } from '../../theme';
import { AuditionPlayhead } from './AuditionPlayhead';
import type { MarkerMove } from './markerMoves';
import { formatPosition } from './padSheetText';
import type { Audition } from './useAudition';
import { useWaveformGestures } from './useWaveformGestures';
import type { MarkerViewProps } from './WaveformMarkers';
import { getBarCount, WaveformPanel } from './WaveformPanel';
import {
  findMarkerAt,
  getFrameAtX,
  getFrameX,
  scrollView,
  zoomView,
} from './waveformView';

const BUTTON_ZOOM_FACTOR = 3;
/** The deepest zoom shows this many of the waveform's peaks. */
const MIN_VISIBLE_PEAK_COUNT = 80;
/** A screen reader's swipe moves a marker by this share of the view. */
const ADJUSTMENT_FRACTION = 1 / 50;

interface WaveformEditorProps {
  waveform: Waveform;
  /** What is shown when zoomed out. It must not change while mounted. */
  bounds: FrameRange;
  markers: readonly number[];
  MarkerView: ComponentType<MarkerViewProps>;
  getMarkerName(index: number): string;
  getCaption(markers: readonly number[]): string;
  moveMarker: MarkerMove;
  /** Called once, when the drag of the marker at `index` ends. */
  onChange(markers: readonly number[], index: number): void;
  onTap(frame: number): void;
  /** `index` is that of the marker that was moved last. */
  onPlay(index: number): void;
  audition: Audition;
}

interface Touch {
  x: number;
  view: FrameRange;
  markerIndex: number | undefined;
  /** Set once the touch has dragged its marker. */
  markers?: readonly number[];
}

/** A waveform that zooms and scrolls, with markers that can be dragged. */
export function WaveformEditor(props: WaveformEditorProps) {
  const { waveform, bounds, MarkerView, moveMarker, audition } = props;
  const [size, onLayout] = useElementSize();
  const { width } = size;
  const [view, setView] = useState(bounds);
  const [draggedMarkers, setDraggedMarkers] = useState<readonly number[]>();
  const [activeIndex, setActiveIndex] = useState(0);
  const touchRef = useRef<Touch>(undefined);
  const markers = draggedMarkers ?? props.markers;
  const markerIndex = Math.min(activeIndex, markers.length - 1);
  const xs = markers.map(frame => getFrameX(view, width, frame));
  const minFrameCount = Math.round(
    waveform.framesPerPeak * MIN_VISIBLE_PEAK_COUNT,
  );
  const barHeights = useMemo(
    () => getBarHeights(waveform, view, getBarCount(width)),
    [waveform, view, width],
  );

  function changeMarkers(changed: readonly number[], index: number) {
    setActiveIndex(index);
    props.onChange(changed, index);
  }

  function zoomOnMarker(factor: number) {
    const anchorFrame = markers[markerIndex] ?? view.startFrame;
    const zoom = { factor, anchorFrame, anchorFraction: 0.5, minFrameCount };
    setView(zoomView(view, bounds, zoom));
  }

  const gesture = useWaveformGestures({
    onTouch(x) {
      touchRef.current = { x, view, markerIndex: findMarkerAt(xs, width, x) };
    },
    onDrag(x) {
      const touch = touchRef.current!;
      const frameOffset = Math.round(
        ((x - touch.x) / width) * getFrameCount(touch.view),
      );
      if (touch.markerIndex === undefined) {
        setView(scrollView(touch.view, bounds, -frameOffset));
      } else {
        const frame = props.markers[touch.markerIndex]! + frameOffset;
        touch.markers = moveMarker(props.markers, touch.markerIndex, frame);
        setDraggedMarkers(touch.markers);
      }
    },
    onDragEnd() {
      const touch = touchRef.current!;
      setDraggedMarkers(undefined);
      if (touch.markers !== undefined) {
        changeMarkers(touch.markers, touch.markerIndex!);
      }
    },
    onPinch: (factor, x) =>
      setView(current =>
        zoomView(current, bounds, {
          factor,
          anchorFrame: getFrameAtX(current, width, x),
          anchorFraction: x / width,
          minFrameCount,
        }),
      ),
    onTap: x => props.onTap(getFrameAtX(view, width, x)),
  });

  const getAccessibilityProps = (index: number) =>
    getAdjustableProps(
      {
        label: props.getMarkerName(index),
        value: markers[index]!,
        range: { min: bounds.startFrame, max: bounds.endFrame },
        formatValue: frame => formatPosition(frame, waveform),
        onChange: frame =>
          changeMarkers(moveMarker(markers, index, frame), index),
      },
      Math.ceil(getFrameCount(view) * ADJUSTMENT_FRACTION),
      () => props.onPlay(index),
    );

  return (
    <>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View collapsable={false}>
          <WaveformPanel
            size={size}
            onLayout={onLayout}
            barHeights={barHeights}
          >
            <MarkerView
              xs={xs}
              width={width}
              getAccessibilityProps={getAccessibilityProps}
            />
            {audition.playheadMotion && (
              <AuditionPlayhead
                playheadMotion={audition.playheadMotion}
                view={view}
                width={width}
              />
            )}
          </WaveformPanel>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <IconButton
          icon={audition.playheadMotion ? 'stop' : 'play'}
          label={audition.playheadMotion ? 'Stop listening' : 'Listen'}
          onPress={() =>
            audition.playheadMotion
              ? audition.stop()
              : props.onPlay(markerIndex)
          }
        />
        <Text variant="smallLabel" color="textSecondary" style={styles.caption}>
          {props.getCaption(markers)}
        </Text>
        <IconButton
          icon="minus"
          label="Zoom out"
          disabled={getFrameCount(view) >= getFrameCount(bounds)}
          onPress={() => zoomOnMarker(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          icon="plus"
          label="Zoom in"
          disabled={getFrameCount(view) <= minFrameCount}
          onPress={() => zoomOnMarker(BUTTON_ZOOM_FACTOR)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: PAGE_MARGIN - SPACING.md,
  },
  caption: { flex: 1 },
});
