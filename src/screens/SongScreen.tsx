import { Song } from '../features/song/Song';

export function SongScreen() {
  return <Song />;
}
