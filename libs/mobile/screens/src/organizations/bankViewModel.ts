import type { BankMonitor } from '@liasse/api-client';
import type { Language } from '@liasse/core';

export function formatBalance(
  { balance, currency }: Pick<BankMonitor, 'balance' | 'currency'>,
  language: Language,
): string {
  return new Intl.NumberFormat(language, { style: 'currency', currency }).format(Number(balance));
}

/** Null unless there are several accounts, all in one currency. */
export function formatTotalBalance(accounts: BankMonitor[], language: Language): string | null {
  const [first, ...others] = accounts;
  if (!first || others.length === 0) return null;
  if (others.some(({ currency }) => currency !== first.currency)) return null;
  const total = accounts.reduce((sum, { balance }) => sum + Number(balance), 0);
  return formatBalance({ balance: total.toFixed(4), currency: first.currency }, language);
}
