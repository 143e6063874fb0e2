import type { LicenseId } from './licenses';

export { type License, type LicenseId, LICENSES } from './licenses';

export interface Credit {
  title: string;
  /** The authors, with the copyright notice that the license requires. */
  attribution: string;
  licenseId: LicenseId;
}

export const SOUND_CREDITS: readonly Credit[] = [
  {
    title: 'Sonic Pi samples',
    attribution:
      'Drums, cymbals, snaps and vinyl noise recorded by menegass, Neotone, Peram, pjcohen, SoundCollectah, tripjazz, trivialAccapella and veezay, from Freesound.',
    licenseId: 'cc0',
  },
  {
    title: 'Audiophob drum kit',
    attribution: 'Hand clap recorded by stomachache, from Freesound.',
    licenseId: 'cc0',
  },
  {
    title: 'MuseScore Drumline',
    attribution: 'Rim clicks by S. Christian Collins and Amir Oosman.',
    licenseId: 'cc0',
  },
  {
    title: 'MuseScore General SoundFont',
    attribution:
      'Basses, pianos, drums and percussion. The grand piano is the public-domain Splendid Grand from the AKAI S5000. Fluid (R3) GM SoundFont copyright © 2000-2002, 2008 Frank Wen, © 2008 Toby Smithe. Mono version copyright © 2014-2017 Michael Cowgill. Temple Blocks copyright © 2002 Ethan Winer. Drumline Cymbals copyright © 2016 Michael Schorsch. Adaptation for MuseScore_General copyright © 2018-2021 S. Christian Collins. Debian packaging © 2018-2021 mirabilos.',
    licenseId: 'mit',
  },
];

export const FONT_CREDITS: readonly Credit[] = [
  {
    title: 'CMU Serif',
    attribution:
      'Copyright © 2003-2009 Andrey V. Panov, with Reserved Font Family Name "Computer Modern Unicode fonts". Original Metafont fonts copyright © Donald Ervin Knuth, Jörg Knappen, Norbert Schwarz, A. Khodulev, O. Lapko, A. Berdnikov, V. Volovich, Claudio Beccari, Fukui Rei, Han The Thanh and Walter Schmidt.',
    licenseId: 'ofl',
  },
  {
    title: 'Spectral',
    attribution: 'Copyright 2017 The Spectral Project Authors.',
    licenseId: 'ofl',
  },
  {
    title: 'IBM Plex Mono',
    attribution: 'Copyright © 2017 IBM Corp. with Reserved Font Name "Plex".',
    licenseId: 'ofl',
  },
];
