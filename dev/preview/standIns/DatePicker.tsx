import type { DatePickerProps } from '@liasse/core';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { set } from 'date-fns/set';
import type { ReactElement } from 'react';

import './views.css';

const INPUT_FORMATS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

export function DatePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  language,
  colorScheme,
  accentColor,
  onChange,
}: DatePickerProps): ReactElement {
  const inputFormat = INPUT_FORMATS[mode];

  function formatLimit(limit: Date | undefined): string | undefined {
    return mode === 'date' && limit ? format(limit, inputFormat) : undefined;
  }

  function handleChange(input: HTMLInputElement): void {
    if (!input.validity.valid) return;
    const parsedValue = parse(input.value, inputFormat, value);
    // The native pickers keep the time of day when the date changes.
    const time = { hours: value.getHours(), minutes: value.getMinutes() };
    onChange(mode === 'date' ? set(parsedValue, time) : parsedValue);
  }

  return (
    <input
      key={mode}
      required
      type={mode}
      lang={language}
      aria-label={`${mode} picker`}
      className="date-picker"
      style={{ colorScheme, borderColor: accentColor }}
      defaultValue={format(value, inputFormat)}
      min={formatLimit(minimumDate)}
      max={formatLimit(maximumDate)}
      onChange={(event) => handleChange(event.target)}
    />
  );
}
