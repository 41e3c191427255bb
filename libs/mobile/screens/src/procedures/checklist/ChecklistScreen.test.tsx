import type { Document, Procedure } from '@liasse/api-client';
import type { FakeApi } from '@liasse/core/testing';
import {
  createTestDocument,
  createTestPayslips,
  createTestProcedure,
  createTestRequirement,
} from '@liasse/features/testing';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, renderScreen } from '../../testing';
import { createProcedureStubs } from '../testing';
import { ChecklistScreen } from './ChecklistScreen';

const PATH = '/procedures/procedure-1';

async function renderChecklist(values: Partial<Procedure> = {}, library: Document[] = []) {
  const rendered = await renderScreen(ChecklistScreen, {
    params: { procedureId: 'procedure-1' },
    destinations: ['Bundle', 'Upload'],
    stubs: createProcedureStubs(createTestProcedure(values), library),
  });
  await screen.findByRole('heading', { name: 'Rental file' });
  return rendered;
}

async function expectRequest(api: FakeApi, route: string, body: unknown) {
  await waitFor(() =>
    expect(api.getRequests(route).map((request) => request.body)).toEqual([body]),
  );
}

test('a missing required document disables the build', async () => {
  await renderChecklist({ requirements: [createTestRequirement({ reason: 'no_candidate' })] });

  expect(screen.getByText('1 required document is missing')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Build bundle' })).toBeDisabled();
});

test('being offline disables the build', async () => {
  const { device } = await renderChecklist();

  await act(() => device.setOnline(false));

  expect(screen.getByRole('button', { name: 'Build bundle' })).toBeDisabled();
});

test('adding a missing month presets the type and the month', async () => {
  const requirements = [createTestRequirement(), createTestPayslips()];
  const { getCurrentRoute } = await renderChecklist({ requirements });

  await pressButton('Add November 2026');
  await pressButton(/^Upload/);

  expect(getCurrentRoute()).toMatchObject({
    name: 'Upload',
    params: { preset: { docType: 'payslip', periodMonth: '2026-11' } },
  });
});

test('Today dates the document that lacks a date', async () => {
  const requirements = [createTestRequirement({ reason: 'issue_date_missing' })];
  const { api } = await renderChecklist({ requirements });
  api.addStubs({ 'PATCH /documents/document-1': createTestDocument() });

  await pressButton('Today');

  await expectRequest(api, 'PATCH /documents/document-1', { issuedAt: '2027-01-11' });
});

test('a match is changed to a document from the safe', async () => {
  const { api } = await renderChecklist({}, [createTestDocument({ id: 'gas', title: 'Gas bill' })]);

  await pressButton(/Proof of address/);
  await pressButton('Choose from the safe');
  await userEvent.press(await screen.findByRole('radio', { name: /Gas bill/ }));

  await expectRequest(api, `PUT ${PATH}/requirements/proof_of_address`, { docIds: ['gas'] });
});

test('a document of another type is listed once the type filter is off', async () => {
  await renderChecklist({}, [
    createTestDocument({ id: 'letter', title: 'Letter', docType: 'other' }),
  ]);
  await pressButton(/Proof of address/);
  await pressButton('Choose from the safe');

  await userEvent.press(await screen.findByRole('checkbox', { name: 'Suitable types only' }));

  expect(await screen.findByRole('radio', { name: /Letter/ })).toBeOnTheScreen();
});

test('automatic matching is restored after a pick', async () => {
  const requirements = [createTestRequirement({ isPicked: true, pickedDocIds: ['document-1'] })];
  const { api } = await renderChecklist({ requirements });

  await pressButton(/Proof of address/);
  await pressButton('Use the newest automatically');

  await expectRequest(api, `PUT ${PATH}/requirements/proof_of_address`, { docIds: null });
});

test('a requirement left out offline is shown so at once', async () => {
  const requirements = [createTestRequirement(), createTestPayslips()];
  const { device } = await renderChecklist({ requirements });
  await act(() => device.setOnline(false));

  await pressButton(/Last 3 pay slips/);
  await pressButton('Leave out of this file');

  expect(await screen.findByText('Left out of this file.')).toBeOnTheScreen();
});

test('an extra is removed', async () => {
  const documents = [createTestDocument(), createTestDocument({ id: 'extra', title: 'Garant' })];
  const { api } = await renderChecklist({ extraDocIds: ['extra'], documents });

  await pressButton('Remove Garant from this file');

  await expectRequest(api, `PATCH ${PATH}`, { extraDocIds: [] });
});

test('ticking a step keeps the steps already done', async () => {
  const { api } = await renderChecklist({
    steps: [
      { code: 'photo', isDone: true },
      { code: 'bring_originals', isDone: false },
    ],
  });

  await userEvent.press(screen.getByRole('checkbox', { name: 'Bring the originals' }));

  await expectRequest(api, `PATCH ${PATH}`, { completedSteps: ['photo', 'bring_originals'] });
});

test('the suggested deadline is set from its chip', async () => {
  const { api } = await renderChecklist({ suggestedDeadlineAt: '2027-01-26T11:00:00Z' });

  await pressButton('Set a deadline');
  await userEvent.press(await screen.findByRole('radio', { name: /26 Jan/ }));
  await pressButton('Save');

  await expectRequest(api, `PATCH ${PATH}`, {
    deadlineAt: new Date(2027, 0, 26, 18).toISOString(),
  });
});

test('an appointment names the documents that will be too old', async () => {
  await renderChecklist({ appointmentAt: '2027-05-03T12:00:00Z' });

  await pressButton(/^Appointment/);

  expect(await screen.findByText('No longer valid on 3 May 2027')).toBeOnTheScreen();
});

test('the label is changed', async () => {
  const { api } = await renderChecklist();

  await pressButton('More actions');
  await pressButton('Change the label');
  await fillField('Label', 'Rue Oberkampf');
  await pressButton('Save');

  await expectRequest(api, `PATCH ${PATH}`, { label: 'Rue Oberkampf' });
});

test('a procedure is closed', async () => {
  const { api } = await renderChecklist();

  await pressButton('More actions');
  await pressButton(/Close the procedure/);

  await expectRequest(api, `PATCH ${PATH}`, { isClosed: true });
});

test('a closed procedure is reopened', async () => {
  const { api } = await renderChecklist({ state: 'closed' });

  await pressButton('Reopen');

  await expectRequest(api, `PATCH ${PATH}`, { isClosed: false });
});

test('a procedure is deleted after confirmation', async () => {
  const { api } = await renderChecklist();

  await pressButton('More actions');
  await pressButton('Delete the procedure');
  await pressButton('Delete');

  await expectRequest(api, `DELETE ${PATH}`, undefined);
});

test('the bundle is requested with the chosen options', async () => {
  const { api } = await renderChecklist();

  await pressButton('Build bundle');
  await userEvent.press(await screen.findByRole('switch', { name: /Watermark/ }));
  await userEvent.press(screen.getByRole('radio', { name: /^5\sMB/ }));
  await pressButton('Build bundle');

  await expectRequest(api, `POST ${PATH}/bundle`, {
    hasCoverPage: true,
    watermarkText: null,
    maxSizeBytes: 5_000_000,
  });
});

test('a procedure deleted elsewhere says so', async () => {
  await renderScreen(ChecklistScreen, {
    params: { procedureId: 'deleted' },
    stubs: createProcedureStubs(createTestProcedure()),
  });

  expect(await screen.findByText('This procedure no longer exists')).toBeOnTheScreen();
});
