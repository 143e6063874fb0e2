import { FREE_BEAT_LIMIT } from '../../billing/gating';
import type { LegalDocumentId } from '../../navigation/routes';
import {
  type Credit,
  FONT_CREDITS,
  LICENSES,
  SOUND_CREDITS,
} from '../../sounds/credits';

interface LegalSection {
  heading: string;
  /** A small label below the heading. */
  detail?: string;
  paragraphs: readonly string[];
}

interface LegalDocument {
  title: string;
  summary: string;
  sections: readonly LegalSection[];
}

const PRIVACY: LegalDocument = {
  title: 'Privacy',
  summary: 'Tactus collects no data about you.',
  sections: [
    {
      heading: 'No account, no tracking',
      paragraphs: [
        'There is nothing to sign in to. Tactus has no ads, no analytics and no server, and it makes no network requests of its own.',
        'Tactus doesn’t read your photos, contacts or location.',
      ],
    },
    {
      heading: 'Microphone and files',
      paragraphs: [
        'Recording a beat captures your taps, not sound. Tactus asks for the microphone only when you record a sound onto a pad, and uses it only until you stop. It reads only the files that you pick.',
        'Your sounds are processed and kept on this phone. They leave it only in what you export or send, and in your phone’s own backup. A sound that no beat uses is deleted at the next launch.',
      ],
    },
    {
      heading: 'What stays on your phone',
      paragraphs: [
        'Your beats, your sounds, your unsaved work, your settings and whether you have Pro are stored on this phone. Deleting the app deletes them from it.',
      ],
    },
    {
      heading: 'Backups',
      paragraphs: [
        'If your phone’s own backup is on, it includes these, in your iCloud or Google account or on your computer, and so does a transfer to a new phone. You control that in the phone’s settings. The makers of Tactus can’t see it.',
        'Google’s cloud backup leaves out the sounds that you recorded or imported, and stops when your beats exceed 25 MB. Back up all, in Settings, makes one file with every beat and sound. It isn’t encrypted, and you choose where it goes.',
      ],
    },
    {
      heading: 'Purchases',
      paragraphs: [
        'The App Store or Google Play handles payment under its own privacy policy. The app learns which plan you bought and whether it is active. It never sees your name or your payment details.',
      ],
    },
    {
      heading: 'Exports',
      paragraphs: [
        'An export, a sent beat or a backup file goes only where you send it. Tactus removes its temporary copy at the first launch after a day has passed.',
      ],
    },
  ],
};

const TERMS: LegalDocument = {
  title: 'Terms of use',
  summary: 'What you make with Tactus is yours.',
  sections: [
    {
      heading: 'Your music',
      paragraphs: [
        'You may play, share and sell the beats that you make, with no royalty and no credit to Tactus. The sounds and fonts in the app remain under the licences listed in Sounds and licences.',
      ],
    },
    {
      heading: 'Free and Pro',
      paragraphs: [
        `Tactus is free with the Core kit, Bass and up to ${FREE_BEAT_LIMIT} saved beats. Pro is optional. It adds every kit and instrument, unlimited saved beats and export.`,
        'If Pro ends, no beat is deleted. Every beat still opens, plays and saves. On tracks with Pro sounds you can then change only volume and mute.',
      ],
    },
    {
      heading: 'Payment and renewal',
      paragraphs: [
        'Your App Store or Google Play account is charged the price shown when you confirm. Lifetime is a single payment.',
        'Weekly and Yearly renew automatically until you cancel in your store account. Cancel at least 24 hours before the period ends to avoid the next charge; Pro lasts until that period is over. Deleting the app or buying Lifetime does not cancel a subscription.',
        'Refunds follow the store’s policy. On a new phone with the same store account, Restore purchases brings Pro back.',
      ],
    },
    {
      heading: 'Licence and warranty',
      paragraphs: [
        'Tactus is licensed to you under the standard terms of the store that you got it from. It is provided as is, without warranty, as far as the law allows. Your rights as a consumer are not affected.',
      ],
    },
  ],
};

function createCreditSection(kind: string, credit: Credit): LegalSection {
  return {
    heading: credit.title,
    detail: `${kind} · ${LICENSES[credit.licenseId].name}`,
    paragraphs: [credit.attribution],
  };
}

const CREDITS: LegalDocument = {
  title: 'Sounds and licences',
  summary: 'Tactus is made with the work of these people.',
  sections: [
    ...SOUND_CREDITS.map(credit => createCreditSection('Sounds', credit)),
    ...FONT_CREDITS.map(credit => createCreditSection('Font', credit)),
    ...Object.values(LICENSES).map(({ name, paragraphs }) => ({
      heading: name,
      paragraphs,
    })),
  ],
};

export const LEGAL_DOCUMENTS: Record<LegalDocumentId, LegalDocument> = {
  privacy: PRIVACY,
  terms: TERMS,
  credits: CREDITS,
};

export const LEGAL_DOCUMENT_IDS: readonly LegalDocumentId[] = [
  'privacy',
  'terms',
  'credits',
];
