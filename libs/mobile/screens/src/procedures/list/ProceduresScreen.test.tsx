import { StubError } from '@liasse/core/testing';
import { createTestProcedure, createTestRequirement } from '@liasse/features/testing';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, renderScreen } from '../../testing';
import { createProcedureStubs } from '../testing';
import { ProceduresScreen } from './ProceduresScreen';

function renderList(procedure = createTestProcedure(), stubs = {}) {
  return renderScreen(ProceduresScreen, {
    destinations: ['Checklist', 'ClosedProcedures'],
    stubs: { ...createProcedureStubs(procedure), 'POST /procedures': procedure, ...stubs },
  });
}

test('a template says how much of it the user has', async () => {
  await renderList();

  expect(await screen.findByText('You have 1 of 2 documents')).toBeOnTheScreen();
});

test('a procedure in progress counts what is missing', async () => {
  const requirements = [createTestRequirement({ reason: 'no_candidate' })];
  await renderList(createTestProcedure({ requirements }));

  expect(await screen.findByText('1 missing')).toBeOnTheScreen();
});

test('a closed procedure is not in progress', async () => {
  await renderList(createTestProcedure({ state: 'closed', label: 'Rue Oberkampf' }));

  await screen.findByRole('button', { name: /Closed procedures/ });

  expect(screen.queryByText(/Rue Oberkampf/)).not.toBeOnTheScreen();
});

test('starting a procedure sends its label and opens its checklist', async () => {
  const { api, getCurrentRoute } = await renderList();

  await pressButton(/You have 1 of 2/);
  await fillField('Label (optional)', ' Rue Oberkampf ');
  await pressButton('Start');

  await waitFor(() => expect(api.getRequests('POST /procedures')).toHaveLength(1));
  const { procedureId } = getCurrentRoute()?.params as { procedureId: string };
  expect(api.getRequests('POST /procedures')[0]?.body).toEqual({
    id: procedureId,
    templateCode: 'rental_file',
    label: 'Rue Oberkampf',
  });
});

test('a double tap on Start queues one procedure', async () => {
  const { device } = await renderList();
  await pressButton(/You have 1 of 2/);
  await act(() => device.setOnline(false));
  const button = await screen.findByRole('button', { name: 'Start' });

  await fireEvent.press(button);
  await fireEvent.press(button);

  expect(await screen.findByText('1 change waiting', { includeHiddenElements: true })).toBeTruthy();
});

test('a failed load offers Retry', async () => {
  await renderList(undefined, { 'GET /procedure-templates': new StubError(404, 'not_found') });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});
