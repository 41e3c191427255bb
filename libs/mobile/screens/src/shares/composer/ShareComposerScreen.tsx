import type { Share } from '@liasse/api-client';
import { getErrorCode, usePlatform, useTranslation } from '@liasse/core';
import {
  createShareCode,
  createShareFormDefaults,
  getShareFieldError,
  shareFormSchema,
  useCreateShare,
  type ShareFormValues,
} from '@liasse/features';
import { Notice, Screen, useHaptics } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { ScreenProps } from '../../navigation/types';
import { ErrorNotice } from '../../shared/ErrorNotice';
import { useZodForm } from '../../shared/form';
import { OnlineButton } from '../../shared/onlineOnly';
import { useDiscardGuard } from '../../shared/useDiscardGuard';
import { useShareLinkActions } from '../useShareLinkActions';
import { CodeFields } from './CodeFields';
import { DocumentsField } from './DocumentsField';
import { RecipientFields } from './RecipientFields';
import { ValidityFields } from './ValidityFields';

export function ShareComposerScreen({
  route,
  navigation,
}: ScreenProps<'ShareComposer'>): ReactElement {
  const { t } = useTranslation();
  const { cryptography } = usePlatform();
  const playHaptic = useHaptics();
  const { openSmsComposer } = useShareLinkActions();
  const [defaultValues] = useState(() =>
    createShareFormDefaults(route.params.documentIds, createShareCode(cryptography)),
  );
  const { control, handleSubmit, setError } = useZodForm(shareFormSchema, defaultValues);
  const [mode, channel, email, phoneNumber, code] = useWatch({
    control,
    name: ['mode', 'channel', 'email', 'phoneNumber', 'code'],
  });
  const hasTypedText = Boolean(email || phoneNumber) || code !== defaultValues.code;
  const { discardSheet, allowLeaving } = useDiscardGuard(hasTypedText);
  const { mutate: createShare, isPending, error, variables } = useCreateShare();
  const isFieldError = getShareFieldError(error, variables?.channel ?? channel) !== null;

  function showResult(share: Share, values: ShareFormValues): void {
    playHaptic?.('success');
    allowLeaving();
    navigation.replace('ShareDetails', {
      shareId: share.id,
      creation: { code: values.hasCode ? values.code : null },
    });
    if (share.deliveryState === 'manual') openSmsComposer(share);
  }

  function showFieldError(failure: Error, values: ShareFormValues): void {
    const fieldError = getShareFieldError(failure, values.channel);
    if (fieldError) setError(fieldError.name, fieldError, { shouldFocus: true });
  }

  const submitForm = handleSubmit((values) =>
    createShare(values, { onSuccess: showResult, onError: showFieldError }),
  );

  return (
    <Screen
      cancel={{ label: t('common.cancel'), onPress: () => navigation.goBack() }}
      barTitle={t('shares.composer.title')}
      footer={
        <>
          {getErrorCode(error) === 'rate_limited' ? (
            <Notice tone="error" message={t('shares.composer.rateLimited')} />
          ) : (
            <ErrorNotice error={isFieldError ? null : error} />
          )}
          <OnlineButton
            label={t(mode === 'link' ? 'shares.composer.createLink' : 'shares.composer.send')}
            busy={isPending}
            onPress={() => void submitForm()}
          />
        </>
      }
    >
      <DocumentsField control={control} />
      <RecipientFields control={control} />
      <ValidityFields control={control} />
      <CodeFields control={control} />
      {discardSheet}
    </Screen>
  );
}
