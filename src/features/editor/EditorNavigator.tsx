import {
  createNavigatorFactory,
  TabActions,
  TabRouter,
  useNavigationBuilder,
} from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import type { EditorTab } from '../../navigation/routes';
import { EditorFrame } from './EditorFrame';
import { TabPage } from './TabPage';

/** Mounts each tab when it is first shown, and keeps it. Back leaves the editor from any tab. */
function EditorNavigator({ children }: { children: ReactNode }) {
  const { state, navigation, descriptors, NavigationContent } =
    useNavigationBuilder(TabRouter, { children, backBehavior: 'none' });
  const activeTab = state.routes[state.index]?.name as EditorTab;
  const [mountedTabs, setMountedTabs] = useState<string[]>([activeTab]);
  if (!mountedTabs.includes(activeTab)) {
    setMountedTabs([...mountedTabs, activeTab]);
  }

  return (
    <NavigationContent>
      <EditorFrame
        activeTab={activeTab}
        onSelectTab={tab => navigation.dispatch(TabActions.jumpTo(tab))}
      >
        {state.routes
          .filter(route => mountedTabs.includes(route.name))
          .map(route => (
            <TabPage key={route.key} isVisible={route.name === activeTab}>
              {descriptors[route.key]?.render()}
            </TabPage>
          ))}
      </EditorFrame>
    </NavigationContent>
  );
}

export const createEditorNavigator = createNavigatorFactory(EditorNavigator);
