import { usePlatform, useTranslation } from '@liasse/core';
import { createShareCode } from '@liasse/features';
import { Card, SwitchRow } from '@liasse/ui';
import { memo, type ReactElement } from 'react';
import { FormTextField, useFormField } from '../../shared/form';
import type { ShareFieldsProps } from './types';

export const CodeFields = memo(function CodeFields({ control }: ShareFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { cryptography } = usePlatform();
  const hasCode = useFormField({ control, name: 'hasCode' });
  const code = useFormField({ control, name: 'code' });
  const isEnabled = hasCode.value === true;

  return (
    <Card>
      <SwitchRow
        icon={isEnabled ? 'lock' : 'lock-open'}
        title={t('shares.composer.code')}
        subtitle={t(isEnabled ? 'shares.composer.codeOnHint' : 'shares.composer.codeOffHint')}
        value={isEnabled}
        onValueChange={hasCode.onChange}
        footer={
          isEnabled && (
            <FormTextField
              control={control}
              name="code"
              label={t('shares.composer.codeField')}
              hideLabel
              code
              inputMode="numeric"
              autoComplete="off"
              selectTextOnFocus
              trailingAction={{
                icon: 'refresh-cw',
                label: t('shares.composer.newCode'),
                onPress: () => code.onChange(createShareCode(cryptography)),
              }}
            />
          )
        }
      />
    </Card>
  );
});
