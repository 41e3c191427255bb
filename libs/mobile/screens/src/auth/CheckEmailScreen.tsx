import { getErrorCode, useTranslation } from '@liasse/core';
import { useResendVerification, useSignIn } from '@liasse/features';
import { Button, EmptyState, Notice, Screen, showFlashMessage, Text } from '@liasse/ui';
import type { ReactElement } from 'react';
import { ErrorNotice } from '../shared/ErrorNotice';
import { OnlineButton, useRequireOnline } from '../shared/onlineOnly';
import { useBackAction } from '../shared/useBackAction';
import type { AuthScreenProps } from './routes';
import { useSignInLink } from './useSignInLink';

export function CheckEmailScreen({ route }: AuthScreenProps<'CheckEmail'>): ReactElement {
  const { email } = route.params;
  const { t } = useTranslation();
  const requireOnline = useRequireOnline();
  const signIn = useSignIn();
  const resend = useResendVerification();

  function continueToSafe(): void {
    resend.reset();
    signIn.mutate(route.params);
  }

  function resendLink(): void {
    const message = t('auth.checkEmail.resent');
    signIn.reset();
    resend.mutate({ email }, { onSuccess: () => showFlashMessage({ message, tone: 'success' }) });
  }

  useSignInLink(continueToSafe);

  return (
    <Screen back={useBackAction()}>
      <EmptyState
        icon="mail"
        title={t('auth.checkEmail.title')}
        message={t('auth.checkEmail.message', { email })}
      />
      {getErrorCode(signIn.error) === 'email_not_verified' ? (
        <Notice tone="warning" message={t('auth.checkEmail.notVerified')} />
      ) : (
        <ErrorNotice error={signIn.error ?? resend.error} />
      )}
      <Text variant="caption" color="textMuted" align="center">
        {t('auth.checkEmail.hint')}
      </Text>
      <OnlineButton label={t('common.continue')} busy={signIn.isPending} onPress={continueToSafe} />
      <Button
        variant="secondary"
        label={t('auth.checkEmail.resend')}
        busy={resend.isPending}
        onPress={requireOnline(resendLink)}
      />
    </Screen>
  );
}
