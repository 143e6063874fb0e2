import {
  EditorExportSheet,
  LibraryExportSheet,
} from '../features/export/ExportSheet';
import type { RootScreenProps } from '../navigation/routes';

export function ExportScreen({ route }: RootScreenProps<'Export'>) {
  return route.params === undefined ? (
    <EditorExportSheet />
  ) : (
    <LibraryExportSheet beatId={route.params.beatId} />
  );
}
