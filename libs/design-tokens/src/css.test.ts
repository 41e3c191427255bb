/// <reference types="node" />
import { readFileSync } from 'node:fs';
import { resolve } from 'node:path';

import { formatTokensCss, TOKENS_CSS_PATH } from './css';

test('the committed tokens.css matches the tokens', () => {
  const committedCss = readFileSync(resolve(__dirname, '../../..', TOKENS_CSS_PATH), 'utf8');

  expect(committedCss).toBe(formatTokensCss());
});

test('dark colours are declared in kebab case under the dark media query', () => {
  const [, darkRules] = formatTokensCss().split('@media (prefers-color-scheme: dark)');

  expect(darkRules).toContain('--color-text-muted: #94a1b7;');
});
