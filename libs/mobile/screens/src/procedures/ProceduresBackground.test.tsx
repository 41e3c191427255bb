import type { Document, Procedure } from '@liasse/api-client';
import { uploadWrite, type ChecklistTarget } from '@liasse/features';
import {
  acceptUpload,
  createTestFile,
  createTestProcedure,
  createTestRequirement,
} from '@liasse/features/testing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { renderScreen } from '../testing';
import { ProceduresBackground } from './ProceduresBackground';
import { createProcedureStubs } from './testing';

const REQUIREMENT = createTestRequirement({ docIds: ['front'] });
const ACCEPTED_KIND = REQUIREMENT.acceptedTypes[0];
const { id: PROCEDURE_ID } = createTestProcedure();
const ADD_ROUTE = `POST /procedures/${PROCEDURE_ID}/documents`;
const CHOOSE_ROUTE = `PUT /procedures/${PROCEDURE_ID}/requirements/${REQUIREMENT.code}`;

/** Uploads `documents` as one batch, and resolves once the queue is empty. */
async function uploadBatch(
  target: Omit<ChecklistTarget, 'procedureId'>,
  documents: Partial<Document>[],
  values: Partial<Procedure> = {},
) {
  const procedure = createTestProcedure({ requirements: [REQUIREMENT], ...values });
  const { api, device, runtime } = await renderScreen(ProceduresBackground, {
    stubs: createProcedureStubs(procedure),
  });
  const { writeQueue } = runtime.account.getValue()!;
  const payload = {
    batchId: 'batch-1',
    label: 'Scan',
    source: 'scan',
    target: { ...target, procedureId: PROCEDURE_ID },
  } as const;
  for (const document of documents) {
    jest
      .mocked(device.services.fileTransfer.uploadFiles)
      .mockImplementationOnce(acceptUpload(document));
    await act(() => writeQueue.enqueue(uploadWrite, { payload, files: [createTestFile()] }));
  }
  await waitFor(() => expect(writeQueue.writes.getValue()).toEqual([]));
  return (route: string) => api.getRequests(route).map(({ body }) => body);
}

it('appends an extra document', async () => {
  const getBodies = await uploadBatch({}, [{ id: 'new' }]);

  await waitFor(() => expect(getBodies(ADD_ROUTE)).toEqual([{ docId: 'new' }]));
});

it('keeps the first side of a card when the other one arrives', async () => {
  const target = { requirement: REQUIREMENT, isOtherSide: true };

  const getBodies = await uploadBatch(target, [{ id: 'back', ...ACCEPTED_KIND }]);

  await waitFor(() => expect(getBodies(CHOOSE_ROUTE)).toEqual([{ docIds: ['front', 'back'] }]));
});

it('picks the whole batch when its uploads are confirmed one by one', async () => {
  const documents = ['a', 'b'].map((id) => ({ id, ...ACCEPTED_KIND }));

  const getBodies = await uploadBatch({ requirement: REQUIREMENT }, documents);

  await waitFor(() => expect(getBodies(CHOOSE_ROUTE).at(-1)).toEqual({ docIds: ['a', 'b'] }));
});

it('says why a forbidden document is left out', async () => {
  const getBodies = await uploadBatch({}, [{ docType: 'bank_statement' }], {
    forbiddenTypes: ['bank_statement'],
  });

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(getBodies(ADD_ROUTE)).toEqual([]);
});

it('leaves a closed procedure unchanged', async () => {
  const getBodies = await uploadBatch({}, [{ id: 'new' }], { state: 'closed' });

  expect(getBodies(ADD_ROUTE)).toEqual([]);
});
