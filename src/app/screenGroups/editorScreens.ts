import { EditorScreen } from '../../screens/EditorScreen';
import { TempoScreen } from '../../screens/TempoScreen';
import type { ScreenDefinition } from './screenDefinition';

export const EDITOR_SCREENS: ScreenDefinition[] = [
  { name: 'Editor', component: EditorScreen, presentation: 'page' },
  { name: 'Tempo', component: TempoScreen, presentation: 'sheet' },
];
