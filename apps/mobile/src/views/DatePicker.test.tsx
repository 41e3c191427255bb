import type { DatePickerProps } from '@liasse/core';
import DateTimePicker from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';

import { setPlatform } from '../testing/platform';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));

const props: DatePickerProps = {
  mode: 'date',
  value: new Date(2027, 0, 11),
  language: 'fr',
  colorScheme: 'dark',
  accentColor: 'blue',
  onChange: jest.fn(),
  onDismiss: jest.fn(),
};

function getNativeProps() {
  return jest.mocked(DateTimePicker).mock.lastCall![0];
}

test("draws a calendar in the app's language and theme on iOS", async () => {
  setPlatform('ios');

  await render(<DatePicker {...props} />);

  expect(getNativeProps()).toMatchObject({ display: 'inline', locale: 'fr', themeVariant: 'dark' });
});

test('keeps its callbacks stable across renders', async () => {
  setPlatform('android');
  await render(<DatePicker {...props} />);
  const { onValueChange, onDismiss } = getNativeProps();

  await screen.rerender(<DatePicker {...props} onChange={jest.fn()} onDismiss={jest.fn()} />);

  expect(getNativeProps()).toMatchObject({ onValueChange, onDismiss });
});

test('reports a date to the latest onChange', async () => {
  const onChange = jest.fn();
  const date = new Date(2027, 5, 1);
  await render(<DatePicker {...props} />);
  await screen.rerender(<DatePicker {...props} onChange={onChange} />);

  getNativeProps().onValueChange?.({ nativeEvent: { timestamp: +date, utcOffset: 0 } }, date);

  expect(onChange).toHaveBeenCalledWith(date);
});
