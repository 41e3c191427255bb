import { getErrorCode, useTranslation } from '@liasse/core';
import { passwordChangeSchema, useChangePassword } from '@liasse/features';
import { Notice, Screen, showFlashMessage, Stack } from '@liasse/ui';
import type { ReactElement } from 'react';
import type { ScreenProps } from '../navigation/types';
import { ErrorNotice } from '../shared/ErrorNotice';
import { FormPasswordField, useZodForm } from '../shared/form';
import { OnlineButton } from '../shared/onlineOnly';
import { useBackAction } from '../shared/useBackAction';
import { useDiscardGuard } from '../shared/useDiscardGuard';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const form = useZodForm(passwordChangeSchema, { currentPassword: '', newPassword: '' });
  const { discardSheet, allowLeaving } = useDiscardGuard(form.formState.isDirty);
  const change = useChangePassword();
  const isPasswordWrong = getErrorCode(change.error) === 'account_password_incorrect';

  function finishChange(): void {
    showFlashMessage({
      message: t('settings.password.changed'),
      description: t('settings.password.sessionsEnded'),
      tone: 'success',
    });
    allowLeaving();
    navigation.goBack();
  }
  const submitForm = form.handleSubmit((values) =>
    change.mutate(values, { onSuccess: finishChange }),
  );

  return (
    <Screen
      back={useBackAction(t('settings.shortTitle'))}
      title={t('settings.password.title')}
      footer={
        <OnlineButton label={t('common.save')} busy={change.isPending} onPress={submitForm} />
      }
    >
      <Stack gap="lg">
        <FormPasswordField
          control={form.control}
          name="currentPassword"
          label={t('settings.password.current')}
          error={isPasswordWrong ? t('errors.account_password_incorrect') : undefined}
          onNext={() => form.setFocus('newPassword')}
        />
        <FormPasswordField
          control={form.control}
          name="newPassword"
          label={t('settings.password.new')}
          hint={t('auth.signUp.passwordHint')}
          autoComplete="new-password"
          returnKeyType="done"
          onSubmitEditing={() => void submitForm()}
        />
        {!isPasswordWrong && <ErrorNotice error={change.error} />}
        <Notice plain icon="shield-check" message={t('settings.password.message')} />
      </Stack>
      {discardSheet}
    </Screen>
  );
}
