import type { Task } from '@liasse/api-client';
import { createTestTask } from '@liasse/features/testing';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton, renderScreen, StubError } from '../../testing';
import { TaskScreen } from './TaskScreen';

const EXPIRY = createTestTask({ documentId: 'doc-1', renewalTemplateCode: 'passport_renewal' });
const RENEWAL = { id: 'procedure-1', templateCode: 'passport_renewal', label: null };

function renderTask(tasks: Task[], procedures: object[] = []) {
  return renderScreen(TaskScreen, {
    params: { taskId: 'task-1' },
    destinations: ['Checklist'],
    stubs: { 'GET /tasks': { items: tasks }, 'GET /procedures': { items: procedures } },
  });
}

it('opens the task’s procedure', async () => {
  const { getCurrentRoute } = await renderTask([createTestTask({ procedureId: 'procedure-1' })]);

  await pressButton(/^Open the procedure/);

  expect(getCurrentRoute()?.params).toEqual({ procedureId: 'procedure-1' });
});

it('starts a renewal when the previous one is closed', async () => {
  const { api } = await renderTask([EXPIRY], [{ ...RENEWAL, state: 'closed' }]);

  await userEvent.press(
    await screen.findByRole('button', { name: 'Start the renewal', busy: false }),
  );

  await waitFor(() =>
    expect(api.getRequests('POST /procedures')[0]?.body).toMatchObject({
      templateCode: 'passport_renewal',
    }),
  );
});

it('opens the renewal that is in progress', async () => {
  const renewal = { ...RENEWAL, state: 'draft', requirements: [] };
  const { getCurrentRoute } = await renderTask([EXPIRY], [renewal]);

  await pressButton('Continue the renewal');

  expect(getCurrentRoute()?.params).toEqual({ procedureId: 'procedure-1' });
});

it('deletes the task after a confirmation', async () => {
  const { api } = await renderTask([createTestTask()]);
  await pressButton('Delete');
  await screen.findByRole('heading', { name: 'Delete “Call the agency”?' });

  await pressButton('Delete');

  await waitFor(() => expect(api.getRequests('DELETE /tasks/task-1')).toHaveLength(1));
});

it('deletes a task whose last edit was refused', async () => {
  const { api } = await renderTask([createTestTask({ done: true })]);
  api.addStubs({ 'PATCH /tasks/task-1': new StubError(422, 'validation_failed') });
  await pressButton('Mark as not done');
  await screen.findByText('1 change refused');
  await pressButton('Delete');
  await screen.findByRole('heading', { name: 'Delete “Call the agency”?' });

  await pressButton('Delete');

  await waitFor(() => expect(api.getRequests('DELETE /tasks/task-1')).toHaveLength(1));
});

it('says when the task no longer exists', async () => {
  await renderTask([]);

  expect(await screen.findByText('This reminder no longer exists')).toBeOnTheScreen();
});
