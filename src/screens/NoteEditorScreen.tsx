import { NoteEditorSheet } from '../features/sequencer/sheets/NoteEditorSheet';
import type { RootScreenProps } from '../navigation/routes';

export function NoteEditorScreen({ route }: RootScreenProps<'NoteEditor'>) {
  return <NoteEditorSheet {...route.params} />;
}
