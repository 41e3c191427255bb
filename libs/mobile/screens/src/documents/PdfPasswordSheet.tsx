import { useTranslation } from '@liasse/core';
import { TextPromptSheet, type TextPromptSheetProps } from '@liasse/ui';
import type { ReactElement } from 'react';

const MAX_PASSWORD_LENGTH = 256;

type PdfPasswordSheetProps = Pick<
  TextPromptSheetProps,
  'visible' | 'onClose' | 'subtitle' | 'submitLabel' | 'onSubmit' | 'busy' | 'error'
>;

export function PdfPasswordSheet(props: PdfPasswordSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TextPromptSheet
      {...props}
      title={t('documents.locked.promptTitle')}
      message={t('documents.locked.promptMessage')}
      closeLabel={t('common.close')}
      field={{
        label: t('documents.locked.password'),
        autoComplete: 'off',
        maxLength: MAX_PASSWORD_LENGTH,
        secure: {
          showLabel: t('common.form.showPassword'),
          hideLabel: t('common.form.hidePassword'),
        },
      }}
    />
  );
}
