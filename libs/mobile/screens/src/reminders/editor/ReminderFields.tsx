import {
  DEFAULT_HOUR,
  describeReminderTimes,
  REMINDER_CHOICES,
  toTaskFields,
  useTaskWordingContext,
} from '@liasse/features';
import type { ReminderChoice, TaskFormValues } from '@liasse/features';
import { OptionSheet, SelectField } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { TimeField } from '../../shared/dateFields';
import { FormDateField, useFormField } from '../../shared/form';
import type { TaskFieldProps } from './TaskFields';

const UNDATED_CHOICES = ['none', 'custom'] as const;
const DEFAULT_TIME = `${String(DEFAULT_HOUR).padStart(2, '0')}:00`;

export function ReminderFields({
  control,
  createdAt,
}: TaskFieldProps & { createdAt: string | undefined }): ReactElement {
  const context = useTaskWordingContext();
  const { t, today, currentTime } = context;
  const values = useWatch({ control, compute: (current: TaskFormValues) => current });
  const reminderField = useFormField({ control, name: 'reminder' });
  const timeField = useFormField({ control, name: 'reminderTime' });
  const [isOpen, setIsOpen] = useState(false);

  const label = t('reminders.task.reminder');
  const choices: readonly ReminderChoice[] = values.date ? REMINDER_CHOICES : UNDATED_CHOICES;
  const choice = choices.includes(values.reminder) ? values.reminder : 'none';

  function getChoiceLabel(value: ReminderChoice): string {
    const isOneHour = value === 'sameDay' && values.kind === 'appointment';
    return t(`reminders.choices.${isOneHour ? 'oneHour' : value}`);
  }

  function getHint(): string | undefined {
    const fields = toTaskFields(values);
    if (!fields.remindAt) return undefined;
    const dates = describeReminderTimes(
      {
        ...fields,
        snoozedUntil: null,
        createdAt: createdAt ?? new Date(currentTime).toISOString(),
      },
      context,
    );
    return dates ? t('reminders.editor.notifiedAt', { dates }) : t('reminders.editor.tooLate');
  }

  return (
    <>
      <SelectField
        label={label}
        icon={choice === 'none' ? 'bell-off' : 'bell'}
        value={getChoiceLabel(choice)}
        hint={getHint()}
        onPress={() => setIsOpen(true)}
      />
      {choice === 'custom' && (
        <>
          <FormDateField
            control={control}
            name="reminderDate"
            label={t('reminders.editor.reminderDate')}
            minimumDate={today}
          />
          <TimeField
            label={t('reminders.editor.reminderTime')}
            value={values.reminderTime ?? DEFAULT_TIME}
            onChange={timeField.onChange}
            error={timeField.error}
          />
        </>
      )}
      <OptionSheet
        visible={isOpen}
        onClose={() => setIsOpen(false)}
        closeLabel={t('common.close')}
        title={label}
        options={choices.map((value) => ({ value, label: getChoiceLabel(value) }))}
        value={choice}
        onSelect={reminderField.onChange}
      />
    </>
  );
}
