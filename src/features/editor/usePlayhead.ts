import { useCallback, useEffect } from 'react';
import {
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { getLoopPosition, type PlayheadAnchor } from '../../audio/playhead';
import type { TransportState } from '../../audio/transport';
import { useApplication } from '../../context/ApplicationContext';

const NO_POSITION = -1;

/**
 * The fractional step being heard, or −1 while stopped or counting in. It
 * advances on the UI thread and causes no render.
 */
export function usePlayhead(): SharedValue<number> {
  const { engine } = useApplication();
  const position = useSharedValue(NO_POSITION);
  const anchor = useSharedValue<PlayheadAnchor | undefined>(undefined);

  const updatePosition = useCallback(() => {
    'worklet';
    const currentAnchor = anchor.get();
    position.set(
      currentAnchor ? getLoopPosition(currentAnchor, Date.now()) : NO_POSITION,
    );
  }, [anchor, position]);
  const frameCallback = useFrameCallback(updatePosition, false);

  useEffect(() => {
    function followTransport({ status, playheadAnchor }: TransportState) {
      const isPlaying = status === 'playing';
      anchor.set(isPlaying ? playheadAnchor : undefined);
      frameCallback.setActive(isPlaying);
      scheduleOnUI(updatePosition);
    }
    followTransport(engine.transport.store.getState());
    return engine.transport.store.subscribe(followTransport);
  }, [engine, anchor, frameCallback, updatePosition]);

  return position;
}
