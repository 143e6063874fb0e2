import { useCallback, useEffect } from 'react';
import {
  type SharedValue,
  useFrameCallback,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnUI } from 'react-native-worklets';

import {
  getLoopPosition,
  getSongPosition,
  type PlayheadAnchor,
} from '../audio/playhead';
import { useApplication } from './ApplicationContext';
import { useTabVisibility } from './TabVisibility';

export const NO_POSITION = -1;

/** The selected section, whichever section is being heard, or the song. */
type PlayheadScope = 'selectedSection' | 'playingSection' | 'song';

/**
 * The fractional tick being heard in `scope`, or −1 while that is not playing.
 * It advances on the UI thread, causes no render, and rests in a hidden tab.
 */
export function usePlayhead(
  scope: PlayheadScope = 'selectedSection',
): SharedValue<number> {
  const { editor, engine } = useApplication();
  const visibility = useTabVisibility();
  const position = useSharedValue(NO_POSITION);
  const anchor = useSharedValue<PlayheadAnchor | undefined>(undefined);

  const updatePosition = useCallback(() => {
    'worklet';
    const currentAnchor = anchor.get();
    if (currentAnchor === undefined) {
      position.set(NO_POSITION);
    } else if (scope === 'song') {
      position.set(getSongPosition(currentAnchor, Date.now()));
    } else {
      position.set(getLoopPosition(currentAnchor, Date.now()));
    }
  }, [anchor, position, scope]);
  const frameCallback = useFrameCallback(updatePosition, false);

  useEffect(() => {
    let followedAnchor: PlayheadAnchor | undefined;
    function followTransport() {
      const transport = engine.transport.store.getState();
      const isInScope = {
        selectedSection:
          transport.sectionId === editor.store.getState().sectionId,
        playingSection: true,
        song: transport.partIndex !== undefined,
      }[scope];
      const isActive =
        transport.status === 'playing' && isInScope && visibility.getState();
      const nextAnchor = isActive ? transport.playheadAnchor : undefined;
      if (nextAnchor !== followedAnchor) {
        followedAnchor = nextAnchor;
        anchor.set(nextAnchor);
        frameCallback.setActive(isActive);
        scheduleOnUI(updatePosition);
      }
    }
    followTransport();
    const subscriptions = [
      engine.transport.store,
      editor.store,
      visibility,
    ].map(store => store.subscribe(followTransport));
    return () => subscriptions.forEach(unsubscribe => unsubscribe());
  }, [
    editor,
    engine,
    visibility,
    scope,
    anchor,
    frameCallback,
    updatePosition,
  ]);

  return position;
}
