import { useAccountScope, useRuntime, useTranslation } from '@liasse/core';
import { passwordCheckSchema, useVerifyPassword } from '@liasse/features';
import { Button, Sheet, Text } from '@liasse/ui';
import type { ReactElement } from 'react';
import { ErrorNotice } from '../shared/ErrorNotice';
import { FormPasswordField, useZodForm } from '../shared/form';
import { OnlineButton } from '../shared/onlineOnly';

interface ForgotPinSheetProps {
  visible: boolean;
  onClose: () => void;
  onVerified: () => void;
}

export function ForgotPinSheet({ onVerified, ...sheetProps }: ForgotPinSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps} title={t('lock.forgotPin')} closeLabel={t('common.close')}>
      <PasswordForm onVerified={onVerified} />
    </Sheet>
  );
}

/** Mounted only while the sheet is open, so that the typed password does not outlive it. */
function PasswordForm({ onVerified }: { onVerified: () => void }): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccountScope();
  const { session } = useRuntime();
  const form = useZodForm(passwordCheckSchema, { password: '' });
  const verify = useVerifyPassword();
  const submitForm = form.handleSubmit((values) =>
    verify.mutate(values, { onSuccess: onVerified }),
  );

  return (
    <>
      <Text variant="small" color="textMuted">
        {t('lock.forgotPinMessage', { email })}
      </Text>
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        returnKeyType="go"
        onSubmitEditing={() => void submitForm()}
      />
      <ErrorNotice error={verify.error} />
      <OnlineButton label={t('common.continue')} busy={verify.isPending} onPress={submitForm} />
      <Button
        variant="text"
        label={t('auth.signOut.confirm')}
        onPress={() => void session.signOut('pin_forgotten')}
      />
    </>
  );
}
