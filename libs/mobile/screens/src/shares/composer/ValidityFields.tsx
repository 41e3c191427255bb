import { useCurrentTime, useFormatters, useTranslation } from '@liasse/core';
import { getShareDayRange, getShareExpiryTime, SHARE_VALIDITIES } from '@liasse/features';
import { Field, Section, SegmentedControl, Stack } from '@liasse/ui';
import { memo, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormDateField, useFormField } from '../../shared/form';
import type { ShareFieldsProps } from './types';

export const ValidityFields = memo(function ValidityFields({
  control,
}: ShareFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const currentTime = useCurrentTime();
  const { onChange, error } = useFormField({ control, name: 'validity' });
  const [validity, lastDay] = useWatch({ control, name: ['validity', 'lastDay'] });
  const isCustom = validity === 'custom';
  const expiryTime = getShareExpiryTime({ validity, lastDay }, currentTime);
  const expiryText = t('shares.composer.until', {
    date: formatDate(expiryTime, 'longWeekday'),
    time: formatTime(expiryTime),
  });
  const label = t('shares.composer.validFor');

  return (
    <Section title={label}>
      <Stack gap="sm">
        <Field label={label} hideLabel hint={isCustom ? undefined : expiryText} error={error}>
          <SegmentedControl
            label={label}
            options={SHARE_VALIDITIES.map((value) => ({
              value,
              label:
                value === 'custom'
                  ? t('shares.composer.custom')
                  : t('shares.composer.dayCount', { count: Number(value) }),
            }))}
            value={validity}
            onChange={onChange}
          />
        </Field>
        {isCustom && (
          <FormDateField
            control={control}
            name="lastDay"
            label={t('shares.composer.lastDay')}
            hideLabel
            hint={lastDay ? expiryText : t('shares.composer.lastDayHint')}
            {...getShareDayRange(currentTime)}
          />
        )}
      </Stack>
    </Section>
  );
});
