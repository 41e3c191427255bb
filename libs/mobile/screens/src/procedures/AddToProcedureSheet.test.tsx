import type { Document } from '@liasse/api-client';
import { createTestDocument, createTestProcedure } from '@liasse/features/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../testing';
import { AddToProcedureSheet } from './AddToProcedureSheet';
import { createProcedureStubs } from './testing';

function renderSheet(values: Partial<Document>) {
  const documents = [createTestDocument(values)];
  return renderScreen(
    () => <AddToProcedureSheet visible documents={documents} onClose={jest.fn()} />,
    { stubs: createProcedureStubs(createTestProcedure()) },
  );
}

test('choosing a procedure appends the document', async () => {
  const { api } = await renderSheet({ id: 'extra' });

  await pressButton(/Rental file/);

  await waitFor(() =>
    expect(api.getRequests('POST /procedures/procedure-1/documents')).toMatchObject([
      { body: { docId: 'extra' } },
    ]),
  );
});

test.each<[Partial<Document>, string]>([
  [{ id: 'document-1' }, 'Already included'],
  [{ id: 'extra', docType: 'bank_statement' }, 'This file never includes bank statements'],
  [{ id: 'extra', source: 'bundle' }, 'A bundle can’t be part of another one'],
])('a procedure that cannot take %j says why', async (values, expectedText) => {
  await renderSheet(values);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
