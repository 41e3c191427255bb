import { saveInfoEntryWrite } from '@liasse/features';
import { act, screen, waitFor } from '@testing-library/react-native';
import { fillField, pressButton, renderScreen, StubError } from '../../testing';
import { InfoEditorScreen } from './InfoEditorScreen';

const FIELDS = { connectionId: 'connection-1', label: 'Contract', value: '4 021' };

function renderEditor() {
  return renderScreen(InfoEditorScreen, {
    params: { connectionId: FIELDS.connectionId, entry: { ...FIELDS, id: 'entry-1' } },
    stubs: { 'PUT /info-entries/entry-1': {}, 'DELETE /info-entries/entry-1': null },
  });
}

it('saves an edit under the entry’s id', async () => {
  const { api } = await renderEditor();
  await fillField('Value', ' 5 000 ');

  await pressButton('Save');

  await waitFor(() =>
    expect(api.getRequests('PUT /info-entries/entry-1')).toMatchObject([
      { body: { ...FIELDS, value: '5 000' } },
    ]),
  );
});

it('refuses a blank value', async () => {
  await renderEditor();
  await fillField('Value', ' ');

  await pressButton('Save');

  expect(await screen.findByText('Fill in this field.')).toBeOnTheScreen();
});

it('asks before discarding an edit', async () => {
  await renderEditor();
  await fillField('Value', '5 000');

  await pressButton('Cancel');

  expect(screen.getByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
});

it('deletes the entry after a confirmation', async () => {
  const { api } = await renderEditor();
  await pressButton('Delete this info');

  await pressButton('Delete');

  await waitFor(() => expect(api.getRequests('DELETE /info-entries/entry-1')).toHaveLength(1));
});

it('deletes an entry whose last edit was refused', async () => {
  const { api, runtime } = await renderEditor();
  const { writeQueue } = runtime.account.getValue()!;
  api.addStubs({ 'PUT /info-entries/entry-1': new StubError(422, 'validation_failed') });
  await act(() => writeQueue.enqueue(saveInfoEntryWrite, { recordId: 'entry-1', payload: FIELDS }));
  await waitFor(() => expect(writeQueue.writes.getValue()).toMatchObject([{ status: 'refused' }]));
  await pressButton('Delete this info');

  await pressButton('Delete');

  await waitFor(() => expect(api.getRequests('DELETE /info-entries/entry-1')).toHaveLength(1));
});
