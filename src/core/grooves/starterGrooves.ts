import type { Groove } from './groove';
import { AFROBEATS } from './styles/afrobeats';
import { BOOM_BAP } from './styles/boomBap';
import { DRILL } from './styles/drill';
import { DRUM_AND_BASS } from './styles/drumAndBass';
import { FUNK } from './styles/funk';
import { HOUSE } from './styles/house';
import { LOFI } from './styles/lofi';
import { REGGAETON } from './styles/reggaeton';
import { RHYTHM_AND_BLUES } from './styles/rhythmAndBlues';
import { ROCK } from './styles/rock';
import { SYNTHWAVE } from './styles/synthwave';
import { TRAP } from './styles/trap';

export const STARTER_GROOVES: readonly Groove[] = [
  BOOM_BAP,
  HOUSE,
  TRAP,
  LOFI,
  RHYTHM_AND_BLUES,
  AFROBEATS,
  REGGAETON,
  DRILL,
  DRUM_AND_BASS,
  SYNTHWAVE,
  FUNK,
  ROCK,
];
