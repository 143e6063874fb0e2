import {
  useCompetingGestures,
  usePanGesture,
  usePinchGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { scheduleOnRN } from 'react-native-worklets';

import { useStableCallback } from '../../components/useStableCallback';
import { PAGE_MARGIN } from '../../theme';

/** Below the distances at which the sheet starts to scroll or close. */
const ACTIVATION_OFFSET: [number, number] = [-4, 4];

/** Positions are relative to the waveform, which lies inside the page margins. */
interface WaveformGestureHandlers {
  /** Also called for a touch that becomes a tap or a pinch. */
  onTouch(x: number): void;
  onDrag(x: number): void;
  onDragEnd(): void;
  /** `factor` is relative to the previous call. */
  onPinch(factor: number, x: number): void;
  onTap(x: number): void;
}

export function useWaveformGestures(handlers: WaveformGestureHandlers) {
  const onTouch = useStableCallback(handlers.onTouch);
  const onDrag = useStableCallback(handlers.onDrag);
  const onDragEnd = useStableCallback(handlers.onDragEnd);
  const onPinch = useStableCallback(handlers.onPinch);
  const onTap = useStableCallback(handlers.onTap);

  const pan = usePanGesture({
    maxPointers: 1,
    activeOffsetX: ACTIVATION_OFFSET,
    onBegin: ({ x }) => {
      'worklet';
      scheduleOnRN(onTouch, x - PAGE_MARGIN);
    },
    onUpdate: ({ x }) => {
      'worklet';
      scheduleOnRN(onDrag, x - PAGE_MARGIN);
    },
    onDeactivate: () => {
      'worklet';
      scheduleOnRN(onDragEnd);
    },
  });
  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX }) => {
      'worklet';
      scheduleOnRN(onPinch, scaleChange, focalX - PAGE_MARGIN);
    },
  });
  const tap = useTapGesture({
    onActivate: ({ x }) => {
      'worklet';
      scheduleOnRN(onTap, x - PAGE_MARGIN);
    },
  });
  return useCompetingGestures(pan, pinch, tap);
}
