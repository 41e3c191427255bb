import { z } from 'zod';

function createTextSchema(maxLength: number): z.ZodString {
  return z.string().trim().min(1, 'common.form.required').max(maxLength, 'common.form.tooLong');
}

export const credentialsSchema = z.object({
  identifier: createTextSchema(200),
  password: z.string().min(1, 'common.form.required').max(256, 'common.form.tooLong'),
});

export const infoEntrySchema = z.object({
  label: createTextSchema(200),
  value: createTextSchema(2000),
});
