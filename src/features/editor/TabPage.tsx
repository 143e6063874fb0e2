import {
  type PropsWithChildren,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { createStore } from 'zustand/vanilla';

import {
  ApplicationContext,
  useApplication,
} from '../../context/ApplicationContext';
import { TabVisibilityContext } from '../../context/TabVisibility';
import type { ReadonlyStore } from '../../core/readonlyStore';

/** Holds back `store`'s notifications while `visibility` is false, and then sends one. */
function createPausingStore<State>(
  store: ReadonlyStore<State>,
  visibility: ReadonlyStore<boolean>,
): ReadonlyStore<State> {
  return {
    ...store,
    subscribe(listener) {
      let notifiedState = store.getState();
      function notifyListener() {
        const previousState = notifiedState;
        if (visibility.getState() && store.getState() !== previousState) {
          notifiedState = store.getState();
          listener(notifiedState, previousState);
        }
      }
      const subscriptions = [
        store.subscribe(notifyListener),
        visibility.subscribe(notifyListener),
      ];
      return () => subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
}

/**
 * One editor tab. While hidden it keeps its layout and its canvases, which
 * `display: none` would destroy, and edits do not render it.
 */
export function TabPage({
  isVisible,
  children,
}: PropsWithChildren<{ isVisible: boolean }>) {
  const application = useApplication();
  const [visibility] = useState(() => createStore(() => isVisible));
  useLayoutEffect(
    () => visibility.setState(isVisible),
    [visibility, isVisible],
  );

  const tabApplication = useMemo(() => {
    const store = createPausingStore(application.editor.store, visibility);
    return { ...application, editor: { ...application.editor, store } };
  }, [application, visibility]);

  return (
    <View
      collapsable={false}
      aria-hidden={!isVisible}
      style={[StyleSheet.absoluteFill, !isVisible && styles.hidden]}
    >
      <TabVisibilityContext value={visibility}>
        <ApplicationContext value={tabApplication}>
          {children}
        </ApplicationContext>
      </TabVisibilityContext>
    </View>
  );
}

const styles = StyleSheet.create({
  // A `zIndex` would reorder the native views, and Android destroys a detached canvas's surface.
  hidden: {
    opacity: 0,
    pointerEvents: 'none',
    transform: [{ translateX: '-200%' }],
  },
});
