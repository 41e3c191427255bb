import { screen, userEvent } from '@testing-library/react-native';

import { renderThemed } from '../testing/renderThemed';
import { SearchField } from './SearchField';
import { SelectField } from './SelectField';
import { TextField } from './TextField';

test('an error is exposed as an alert', async () => {
  await renderThemed(<TextField label="E-mail" error="Enter an address." />);

  expect(screen.getByRole('alert', { name: 'Enter an address.' })).toBeOnTheScreen();
});

test('the reveal button unmasks a secure field', async () => {
  await renderThemed(
    <TextField label="Password" secure={{ showLabel: 'Show', hideLabel: 'Hide' }} />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Show' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('a controlled field reverts text that its owner does not accept', async () => {
  await renderThemed(<TextField label="Code" value="48" onChangeText={jest.fn()} />);

  await userEvent.type(screen.getByLabelText('Code'), 'x');

  expect(screen.getByLabelText('Code')).toHaveDisplayValue('48');
});

test('the clear button empties a search field', async () => {
  const onChangeText = jest.fn();
  await renderThemed(
    <SearchField
      label="Search"
      shortLabel="Search"
      clearLabel="Clear"
      value="edf"
      onChangeText={onChangeText}
    />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Clear' }));

  expect(onChangeText).toHaveBeenCalledWith('');
});

test('a select field is named by its label and value', async () => {
  await renderThemed(<SelectField label="Type" value="Pay slip" onPress={jest.fn()} />);

  expect(screen.getByRole('button', { name: 'Type, Pay slip' })).toBeOnTheScreen();
});
