import { useTranslation } from '@liasse/core';
import type { ReactElement } from 'react';
import type { Path, UseFormReturn } from 'react-hook-form';
import { FormEmailField, FormPasswordField } from '../shared/form';

interface Credentials {
  email: string;
  password: string;
}

interface CredentialFieldsProps<Input extends Credentials, Output> {
  form: UseFormReturn<Input, unknown, Output>;
  isNewAccount?: boolean;
  onSubmit: () => unknown;
}

export function CredentialFields<Input extends Credentials, Output>({
  form,
  isNewAccount = false,
  onSubmit,
}: CredentialFieldsProps<Input, Output>): ReactElement {
  const { t } = useTranslation();
  const passwordName = 'password' as Path<Input>;

  return (
    <>
      <FormEmailField
        control={form.control}
        name={'email' as Path<Input>}
        label={t('auth.email')}
        autoComplete={isNewAccount ? 'email' : 'username'}
        onNext={() => form.setFocus(passwordName)}
      />
      <FormPasswordField
        control={form.control}
        name={passwordName}
        label={t('auth.password')}
        hint={isNewAccount ? t('auth.signUp.passwordHint') : undefined}
        autoComplete={isNewAccount ? 'new-password' : 'current-password'}
        returnKeyType="go"
        onSubmitEditing={() => onSubmit()}
      />
    </>
  );
}
