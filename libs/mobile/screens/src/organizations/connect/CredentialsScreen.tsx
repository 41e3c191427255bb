import type { CredentialFieldName, InputMode, LoginCredentials } from '@liasse/api-client';
import { useLanguage, useTranslation } from '@liasse/core';
import {
  credentialsSchema,
  getConnectionIssue,
  getExceededLimit,
  useConnect,
  useConnection,
  useUpgrade,
} from '@liasse/features';
import { Monogram, Notice, Screen, Stack, Text } from '@liasse/ui';
import { useEffect, type ReactElement } from 'react';
import type { ScreenProps } from '../../navigation/types';
import { ErrorNotice } from '../../shared/ErrorNotice';
import { FormPasswordField, FormTextField, useZodForm } from '../../shared/form';
import { OnlineButton } from '../../shared/onlineOnly';
import { useBackAction } from '../../shared/useBackAction';
import { useDiscardGuard } from '../../shared/useDiscardGuard';
import { ConnectionProgress } from './ConnectionProgress';

/** Also shows the first sync, so that a refused login returns to the form as it was typed. */
export function CredentialsScreen({ route }: ScreenProps<'Credentials'>): ReactElement {
  const { organization, connectionId } = route.params;
  const { id: orgId, name } = organization;
  const { t } = useTranslation();
  const language = useLanguage();
  const back = useBackAction();
  const { showUpgrade } = useUpgrade();
  const form = useZodForm(credentialsSchema, { identifier: '', password: '' });
  const connect = useConnect();
  const connection = useConnection(connect.data?.id).data ?? connect.data;
  const isRejected = connection && getConnectionIssue(connection) === 'credentials_rejected';
  const { discardSheet } = useDiscardGuard(form.formState.isDirty && !connection);

  // Reconnect, on the progress view, navigates to this same route: show the form again.
  const { reset: resetConnect } = connect;
  useEffect(() => resetConnect(), [route.params, resetConnect]);

  function sendCredentials(credentials: LoginCredentials): void {
    connect.mutate(
      { orgId, connectionId, credentials },
      {
        onError: (error) => {
          const limit = getExceededLimit(error);
          if (limit) showUpgrade({ limit, onUpgraded: () => sendCredentials(credentials) });
        },
      },
    );
  }
  const submitForm = form.handleSubmit(sendCredentials);

  if (connection && !isRejected) return <ConnectionProgress connection={connection} />;

  function getField(fieldName: CredentialFieldName): { label: string; inputMode?: InputMode } {
    const field = organization.credentialFields.find((candidate) => candidate.name === fieldName);
    return { label: field?.label[language] ?? fieldName, inputMode: field?.inputMode };
  }

  return (
    <Screen
      title={name}
      subtitle={t('organizations.credentials.subtitle')}
      titleLeading={
        <Monogram name={organization.monogram} universe={organization.universe} size={56} />
      }
      back={back}
    >
      <Stack gap="lg">
        <Text color="textMuted">{t('organizations.credentials.message', { name })}</Text>
        {/* Autofill would offer, then overwrite, the password saved for Liasse itself. */}
        <FormTextField
          {...getField('identifier')}
          control={form.control}
          name="identifier"
          autoComplete="off"
          autoCapitalize="none"
          autoCorrect={false}
          onNext={() => form.setFocus('password')}
        />
        <FormPasswordField
          {...getField('password')}
          control={form.control}
          name="password"
          autoComplete="off"
          returnKeyType="go"
          onSubmitEditing={() => void submitForm()}
        />
        {isRejected && (
          <Notice tone="error" message={t('organizations.credentials.rejected', { name })} />
        )}
        <ErrorNotice error={connect.error} />
        <OnlineButton
          label={t('organizations.credentials.submit')}
          busy={connect.isPending}
          onPress={submitForm}
        />
        <Notice plain icon="shield-check" message={t('organizations.credentials.privacy')} />
      </Stack>
      {discardSheet}
    </Screen>
  );
}
