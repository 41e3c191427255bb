import { z } from 'zod';
import { createRequiredTextSchema } from '../textSchema';

export const credentialsSchema = z.object({
  identifier: createRequiredTextSchema(200),
  password: z.string().min(1, 'common.form.required').max(256, 'common.form.tooLong'),
});

export const infoEntrySchema = z.object({
  label: createRequiredTextSchema(200),
  value: createRequiredTextSchema(2000),
});
