import type { Connection } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { useAccount, useDocuments, useNotificationPermission } from '@liasse/features';
import {
  Button,
  Card,
  Heading,
  Icon,
  Monogram,
  Notice,
  Screen,
  Section,
  Spinner,
  Stack,
  Text,
  useAnnouncement,
  useHaptics,
  useTheme,
} from '@liasse/ui';
import { useEffect, useState, type ReactElement } from 'react';
import { DocumentRow } from '../../documents/DocumentRow';
import { useAppNavigation } from '../../navigation/types';
import { ConnectionStrip } from '../../shared/ConnectionStrip';
import { BankAccounts } from '../BankAccounts';
import { ConnectionNotice } from '../ConnectionNotice';
import { useConnectionActions } from '../useConnectionActions';
import { getProgress, type ProgressStep } from './progressViewModel';
import { useFinishConnection } from './useStartConnection';

const PREVIEW_DOCUMENT_COUNT = 3;

export function ConnectionProgress({ connection }: { connection: Connection }): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const navigation = useAppNavigation();
  const playHaptic = useHaptics();
  const actions = useConnectionActions(connection);
  const finishConnection = useFinishConnection();
  const [initialDocumentCount] = useState(connection.documentCount);
  const { phase, title, message, steps } = getProgress(connection, initialDocumentCount, t);
  const documents = (useDocuments().data ?? [])
    .filter(({ connectionId }) => connectionId === connection.id)
    .slice(0, PREVIEW_DOCUMENT_COUNT);

  useAnnouncement(title);
  useEffect(() => {
    if (phase === 'done') playHaptic?.('success');
  }, [phase, playHaptic]);

  return (
    <Screen
      banner={<ConnectionStrip />}
      footer={
        <Button
          variant={phase === 'done' ? 'primary' : 'secondary'}
          label={
            phase === 'running'
              ? t('organizations.progress.background')
              : t('organizations.progress.open', { name: connection.orgName })
          }
          onPress={() => finishConnection(connection)}
        />
      }
    >
      <Stack align="center" style={{ paddingTop: spacing.xxl, paddingBottom: spacing.md }}>
        <Monogram name={connection.monogram} universe={connection.universe} size={72} />
        <Heading level={1} variant="headline" align="center">
          {title}
        </Heading>
        {message && (
          <Text variant="small" color="textMuted" align="center">
            {message}
          </Text>
        )}
      </Stack>
      <ConnectionNotice connection={connection} actions={actions} />
      {steps.length > 0 && (
        <Card padded>
          {steps.map((step, index) => (
            <StepRow key={index} {...step} />
          ))}
        </Card>
      )}
      <BankAccounts title={t('organizations.bank.accounts')} accounts={connection.bankAccounts} />
      {documents.length > 0 && (
        <Section title={t('organizations.progress.latest')}>
          <Card>
            {documents.map((document) => (
              <DocumentRow
                key={document.id}
                document={document}
                onPress={() => navigation.navigate('DocumentViewer', { documentId: document.id })}
              />
            ))}
          </Card>
        </Section>
      )}
      {phase === 'done' && <NotificationOffer />}
    </Screen>
  );
}

function NotificationOffer(): ReactElement | null {
  const { t } = useTranslation();
  const { permission, requestPermission } = useNotificationPermission();
  const isEnabled = useAccount().data?.isDocumentNotificationEnabled;
  if (!isEnabled || permission !== 'undetermined') return null;

  return (
    <Notice
      tone="primary"
      icon="bell-ring"
      message={t('organizations.notification.offer')}
      action={{ label: t('reminders.permission.allow'), onPress: () => void requestPermission() }}
    />
  );
}

function StepRow({ label, status }: ProgressStep): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack direction="row">
      {status === 'running' && <Spinner label={t('common.loading')} />}
      {status === 'done' && <Icon name="circle-check" color="success" label={t('common.done')} />}
      {status === 'waiting' && <Icon name="clock" color="textMuted" />}
      <Stack fill>
        <Text weight="medium" color={status === 'waiting' ? 'textMuted' : 'text'}>
          {label}
        </Text>
      </Stack>
    </Stack>
  );
}
