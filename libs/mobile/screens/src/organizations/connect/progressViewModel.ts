import type { Connection } from '@liasse/api-client';
import type { TFunction } from '@liasse/core';

export interface ProgressStep {
  label: string;
  status: 'waiting' | 'running' | 'done';
}

export interface ProgressModel {
  phase: 'running' | 'done' | 'stopped';
  title: string;
  /** Omitted when stopped: the connection's notice explains why. */
  message?: string;
  steps: ProgressStep[];
}

/** `initialDocumentCount` is the connection's count before this sync, as when reconnecting. */
export function getProgress(
  connection: Connection,
  initialDocumentCount: number,
  t: TFunction,
): ProgressModel {
  const { orgName: name, documentCount, bankAccounts } = connection;
  const isBank = connection.connectorKind === 'bank';
  const signedInStep = { label: t('organizations.progress.signedIn'), status: 'done' } as const;
  const resultLabel = isBank
    ? t('organizations.bank.accountCount', { count: bankAccounts.length })
    : t('organizations.progress.documentCount', { count: documentCount });

  if (connection.isSyncing) {
    const collectLabel = t(`organizations.progress.${isBank ? 'readAccounts' : 'collect'}`);
    return {
      phase: 'running',
      title: t('organizations.progress.runningTitle', { name }),
      message: t('organizations.progress.runningMessage'),
      steps:
        documentCount > initialDocumentCount
          ? [signedInStep, { label: resultLabel, status: 'running' }]
          : [
              { label: t('organizations.progress.signIn'), status: 'running' },
              { label: collectLabel, status: 'waiting' },
            ],
    };
  }
  if (connection.state !== 'active' || connection.lastError) {
    return {
      phase: 'stopped',
      title: t('organizations.progress.stoppedTitle', { name }),
      steps: [],
    };
  }
  return {
    phase: 'done',
    title: t('organizations.progress.doneTitle', { name }),
    message: t(`organizations.progress.${isBank ? 'doneBankMessage' : 'doneMessage'}`),
    steps: [signedInStep, { label: resultLabel, status: 'done' }],
  };
}
