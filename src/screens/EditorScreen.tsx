import { StackActions } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigatorProps,
} from '@react-navigation/native-stack';

import { EditorFrame } from '../features/editor/EditorFrame';
import type { EditorTabRoutes } from '../navigation/routes';
import { KeysScreen } from './KeysScreen';
import { MixerScreen } from './MixerScreen';
import { SequencerScreen } from './SequencerScreen';
import { StudioScreen } from './StudioScreen';

const Stack = createNativeStackNavigator<EditorTabRoutes>();

// A tab replaces the route, so Back leaves the editor from any tab.
const renderFrame: NativeStackNavigatorProps['layout'] = ({
  state,
  navigation,
  children,
}) => {
  const activeTab = state.routes[state.index]?.name;
  return (
    <EditorFrame
      activeTab={activeTab}
      onSelectTab={tab => {
        if (tab !== activeTab) {
          navigation.dispatch(StackActions.replace(tab));
        }
      }}
    >
      {children}
    </EditorFrame>
  );
};

export function EditorScreen() {
  return (
    <Stack.Navigator
      layout={renderFrame}
      screenOptions={{
        headerShown: false,
        animation: 'none',
        gestureEnabled: false,
      }}
    >
      <Stack.Screen name="Studio" component={StudioScreen} />
      <Stack.Screen name="Keys" component={KeysScreen} />
      <Stack.Screen name="Sequencer" component={SequencerScreen} />
      <Stack.Screen name="Mixer" component={MixerScreen} />
    </Stack.Navigator>
  );
}
