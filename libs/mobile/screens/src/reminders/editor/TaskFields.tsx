import { TaskKind } from '@liasse/api-client';
import { useTranslation } from '@liasse/core';
import { useConnections, type TaskFormValues } from '@liasse/features';
import { Field, IconTile, Monogram, OptionSheet, SegmentedControl, SelectField } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { TimeField } from '../../shared/dateFields';
import { FormDateField, useFormField } from '../../shared/form';

export interface TaskFieldProps {
  control: Control<TaskFormValues, unknown, TaskFormValues>;
}

export function KindField({ control }: TaskFieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useFormField({ control, name: 'kind' });
  const label = t('reminders.editor.kind');
  const options = Object.values(TaskKind).map((kind) => ({
    value: kind,
    label: t(`reminders.kinds.${kind}`),
  }));

  return (
    <Field label={label}>
      <SegmentedControl label={label} options={options} value={value ?? ''} onChange={onChange} />
    </Field>
  );
}

export function DueFields({
  control,
  isProcedureDate,
}: TaskFieldProps & { isProcedureDate: boolean }): ReactElement {
  const { t } = useTranslation();
  const [kind, date] = useWatch({ control, name: ['kind', 'date'] });
  const { value, onChange, error } = useFormField({ control, name: 'time' });
  const isAppointment = kind === 'appointment';

  return (
    <>
      <FormDateField
        control={control}
        name="date"
        label={t('reminders.task.date')}
        hint={isProcedureDate ? t('reminders.editor.procedureDateHint') : undefined}
        clearable={kind === 'task'}
      />
      {date && (isAppointment || !isProcedureDate) && (
        <TimeField
          label={t('reminders.editor.time')}
          placeholder={t(isAppointment ? 'common.form.chooseTime' : 'reminders.editor.anyTime')}
          clearable={!isAppointment}
          value={value}
          onChange={onChange}
          error={error}
        />
      )}
    </>
  );
}

export function OrganizationField({ control }: TaskFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: connections = [] } = useConnections();
  const { value, onChange } = useFormField({ control, name: 'connectionId' });
  const [isOpen, setIsOpen] = useState(false);
  const label = t('reminders.task.organization');
  const options = [
    { value: null, label: t('reminders.editor.noOrganization'), leading: <IconTile icon="ban" /> },
    ...connections
      .map(({ id, orgName, monogram, universe }) => ({
        value: id,
        label: orgName,
        leading: <Monogram name={monogram} universe={universe} />,
      }))
      .sort((first, second) => first.label.localeCompare(second.label)),
  ];

  if (connections.length === 0) return null;
  return (
    <>
      <SelectField
        label={label}
        icon="building"
        value={options.find((option) => option.value === value)?.label}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        closeLabel={t('common.close')}
        title={label}
        options={options}
        value={value}
        onSelect={onChange}
      />
    </>
  );
}
