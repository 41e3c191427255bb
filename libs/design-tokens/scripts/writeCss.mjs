import { writeFileSync } from 'node:fs';
import { URL } from 'node:url';

import { createJiti } from 'jiti';

const { formatTokensCss, TOKENS_CSS_PATH } = await createJiti(import.meta.url).import('../src/css');

writeFileSync(new URL(`../../../${TOKENS_CSS_PATH}`, import.meta.url), formatTokensCss());
