import { formatShareRecipient } from './shareLabels';

describe('formatShareRecipient', () => {
  it('writes a French number in pairs', () => {
    expect(formatShareRecipient('+33612345678').split('\u00a0').join(' ')).toBe('06 12 34 56 78');
  });

  it.each(['+32470123456', 'agence@example.com'])('leaves %s unchanged', (recipient) => {
    expect(formatShareRecipient(recipient)).toBe(recipient);
  });
});
