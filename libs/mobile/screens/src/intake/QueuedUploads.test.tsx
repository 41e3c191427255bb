import { acceptUpload, refuseUpload } from '@liasse/features/testing';
import { act, screen } from '@testing-library/react-native';
import { pressButton } from '../testing';
import { renderIntake } from '../testing/renderIntake';

async function queueOffline() {
  const app = await renderIntake({ preset: { connectionId: 'connection-1' } });
  await act(() => app.device.setOnline(false));
  await pressButton(/^Upload/);
  await pressButton('Upload 1 file');
  await pressButton('Done');
  return app;
}

async function queueAndReconnect(respond: ReturnType<typeof acceptUpload>) {
  const app = await queueOffline();
  app.uploadFiles.mockImplementationOnce(respond);
  await act(() => app.device.setOnline(true));
  return app;
}

it('lists an upload that waits for the network', async () => {
  await queueOffline();

  expect(await screen.findByText('Will be sent when you are back online')).toBeVisible();
});

it('announces an upload that is saved after the user has left', async () => {
  await queueAndReconnect(acceptUpload());

  expect(await screen.findByText('Saved to your safe')).toBeOnTheScreen();
});

it('announces a refusal that arrives after the user has left', async () => {
  await queueAndReconnect(refuseUpload('file_unreadable'));

  expect(await screen.findByText('“Lease.pdf” was not saved')).toBeOnTheScreen();
});

it('opens the existing document from the announcement of a duplicate', async () => {
  const { getCurrentRoute } = await queueAndReconnect(acceptUpload({ id: 'existing' }, 200));

  await pressButton('Open');

  expect(getCurrentRoute()?.params).toEqual({ documentId: 'existing' });
});

it('sends a refused upload again, with the same id, on Retry', async () => {
  const { uploadFiles } = await queueAndReconnect(refuseUpload('checksum_mismatch'));

  await pressButton('Retry: Lease.pdf');

  const [firstId, secondId] = uploadFiles.mock.calls.map(([{ fields }]) => fields.id);
  expect(secondId).toBe(firstId);
});

it('saves to My documents when the organization has been removed', async () => {
  const { uploadFiles } = await queueAndReconnect(refuseUpload('not_found', 404));

  await pressButton('Save to My documents: Lease.pdf');

  expect(uploadFiles.mock.lastCall?.[0].fields).not.toHaveProperty('connectionId');
});

it('deletes the local copy of a discarded upload', async () => {
  const { device } = await queueOffline();

  await pressButton('Discard Lease.pdf');
  await pressButton('Discard');

  expect(await device.services.fileStore.listOutboxKeys()).toEqual([]);
});
