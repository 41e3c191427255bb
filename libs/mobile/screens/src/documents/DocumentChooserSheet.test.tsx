import { createTestDocument } from '@liasse/features/testing';
import { screen, userEvent } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../testing';
import { createLibraryStubs } from '../testing/libraryStubs';
import { DocumentChooserSheet, type DocumentChooserSheetProps } from './DocumentChooserSheet';

const documents = ['Bill', 'Notice', 'Passport'].map((id) => createTestDocument({ id, title: id }));

async function renderChooser(props: Partial<DocumentChooserSheetProps>) {
  const onConfirm = jest.fn();
  const defaults = { visible: true, title: 'Choose', onClose: jest.fn(), onConfirm };
  await renderScreen(() => <DocumentChooserSheet {...defaults} {...props} />, {
    stubs: createLibraryStubs(documents),
  });
  return onConfirm;
}

test('confirms the initial ids and the added ones', async () => {
  const onConfirm = await renderChooser({ initialIds: ['Passport'] });

  await userEvent.press(await screen.findByRole('checkbox', { name: /Bill/ }));
  await pressButton('Choose 2 documents');

  expect(onConfirm).toHaveBeenCalledWith(['Passport', 'Bill']);
});

test('with a maxCount of 1, a tap confirms', async () => {
  const onConfirm = await renderChooser({ maxCount: 1 });

  await userEvent.press(await screen.findByRole('radio', { name: /Notice/ }));

  expect(onConfirm).toHaveBeenCalledWith(['Notice']);
});

test('other documents are disabled once maxCount is reached', async () => {
  await renderChooser({ maxCount: 2, initialIds: ['Bill', 'Notice'] });

  expect(await screen.findByRole('checkbox', { name: /Passport/ })).toBeDisabled();
});

test('lists only the documents that the filter accepts', async () => {
  await renderChooser({ filter: ({ id }) => id === 'Bill' });

  expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
});
