import {
  EditorSendSheet,
  LibrarySendSheet,
} from '../features/beatFiles/SendSheet';
import type { RootScreenProps } from '../navigation/routes';

export function SendBeatScreen({ route }: RootScreenProps<'SendBeat'>) {
  return route.params === undefined ? (
    <EditorSendSheet />
  ) : (
    <LibrarySendSheet beatId={route.params.beatId} />
  );
}
