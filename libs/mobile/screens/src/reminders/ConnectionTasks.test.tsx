import { createTestTask } from '@liasse/features/testing';
import { screen } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../testing';
import { ConnectionTasks } from './ConnectionTasks';

function renderConnectionTasks() {
  const items = [createTestTask({ connectionId: 'edf' }), createTestTask({ id: 'task-2' })];
  return renderScreen(() => <ConnectionTasks connectionId="edf" />, {
    destinations: ['TaskEditor'],
    stubs: { 'GET /tasks': { items } },
  });
}

it('lists only the organization’s tasks', async () => {
  await renderConnectionTasks();

  expect(await screen.findAllByRole('checkbox')).toHaveLength(1);
});

it('starts a new task for the organization', async () => {
  const { getCurrentRoute } = await renderConnectionTasks();

  await pressButton('Add a task');

  expect(getCurrentRoute()?.params).toEqual({ connectionId: 'edf' });
});
