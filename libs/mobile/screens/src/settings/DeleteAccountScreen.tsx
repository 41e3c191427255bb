import { getErrorCode, useAccountScope, usePlatform, useTranslation } from '@liasse/core';
import { passwordCheckSchema, useAccount, useDeleteAccount } from '@liasse/features';
import {
  Button,
  Card,
  ListRow,
  Notice,
  Screen,
  Section,
  Sheet,
  showFlashMessage,
  Text,
} from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import type { ScreenProps } from '../navigation/types';
import { ErrorNotice } from '../shared/ErrorNotice';
import { FormPasswordField, useZodForm } from '../shared/form';
import { OnlineButton } from '../shared/onlineOnly';
import { useBackAction } from '../shared/useBackAction';
import { SUBSCRIPTION_URLS } from './planViewModel';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactElement {
  const { t } = useTranslation();
  const { links } = usePlatform();
  const subscription = useAccount().data?.subscription;
  const [isConfirming, setIsConfirming] = useState(false);
  const closeSheet = (): void => setIsConfirming(false);

  return (
    <Screen
      back={useBackAction(t('settings.shortTitle'))}
      title={t('settings.deletion.title')}
      footer={
        <OnlineButton
          variant="destructive"
          label={t('settings.deletion.title')}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <Notice
        tone="primary"
        icon="file-archive"
        title={t('settings.deletion.exportTitle')}
        message={t('settings.deletion.exportMessage')}
        action={{ label: t('settings.export.title'), onPress: () => navigation.navigate('Export') }}
      />
      <Notice
        tone={subscription ? 'warning' : 'neutral'}
        icon="credit-card"
        message={t('settings.deletion.subscription')}
        action={
          subscription
            ? {
                label: t('settings.plan.manage'),
                onPress: () => void links.openUrl(SUBSCRIPTION_URLS[subscription.store]),
              }
            : undefined
        }
      />
      <Section title={t('settings.deletion.consequences')}>
        <Card>
          <ListRow
            icon="log-out"
            title={t('settings.deletion.access')}
            subtitle={t('settings.deletion.immediately')}
          />
          <ListRow
            icon="link-2-off"
            title={t('settings.deletion.shares')}
            subtitle={t('settings.deletion.immediately')}
          />
          <ListRow
            icon="trash"
            title={t('settings.deletion.erasure')}
            subtitle={t('settings.deletion.erasureDelay')}
          />
        </Card>
      </Section>
      <Sheet
        visible={isConfirming}
        onClose={closeSheet}
        closeLabel={t('common.close')}
        title={t('settings.deletion.confirmTitle')}
      >
        <DeletionForm onCancel={closeSheet} />
      </Sheet>
    </Screen>
  );
}

/** Mounted only while the sheet is open, so that the typed password does not outlive it. */
function DeletionForm({ onCancel }: { onCancel: () => void }): ReactElement {
  const { t } = useTranslation();
  const { email } = useAccountScope();
  const form = useZodForm(passwordCheckSchema, { password: '' });
  const deletion = useDeleteAccount(() =>
    showFlashMessage({ message: t('settings.deletion.done'), tone: 'success' }),
  );
  const isPasswordWrong = getErrorCode(deletion.error) === 'account_password_incorrect';

  return (
    <>
      <Text variant="small" color="textMuted">
        {t('settings.deletion.confirmMessage', { email })}
      </Text>
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('auth.password')}
        error={isPasswordWrong ? t('errors.account_password_incorrect') : undefined}
      />
      {!isPasswordWrong && <ErrorNotice error={deletion.error} />}
      <OnlineButton
        variant="destructive"
        label={t('settings.deletion.confirm')}
        busy={deletion.isPending}
        onPress={form.handleSubmit((values) => deletion.mutate(values))}
      />
      <Button
        variant="secondary"
        label={t('common.cancel')}
        disabled={deletion.isPending}
        onPress={onCancel}
      />
    </>
  );
}
