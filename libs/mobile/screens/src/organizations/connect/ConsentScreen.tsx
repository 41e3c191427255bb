import type { ConsentRequest } from '@liasse/api-client';
import { isTransientError, useErrorMessage, useTranslation } from '@liasse/core';
import {
  useCancelConsent,
  useCompleteConsent,
  useConnection,
  useEndConnection,
} from '@liasse/features';
import { EmptyState, Notice, Screen, Spinner, Stack } from '@liasse/ui';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useAppNavigation, type ScreenProps } from '../../navigation/types';
import { ConnectionStrip } from '../../shared/ConnectionStrip';
import { ConnectionProgress } from './ConnectionProgress';
import { ConsentPage } from './ConsentPage';
import { useStartConnection } from './useStartConnection';

export function ConsentScreen({ route }: ScreenProps<'Consent'>): ReactElement {
  // Starting again replaces the params of this same route.
  return <ConsentAttempt key={route.params.request.authorizationUrl} {...route.params} />;
}

interface ConsentAttemptProps {
  connectionId: string;
  request: ConsentRequest;
  isNewConnection: boolean;
}

function ConsentAttempt({
  connectionId,
  request,
  isNewConnection,
}: ConsentAttemptProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const getErrorMessage = useErrorMessage();
  const complete = useCompleteConsent(connectionId);
  const cancel = useCancelConsent(connectionId);
  const endConnection = useEndConnection(connectionId);
  const { startConnection, pendingOrgId } = useStartConnection();
  const connection = useConnection(connectionId).data ?? complete.data;

  // If this request fails, the sheet offers to continue the consent.
  const abandonConsent = useEffectEvent(() => {
    if (complete.isSuccess || complete.isPending) return;
    if (isNewConnection) endConnection.mutate({ kind: 'remove', shouldDeleteDocuments: false });
    else cancel.mutate();
  });
  useEffect(() => navigation.addListener('beforeRemove', () => abandonConsent()), [navigation]);

  if (complete.isSuccess && connection) return <ConnectionProgress connection={connection} />;

  const canResend = isTransientError(complete.error);

  function retryConsent(): void {
    if (canResend && complete.variables) complete.mutate(complete.variables);
    else if (connection) startConnection({ orgId: connection.orgId, connectionId });
  }

  return (
    <Screen
      scroll={!complete.isIdle}
      cancel={{ label: t('common.cancel'), onPress: () => navigation.goBack() }}
      barTitle={connection?.orgName}
      banner={<ConnectionStrip />}
      footer={<Notice plain icon="shield-check" message={t('organizations.consent.privacy')} />}
    >
      {complete.isIdle && <ConsentPage request={request} onResponse={complete.mutate} />}
      {complete.isPending && (
        <Stack fill justify="center">
          <Spinner size="large" label={t('common.loading')} />
        </Stack>
      )}
      {complete.isError && (
        <EmptyState
          icon="shield-alert"
          tone="error"
          title={t('organizations.consent.failedTitle')}
          message={
            canResend ? getErrorMessage(complete.error) : t('organizations.consent.expiredMessage')
          }
          action={{
            label: t('common.retry'),
            busy: pendingOrgId !== undefined,
            onPress: retryConsent,
          }}
        />
      )}
    </Screen>
  );
}
