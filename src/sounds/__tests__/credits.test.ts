import { readFileSync } from 'node:fs';
import path from 'node:path';

import { FONT_CREDITS, LICENSES, SOUND_CREDITS } from '../credits';

const NOTICES = readFileSync(
  path.join(__dirname, '../../../THIRD_PARTY_NOTICES.md'),
  'utf8',
);

it.each([...SOUND_CREDITS, ...FONT_CREDITS])(
  'credits $title in THIRD_PARTY_NOTICES.md as the app does',
  ({ title, attribution, licenseId }) => {
    expect(NOTICES).toContain(`### ${title}\n\n${attribution}`);
    expect(NOTICES).toContain(`### ${LICENSES[licenseId].name}`);
  },
);
