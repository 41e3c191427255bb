import { createNativeServices } from './createNativeServices';
import { registerApp } from './registerApp';

// Validated by metro.config.js and inlined by babel.config.js.
declare const process: {
  env: Record<'LIASSE_API_ORIGIN' | 'LIASSE_TERMS_URL' | 'LIASSE_PRIVACY_URL', string>;
};

registerApp({
  ...createNativeServices(process.env.LIASSE_API_ORIGIN),
  legalUrls: { terms: process.env.LIASSE_TERMS_URL, privacy: process.env.LIASSE_PRIVACY_URL },
  billing: null,
});
