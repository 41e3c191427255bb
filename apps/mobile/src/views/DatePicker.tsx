import type { DatePickerProps } from '@liasse/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useCallback, useEffect, useRef } from 'react';
import { Platform } from 'react-native';

export function DatePicker(props: DatePickerProps): ReactElement {
  const { mode, value, minimumDate, maximumDate, language, colorScheme, accentColor } = props;

  // The Android dialog reopens at `value`, losing the selection, when a callback's identity changes.
  const latestProps = useRef(props);
  useEffect(() => {
    latestProps.current = props;
  });
  const onValueChange = useCallback(
    (_event: unknown, date: Date) => latestProps.current.onChange(date),
    [],
  );
  const onDismiss = useCallback(() => latestProps.current.onDismiss(), []);

  const commonProps = { mode, value, minimumDate, maximumDate, onValueChange, onDismiss };
  if (Platform.OS === 'android') return <DateTimePicker {...commonProps} />;
  return (
    <DateTimePicker
      {...commonProps}
      display={mode === 'date' ? 'inline' : 'spinner'}
      locale={language}
      themeVariant={colorScheme}
      accentColor={accentColor}
    />
  );
}
