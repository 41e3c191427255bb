import { createTestChanges, createTestDocument } from '@liasse/features/testing';
import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, renderScreen, StubError, type ApiStubs } from '../testing';
import { createLibraryStubs } from '../testing/libraryStubs';
import { DocumentsScreen } from './DocumentsScreen';

const bill = createTestDocument({ id: 'bill' });
const notice = createTestDocument({
  id: 'notice',
  title: 'Avis d’impôt',
  docType: 'tax',
  folder: 'Taxes',
  issuedAt: '2026-07-28',
});

function renderLibrary(documents = [bill, notice], stubs: ApiStubs = {}) {
  return renderScreen(DocumentsScreen, {
    destinations: ['DocumentViewer', 'ShareComposer'],
    stubs: { ...createLibraryStubs(documents), ...stubs },
  });
}

async function selectBill() {
  await fireEvent(await screen.findByRole('button', { name: /Electricity bill/ }), 'longPress');
}

test('an empty library offers to add a document', async () => {
  await renderLibrary([]);

  await pressButton('Add documents');

  expect(await screen.findByRole('button', { name: /^Scan/ })).toBeOnTheScreen();
});

test('a failed load can be retried', async () => {
  const { api } = await renderLibrary([], {
    'GET /document-changes': new StubError(422, 'validation_failed'),
  });
  await screen.findByText('This couldn’t be loaded');
  api.addStubs(createLibraryStubs([bill]));

  await pressButton('Retry');

  expect(await screen.findByText('Electricity bill')).toBeOnTheScreen();
});

test('the first page is listed while the second one loads', async () => {
  const getChanges = jest
    .fn(() => new Promise(() => {}))
    .mockResolvedValueOnce(createTestChanges([bill], { hasMore: true }));
  await renderLibrary([], { 'GET /document-changes': getChanges });

  expect(await screen.findByText('Electricity bill')).toBeOnTheScreen();
  expect(screen.getByText(/1 document loaded so far/)).toBeOnTheScreen();
});

test('a pending document says that it is being read', async () => {
  await renderLibrary([{ ...bill, processingState: 'pending' }]);

  expect(await screen.findByText('Reading…')).toBeOnTheScreen();
});

test('a row opens the viewer', async () => {
  const { getCurrentRoute } = await renderLibrary();

  await pressButton(/Electricity bill/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'DocumentViewer',
    params: { documentId: 'bill' },
  });
});

test('a search without results can be cleared', async () => {
  await renderLibrary();
  await screen.findByText('Electricity bill');
  await fillField('Search documents', 'passport');

  await pressButton('Show all documents');

  expect(await screen.findByText('Electricity bill')).toBeOnTheScreen();
});

test('the type filter hides other types', async () => {
  await renderLibrary();

  await pressButton('Type');
  await userEvent.press(await screen.findByRole('radio', { name: /Tax document/ }));

  expect(await screen.findByText('Avis d’impôt')).toBeOnTheScreen();
  expect(screen.queryByText('Electricity bill')).toBeNull();
});

test('a folder lists only its documents', async () => {
  await renderLibrary();

  await pressButton(/^Taxes/);

  expect(screen.getByText('Avis d’impôt')).toBeOnTheScreen();
  expect(screen.queryByText('Electricity bill')).toBeNull();
});

test('a long press selects the document', async () => {
  await renderLibrary();

  await selectBill();

  expect(screen.getByRole('checkbox', { name: /Electricity bill/ })).toBeChecked();
});

test('a selection is handed to the share composer', async () => {
  const { getCurrentRoute } = await renderLibrary();
  await selectBill();
  await pressButton('All');

  await pressButton('Share');

  expect(getCurrentRoute()?.params).toEqual({ documentIds: ['bill', 'notice'] });
});

test('selecting all stops at the limit and says so', async () => {
  await renderLibrary(
    Array.from({ length: 101 }, (_, index) => ({ ...bill, id: `bill-${index}` })),
  );
  await pressButton('Select');

  await pressButton('All');

  expect(screen.getByText('100 selected')).toBeOnTheScreen();
  expect(screen.getByText('You can select 100 documents at a time.')).toBeOnTheScreen();
});

test('a deletion made offline hides the document at once', async () => {
  const { device } = await renderLibrary();
  await selectBill();
  await act(() => device.setOnline(false));

  await pressButton('Delete');
  await screen.findByRole('heading', { name: 'Delete “Electricity bill”?' });
  await pressButton('Delete');

  expect(await screen.findByText('1 change waiting')).toBeOnTheScreen();
  expect(screen.queryByText('Electricity bill')).toBeNull();
});

test('at most four thumbnails are downloaded at once', async () => {
  const documents = [...'abcdef'].map((id) => createTestDocument({ id, hasThumbnail: true }));
  const { api, device, runtime } = await renderLibrary([]);
  const downloadFile = jest.mocked(device.services.fileTransfer.downloadFile);
  downloadFile.mockImplementation(
    ({ signal }) => new Promise((_resolve, reject) => signal?.addEventListener('abort', reject)),
  );
  await screen.findByText('No documents yet');
  api.addStubs({ 'GET /document-changes': createTestChanges(documents, { revision: 2 }) });

  await act(() => runtime.account.getValue()?.queryClient.invalidateQueries());

  await waitFor(() => expect(screen.getAllByText('Electricity bill')).toHaveLength(6));
  expect(downloadFile).toHaveBeenCalledTimes(4);
});
