import { z } from 'zod';
import { defineStorageKey } from './typedStore';

export const languagePreference = defineStorageKey({
  scope: 'device',
  name: 'language',
  schema: z.enum(['system', 'fr', 'en']),
  defaultValue: 'system',
});

export const appearancePreference = defineStorageKey({
  scope: 'device',
  name: 'appearance',
  schema: z.enum(['system', 'light', 'dark']),
  defaultValue: 'system',
});
