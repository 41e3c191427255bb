import {
  parseCalendarDate,
  toCalendarDate,
  useFormatters,
  useToday,
  useTranslation,
  type CalendarDate,
} from '@liasse/core';
import { SelectField, type FieldProps } from '@liasse/ui';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { DateTimeSheet, type DateTimeSheetProps } from './DateTimeSheet';

interface PickerFieldProps extends FieldProps {
  value: string | null;
  onChange: (value: string | null) => void;
  /** Adds a button that sets the value to null. */
  clearable?: boolean;
  placeholder?: string;
}

export interface DateFieldProps extends PickerFieldProps {
  minimumDate?: CalendarDate;
  maximumDate?: CalendarDate;
}

/** `value` is a `YYYY-MM-DD` calendar date. */
export function DateField({ minimumDate, maximumDate, ...props }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  let initialDate = useToday();
  if (minimumDate && initialDate < minimumDate) initialDate = minimumDate;
  if (maximumDate && initialDate > maximumDate) initialDate = maximumDate;

  return (
    <PickerField
      placeholder={t('common.form.chooseDate')}
      {...props}
      text={props.value && formatDate(props.value, 'long')}
      picker={{
        mode: 'date',
        value: parseCalendarDate(props.value ?? initialDate),
        minimumDate: minimumDate ? parseCalendarDate(minimumDate) : undefined,
        maximumDate: maximumDate ? parseCalendarDate(maximumDate) : undefined,
        onConfirm: (date) => props.onChange(toCalendarDate(date)),
      }}
    />
  );
}

/** `value` is an `HH:mm` time of day. */
export function TimeField(props: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();

  return (
    <PickerField
      placeholder={t('common.form.chooseTime')}
      {...props}
      text={props.value}
      picker={{
        mode: 'time',
        // The date is arbitrary, but has no daylight-saving change.
        value: new Date(`2000-01-01T${props.value ?? '09:00'}:00`),
        onConfirm: (date) => props.onChange(formatTime(date)),
      }}
    />
  );
}

function PickerField({
  value,
  onChange,
  clearable,
  text,
  picker,
  ...fieldProps
}: PickerFieldProps & {
  text: string | null;
  picker: Omit<DateTimeSheetProps, 'visible' | 'title' | 'onClose'>;
}): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const clearLabel = `${t('common.clear')} ${fieldProps.label}`;

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        value={text}
        icon={picker.mode === 'date' ? 'calendar' : 'clock'}
        onPress={openPicker}
        clear={clearable ? { label: clearLabel, onPress: () => onChange(null) } : undefined}
      />
      <DateTimeSheet
        {...picker}
        visible={isOpen}
        title={fieldProps.label}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
