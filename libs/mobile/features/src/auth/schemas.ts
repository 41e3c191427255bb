import { z } from 'zod';
import { createTextSchema } from '../textSchema';

// Each message is a translation key, which the form fields resolve.
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'common.form.required')
  .pipe(z.email({ pattern: z.regexes.unicodeEmail, error: 'auth.emailInvalid' }))
  .refine((email) => /@.+\..+/.test(email), 'auth.emailInvalid');

export const currentPasswordSchema = z
  .string()
  .min(1, 'common.form.required')
  .max(128, 'auth.passwordTooLong');

export const newPasswordSchema = z
  .string()
  .min(10, 'auth.passwordTooShort')
  .max(128, 'auth.passwordTooLong');

export const fullNameSchema = createTextSchema(200);

export const signInSchema = z.object({ email: emailSchema, password: currentPasswordSchema });

export const signUpSchema = z.object({
  fullName: fullNameSchema,
  email: emailSchema,
  password: newPasswordSchema,
});

export const passwordResetSchema = z.object({ email: emailSchema });

export const passwordCheckSchema = z.object({ password: currentPasswordSchema });

export type SignInValues = z.infer<typeof signInSchema>;
export type SignUpValues = z.infer<typeof signUpSchema>;
