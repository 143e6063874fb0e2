import { Keys } from '../features/keys/Keys';

export function KeysScreen() {
  return <Keys />;
}
