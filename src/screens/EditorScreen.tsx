import { createEditorNavigator } from '../features/editor/EditorNavigator';
import { KeysScreen } from './KeysScreen';
import { MixerScreen } from './MixerScreen';
import { PadsScreen } from './PadsScreen';
import { SequencerScreen } from './SequencerScreen';
import { SongScreen } from './SongScreen';

const Tabs = createEditorNavigator();

export function EditorScreen() {
  return (
    <Tabs.Navigator>
      <Tabs.Screen name="Pads" component={PadsScreen} />
      <Tabs.Screen name="Keys" component={KeysScreen} />
      <Tabs.Screen name="Sequencer" component={SequencerScreen} />
      <Tabs.Screen name="Mixer" component={MixerScreen} />
      <Tabs.Screen name="Song" component={SongScreen} />
    </Tabs.Navigator>
  );
}
