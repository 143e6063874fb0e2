import { Pads } from '../features/pads/Pads';

export function PadsScreen() {
  return <Pads />;
}
