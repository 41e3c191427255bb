import type { BankMonitor } from '@liasse/api-client';
import { useFormatters, useLanguage, useTranslation } from '@liasse/core';
import { Card, ListRow, Section, Text } from '@liasse/ui';
import type { ReactElement } from 'react';
import { formatBalance } from './bankViewModel';

interface BankAccountsProps {
  title: string;
  accounts: BankMonitor[];
}

export function BankAccounts({ title, accounts }: BankAccountsProps): ReactElement | null {
  const { t } = useTranslation();
  const language = useLanguage();
  const { formatRelativeTime } = useFormatters();
  if (accounts.length === 0) return null;

  return (
    <Section title={title}>
      <Card>
        {accounts.map((account) => (
          <ListRow
            key={account.id}
            title={account.accountLabel}
            subtitle={account.ibanMasked}
            trailing={
              <Text weight="semibold" color={Number(account.balance) < 0 ? 'error' : 'text'}>
                {formatBalance(account, language)}
              </Text>
            }
          >
            <Text variant="caption" color="textMuted">
              {t('organizations.bank.readAt', { time: formatRelativeTime(account.updatedAt) })}
            </Text>
          </ListRow>
        ))}
      </Card>
    </Section>
  );
}
