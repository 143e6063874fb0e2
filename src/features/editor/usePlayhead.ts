import { useCallback, useEffect } from 'react';
import {
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import { getLoopPosition, type PlayheadAnchor } from '../../audio/playhead';
import { useApplication } from '../../context/ApplicationContext';
import { useSection } from '../../context/useSection';

const NO_POSITION = -1;

/**
 * The fractional tick being heard in the selected section, or −1 while that is
 * not playing. It advances on the UI thread and causes no render.
 */
export function usePlayhead(): SharedValue<number> {
  const { engine } = useApplication();
  const selectedId = useSection(section => section.id);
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
    function followTransport() {
      const { status, sectionId, playheadAnchor } = engine.transport.store.getState();
      const isPlaying = status === 'playing' && sectionId === selectedId;
      anchor.set(isPlaying ? playheadAnchor : undefined);
      frameCallback.setActive(isPlaying);
      scheduleOnUI(updatePosition);
    }
    followTransport();
    return engine.transport.store.subscribe(followTransport);
  }, [engine, selectedId, anchor, frameCallback, updatePosition]);

  return position;
}
