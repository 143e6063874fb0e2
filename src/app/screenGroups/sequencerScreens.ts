import { AddRowScreen } from '../../screens/AddRowScreen';
import { DropBarScreen } from '../../screens/DropBarScreen';
import { GroovesScreen } from '../../screens/GroovesScreen';
import { NoteEditorScreen } from '../../screens/NoteEditorScreen';
import { StepEditorScreen } from '../../screens/StepEditorScreen';
import type { ScreenDefinition } from './screenDefinition';

export const SEQUENCER_SCREENS: ScreenDefinition[] = [
  { name: 'AddRow', component: AddRowScreen, presentation: 'sheet' },
  { name: 'DropBar', component: DropBarScreen, presentation: 'sheet' },
  { name: 'Grooves', component: GroovesScreen, presentation: 'sheet' },
  { name: 'NoteEditor', component: NoteEditorScreen, presentation: 'sheet' },
  { name: 'StepEditor', component: StepEditorScreen, presentation: 'sheet' },
];
