import { emailSchema, newPasswordSchema } from './schemas';

it('reads an address with capitals and spaces as the clean one', () => {
  expect(emailSchema.parse(' Camille@Example.com ')).toBe('camille@example.com');
});

it.each(['camille', 'camille@example', 'camille martin@example.com'])('rejects %s', (email) => {
  expect(emailSchema.safeParse(email).error?.issues[0]?.message).toBe('auth.emailInvalid');
});

it('keeps the spaces of a password', () => {
  expect(newPasswordSchema.parse(' two words ')).toBe(' two words ');
});
