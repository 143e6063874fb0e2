import { Studio } from '../features/pads/Studio';

export function StudioScreen() {
  return <Studio />;
}
