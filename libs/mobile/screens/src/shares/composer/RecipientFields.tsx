import { useTranslation } from '@liasse/core';
import { formatShareRecipient, useShareOptions } from '@liasse/features';
import { OptionSheet, Section, SegmentedControl, Stack, Text } from '@liasse/ui';
import { memo, useState, type ReactElement } from 'react';
import { FormEmailField, FormTextField, useFormField } from '../../shared/form';
import type { ShareFieldsProps } from './types';

const MODES = ['link', 'contact'] as const;
const CHANNELS = ['email', 'sms'] as const;

export const RecipientFields = memo(function RecipientFields({
  control,
}: ShareFieldsProps): ReactElement {
  const { t } = useTranslation();
  const mode = useFormField({ control, name: 'mode' });

  return (
    <>
      <Stack gap="sm">
        <SegmentedControl
          label={t('shares.composer.mode')}
          options={MODES.map((value) => ({ value, label: t(`shares.mode.${value}`) }))}
          value={mode.value}
          onChange={mode.onChange}
        />
        {mode.value === 'link' && (
          <Text variant="caption" color="textMuted">
            {t('shares.composer.linkHint')}
          </Text>
        )}
      </Stack>
      {mode.value === 'contact' && <ContactFields control={control} />}
    </>
  );
});

function ContactFields({ control }: ShareFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { data: options } = useShareOptions();
  const channel = useFormField({ control, name: 'channel' });
  const email = useFormField({ control, name: 'email' });
  const phoneNumber = useFormField({ control, name: 'phoneNumber' });
  const [isRecentOpen, setIsRecentOpen] = useState(false);
  const isEmail = channel.value === 'email';
  const recipient = isEmail ? email : phoneNumber;
  const recentRecipients = (options?.recentRecipients ?? [])
    .filter((recent) => recent.channel === channel.value)
    .map((recent) => formatShareRecipient(recent.recipient));
  const recentLabel = t('shares.composer.recentRecipients');
  const fieldProps = {
    control,
    hideLabel: true,
    // Autofill would offer the user's own address and number.
    autoComplete: 'off',
    trailingAction:
      recentRecipients.length > 0
        ? ({ icon: 'contact', label: recentLabel, onPress: () => setIsRecentOpen(true) } as const)
        : undefined,
  } as const;

  return (
    <Section title={t('shares.composer.sendBy')}>
      <Stack gap="sm">
        <SegmentedControl
          label={t('shares.composer.sendBy')}
          options={CHANNELS.map((value) => ({ value, label: t(`shares.channel.${value}`) }))}
          value={channel.value}
          onChange={channel.onChange}
        />
        {isEmail ? (
          <FormEmailField
            {...fieldProps}
            name="email"
            label={t('shares.composer.email')}
            placeholder={t('shares.composer.email')}
          />
        ) : (
          <FormTextField
            {...fieldProps}
            name="phoneNumber"
            inputMode="tel"
            label={t('shares.composer.phoneNumber')}
            placeholder={t('shares.composer.phoneNumber')}
            hint={options?.canSendSms === false ? t('shares.composer.manualSmsHint') : undefined}
          />
        )}
      </Stack>
      <OptionSheet
        visible={isRecentOpen}
        onClose={() => setIsRecentOpen(false)}
        title={recentLabel}
        closeLabel={t('common.close')}
        options={recentRecipients.map((value) => ({ value, label: value }))}
        value={recipient.value}
        onSelect={recipient.onChange}
      />
    </Section>
  );
}
