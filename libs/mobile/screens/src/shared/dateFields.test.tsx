import { act } from '@testing-library/react-native';
import { createFakeDevice, pressButton, renderScreen } from '../testing';
import { DateField } from './dateFields';

async function pickDate(presentation: 'dialog' | 'inline') {
  const onChange = jest.fn();
  const device = createFakeDevice();
  const { views } = device.services;
  views.datePickerPresentation = presentation;
  await renderScreen(() => <DateField label="Issued" value={null} onChange={onChange} />, {
    device,
  });
  await pressButton('Issued, Choose a date');
  const pickerProps = (views.DatePicker as jest.Mock).mock.lastCall[0];
  await act(() => pickerProps.onChange(new Date(2027, 2, 4, 23, 30)));
  return onChange;
}

it('takes a dialog’s date at once', async () => {
  expect(await pickDate('dialog')).toHaveBeenCalledWith('2027-03-04');
});

it('takes an inline picker’s date only on Done', async () => {
  const onChange = await pickDate('inline');
  expect(onChange).not.toHaveBeenCalled();

  await pressButton('Done');

  expect(onChange).toHaveBeenCalledWith('2027-03-04');
});
