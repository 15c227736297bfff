// Regenerates the stores' copy of the privacy policy from the text that the app shows.
import { writeFileSync } from 'node:fs';

import { LANGUAGES } from '@/domain/text/language';

import { getPolicyPath, renderPolicyPage } from './privacyPolicyPage';

for (const language of LANGUAGES)
  writeFileSync(getPolicyPath(language), renderPolicyPage(language));
