import { screen, userEvent } from '@testing-library/react-native';
import { BackHandler, Keyboard, Platform } from 'react-native';

import { renderThemed } from '../testing/renderThemed';
import { Text } from '../text/Text';
import { ConfirmSheet } from './ConfirmSheet';
import { MenuSheet } from './MenuSheet';
import { OptionSheet } from './OptionSheet';
import { Sheet } from './Sheet';
import { TextPromptSheet } from './TextPromptSheet';

const onClose = jest.fn();
const sheetProps = { visible: true, title: 'Options', closeLabel: 'Close', onClose };

afterEach(() => {
  onClose.mockClear();
  jest.restoreAllMocks();
});

test('an open sheet hides the content behind it from screen readers', async () => {
  await renderThemed(
    <>
      <Text>Checklist</Text>
      <Sheet {...sheetProps} />
    </>,
  );

  expect(screen.queryByText('Checklist')).toBeNull();
});

test('closing a sheet exposes the content behind it', async () => {
  await renderThemed(
    <>
      <Text>Checklist</Text>
      <Sheet {...sheetProps} />
    </>,
  );

  await screen.rerender(
    <>
      <Text>Checklist</Text>
      <Sheet {...sheetProps} visible={false} />
    </>,
  );

  expect(screen.getByText('Checklist')).toBeOnTheScreen();
});

test('only the topmost of two sheets is exposed', async () => {
  await renderThemed(
    <>
      <Sheet {...sheetProps} />
      <Sheet {...sheetProps} title="Type" />
    </>,
  );

  expect(screen.getByRole('heading')).toHaveTextContent('Type');
});

test("Android's back button closes the sheet", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await renderThemed(<Sheet {...sheetProps} />);

  addEventListener.mock.lastCall?.[1]({ type: 'hardwareBackPress', timeStamp: 0 });

  expect(onClose).toHaveBeenCalledTimes(1);
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderThemed(<Sheet {...sheetProps} />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a menu closes before it runs the pressed item', async () => {
  const calls: string[] = [];
  const items = [{ label: 'Rename', icon: 'pencil' as const, onPress: () => calls.push('rename') }];
  await renderThemed(
    <MenuSheet {...sheetProps} items={items} onClose={() => calls.push('close')} />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Rename' }));

  expect(calls).toEqual(['close', 'rename']);
});

test('pressing an option reports its value', async () => {
  const onSelect = jest.fn();
  await renderThemed(
    <OptionSheet
      {...sheetProps}
      options={[{ value: 'tax', label: 'Tax' }]}
      value={undefined}
      onSelect={onSelect}
    />,
  );

  await userEvent.press(screen.getByRole('radio', { name: 'Tax' }));

  expect(onSelect).toHaveBeenCalledWith('tax');
});

test('a busy confirmation cannot be dismissed', async () => {
  await renderThemed(
    <ConfirmSheet
      {...sheetProps}
      cancelLabel="Cancel"
      confirm={{ label: 'Delete', busy: true, onPress: jest.fn() }}
    />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onClose).not.toHaveBeenCalled();
});

test.each([
  ['trims plain text', undefined, 'Lease'],
  ['keeps the spaces of secure text', { showLabel: 'Show', hideLabel: 'Hide' }, ' Lease '],
])('a prompt %s', async (_, secure, expected) => {
  const onSubmit = jest.fn();
  await renderThemed(
    <TextPromptSheet
      {...sheetProps}
      field={{ label: 'Name', secure }}
      submitLabel="Save"
      onSubmit={onSubmit}
    />,
  );

  await userEvent.paste(screen.getByLabelText('Name'), ' Lease ');
  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onSubmit).toHaveBeenCalledWith(expected);
});
