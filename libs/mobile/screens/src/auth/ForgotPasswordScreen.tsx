import { useTranslation } from '@liasse/core';
import { passwordResetSchema, useRequestPasswordReset } from '@liasse/features';
import { Button, EmptyState, Screen, Stack, Text } from '@liasse/ui';
import type { ReactElement } from 'react';
import { ErrorNotice } from '../shared/ErrorNotice';
import { FormEmailField, useZodForm } from '../shared/form';
import { OnlineButton } from '../shared/onlineOnly';
import { useBackAction } from '../shared/useBackAction';
import type { AuthScreenProps } from './routes';

export function ForgotPasswordScreen({ route }: AuthScreenProps<'ForgotPassword'>): ReactElement {
  const { t } = useTranslation();
  const back = useBackAction();
  const form = useZodForm(passwordResetSchema, route.params);
  const requestReset = useRequestPasswordReset();
  const submitForm = form.handleSubmit((values) => requestReset.mutate(values));

  if (requestReset.isSuccess) {
    return (
      <Screen back={back}>
        <EmptyState
          icon="mail-check"
          title={t('auth.checkEmail.title')}
          message={t('auth.forgotPassword.sent', { email: requestReset.variables.email })}
        />
        <Button label={t('auth.forgotPassword.backToSignIn')} onPress={back.onPress} />
      </Screen>
    );
  }

  return (
    <Screen title={t('auth.forgotPassword.title')} back={back}>
      <Stack gap="lg">
        <Text color="textMuted">{t('auth.forgotPassword.message')}</Text>
        <FormEmailField
          control={form.control}
          name="email"
          label={t('auth.email')}
          returnKeyType="send"
          onSubmitEditing={() => void submitForm()}
        />
        <ErrorNotice error={requestReset.error} />
        <OnlineButton
          label={t('auth.forgotPassword.submit')}
          busy={requestReset.isPending}
          onPress={submitForm}
        />
      </Stack>
    </Screen>
  );
}
