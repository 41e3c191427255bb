import { createTestTask } from '@liasse/features/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, renderScreen } from '../../testing';
import { TaskEditorScreen } from './TaskEditorScreen';

function renderEditor(params: object, task = createTestTask()) {
  return renderScreen(TaskEditorScreen, { params, stubs: { 'GET /tasks': { items: [task] } } });
}

it('creates a task for the given organization', async () => {
  const { api } = await renderEditor({ connectionId: 'edf' });

  await fillField('Title', ' Send the meter reading ');
  await pressButton('Save');

  await waitFor(() =>
    expect(api.getRequests('POST /tasks')[0]?.body).toMatchObject({
      title: 'Send the meter reading',
      connectionId: 'edf',
    }),
  );
});

it('asks for a title', async () => {
  await renderEditor({});

  await pressButton('Save');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

it('says when the notifications will come', async () => {
  await renderEditor({ taskId: 'task-1' });

  expect(
    await screen.findByText('Scheduled for Wed 13 Jan, 09:00, then Sat 16 Jan, 09:00.'),
  ).toBeOnTheScreen();
});

it('keeps the kind of a procedure’s deadline', async () => {
  await renderEditor({ taskId: 'task-1' }, createTestTask({ kind: 'deadline', procedureId: 'p' }));

  await screen.findByLabelText('Title');

  expect(screen.queryByText('Appointment')).not.toBeOnTheScreen();
});

it('asks before discarding typed text', async () => {
  await renderEditor({});
  await fillField('Title', 'Call');

  await pressButton('Cancel');

  expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});
