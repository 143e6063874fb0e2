import { createEditorNavigator } from '../features/editor/EditorNavigator';
import { KeysScreen } from './KeysScreen';
import { MixerScreen } from './MixerScreen';
import { SequencerScreen } from './SequencerScreen';
import { SongScreen } from './SongScreen';
import { StudioScreen } from './StudioScreen';

const Tabs = createEditorNavigator();

export function EditorScreen() {
  return (
    <Tabs.Navigator>
      <Tabs.Screen name="Studio" component={StudioScreen} />
      <Tabs.Screen name="Keys" component={KeysScreen} />
      <Tabs.Screen name="Sequencer" component={SequencerScreen} />
      <Tabs.Screen name="Mixer" component={MixerScreen} />
      <Tabs.Screen name="Song" component={SongScreen} />
    </Tabs.Navigator>
  );
}
