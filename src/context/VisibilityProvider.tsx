import {
  type PropsWithChildren,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { createStore } from 'zustand/vanilla';

import type { ReadonlyStore } from '../core/readonlyStore';
import { ApplicationContext, useApplication } from './ApplicationContext';
import { TabVisibilityContext } from './TabVisibility';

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

/** Edits do not render `children` while `isVisible` is false. */
export function VisibilityProvider({
  isVisible,
  children,
}: PropsWithChildren<{ isVisible: boolean }>) {
  const application = useApplication();
  const [visibility] = useState(() => createStore(() => isVisible));
  useLayoutEffect(
    () => visibility.setState(isVisible),
    [visibility, isVisible],
  );

  const pausingApplication = useMemo(() => {
    const store = createPausingStore(application.editor.store, visibility);
    return { ...application, editor: { ...application.editor, store } };
  }, [application, visibility]);

  return (
    <TabVisibilityContext value={visibility}>
      <ApplicationContext value={pausingApplication}>
        {children}
      </ApplicationContext>
    </TabVisibilityContext>
  );
}
