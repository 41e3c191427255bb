import { getErrorCode, useTranslation } from '@liasse/core';
import { signInSchema, useSignIn } from '@liasse/features';
import { Button, Screen, Stack, Text } from '@liasse/ui';
import type { ReactElement } from 'react';
import { ErrorNotice } from '../shared/ErrorNotice';
import { useZodForm } from '../shared/form';
import { OnlineButton } from '../shared/onlineOnly';
import { useBackAction } from '../shared/useBackAction';
import { CredentialFields } from './CredentialFields';
import type { AuthScreenProps } from './routes';

export function SignInScreen({ navigation }: AuthScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(signInSchema, { email: '', password: '' });
  const signIn = useSignIn();

  const submitForm = form.handleSubmit((values) =>
    signIn.mutate(values, {
      onError: (error) => {
        if (getErrorCode(error) === 'email_not_verified') navigation.navigate('CheckEmail', values);
      },
    }),
  );

  return (
    <Screen title={t('auth.signIn.title')} back={useBackAction()}>
      <Stack gap="lg">
        <Text color="textMuted">{t('auth.signIn.message')}</Text>
        <CredentialFields form={form} onSubmit={submitForm} />
        <ErrorNotice error={signIn.error} />
        <OnlineButton label={t('auth.signIn.title')} busy={signIn.isPending} onPress={submitForm} />
      </Stack>
      <Button
        variant="text"
        label={t('auth.signIn.forgotPassword')}
        onPress={() => navigation.navigate('ForgotPassword', { email: form.getValues('email') })}
      />
    </Screen>
  );
}
