import type { PlatformServices } from '@liasse/core';

export const legalUrls: PlatformServices['legalUrls'] = {
  terms: 'https://example.com/terms',
  privacy: 'https://example.com/privacy',
};
