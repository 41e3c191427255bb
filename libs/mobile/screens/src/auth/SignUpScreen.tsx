import { useTranslation } from '@liasse/core';
import { signUpSchema, useSignUp } from '@liasse/features';
import { Screen, Stack, Text } from '@liasse/ui';
import type { ReactElement } from 'react';
import { ErrorNotice } from '../shared/ErrorNotice';
import { FormTextField, useZodForm } from '../shared/form';
import { LegalLinks } from '../shared/LegalLinks';
import { OnlineButton } from '../shared/onlineOnly';
import { useBackAction } from '../shared/useBackAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';
import { CredentialFields } from './CredentialFields';
import type { AuthScreenProps } from './routes';

export function SignUpScreen({ navigation }: AuthScreenProps<'SignUp'>): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(signUpSchema, { fullName: '', email: '', password: '' });
  const signUp = useSignUp();
  const { discardSheet } = useDiscardGuard(form.formState.isDirty && !signUp.isSuccess);

  const submitForm = form.handleSubmit(({ fullName, ...credentials }) =>
    signUp.mutate(
      { fullName, ...credentials },
      { onSuccess: () => navigation.navigate('CheckEmail', credentials) },
    ),
  );

  return (
    <Screen title={t('auth.signUp.title')} back={useBackAction()}>
      <Stack gap="lg">
        <Text color="textMuted">{t('auth.signUp.message')}</Text>
        <FormTextField
          control={form.control}
          name="fullName"
          label={t('auth.signUp.fullName')}
          hint={t('auth.signUp.fullNameHint')}
          autoComplete="name"
          autoCapitalize="words"
          onNext={() => form.setFocus('email')}
        />
        <CredentialFields isNewAccount form={form} onSubmit={submitForm} />
        <ErrorNotice error={signUp.error} />
        <OnlineButton
          label={t('auth.signUp.submit')}
          busy={signUp.isPending}
          onPress={submitForm}
        />
      </Stack>
      <LegalLinks />
      {discardSheet}
    </Screen>
  );
}
