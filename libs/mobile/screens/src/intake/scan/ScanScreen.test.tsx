import type { ScanResult } from '@liasse/core';
import { createTestFile } from '@liasse/features/testing';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../testing';
import { renderIntake } from '../../testing/renderIntake';

const PAGES = ['a', 'b', 'c'].map((name) => createTestFile(name));

/** The scanner returns `results` in order, then `PAGES`. */
async function openScanner(...results: ScanResult[]) {
  const app = await renderIntake({ files: PAGES });
  const scanPages = jest.mocked(app.device.services.scanner.scanPages);
  results.forEach((result) => scanPages.mockResolvedValueOnce(result));
  await pressButton(/^Scan/);
  return app;
}

async function submitScan({ uploadFiles }: Awaited<ReturnType<typeof openScanner>>) {
  await pressButton('Save to my safe');
  await screen.findByText('Saved to your safe');
  const { fields, files } = uploadFiles.mock.calls[0]![0];
  return { fields, pageNames: files.map(({ name }) => name) };
}

it('sends every page in one upload with source=scan', async () => {
  const upload = await submitScan(await openScanner());

  expect(upload).toMatchObject({ fields: { source: 'scan' }, pageNames: ['a', 'b', 'c'] });
});

it('sends the title', async () => {
  const app = await openScanner();

  await fillField('Name (optional)', ' Lease ');

  expect((await submitScan(app)).fields.title).toBe('Lease');
});

it('keeps a page’s rotation when it is moved', async () => {
  const app = await openScanner();
  await userEvent.press(await screen.findByRole('radio', { name: 'Page 2' }));

  await pressButton('Rotate');
  await pressButton('Move the page later');

  const expected = { fields: { rotations: '0,0,90' }, pageNames: ['a', 'c', 'b'] };
  expect(await submitScan(app)).toMatchObject(expected);
});

it('leaves out a removed page', async () => {
  const app = await openScanner();

  await pressButton('Remove');

  expect((await submitScan(app)).pageNames).toEqual(['b', 'c']);
});

it('restores a removed page on Undo', async () => {
  const app = await openScanner();
  await pressButton('Remove');

  await pressButton('Undo');

  expect((await submitScan(app)).pageNames).toEqual(['a', 'b', 'c']);
});

it('appends the pages of a second scan', async () => {
  const app = await openScanner({ status: 'scanned', pages: [createTestFile('first')] });

  await pressButton('Add pages');

  expect((await submitScan(app)).pageNames).toEqual(['first', 'a', 'b', 'c']);
});

it('keeps the pages when a second scan is cancelled', async () => {
  const app = await openScanner({ status: 'scanned', pages: PAGES }, { status: 'cancelled' });

  await pressButton('Add pages');

  expect((await submitScan(app)).pageNames).toEqual(['a', 'b', 'c']);
});

it('returns to the caller when the first scan is cancelled', async () => {
  const { getCurrentRoute } = await openScanner({ status: 'cancelled' });

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Subject'));
});

it.each([
  [101, 1, /100 pages at most. Remove 1 page./],
  [2, 30_000_000, /the limit is 50 MB/],
])('does not send %i pages of %i bytes', async (length, sizeBytes, expected) => {
  const pages = Array.from({ length }, (_, index) => createTestFile(`${index}`, sizeBytes));

  await openScanner({ status: 'scanned', pages });

  expect(await screen.findByText(expected)).toBeVisible();
  expect(screen.getByRole('button', { name: 'Save to my safe' })).toBeDisabled();
});

it('links to the settings when the camera is denied', async () => {
  const { device } = await openScanner({ status: 'permission_denied' });

  await pressButton('Open settings');

  expect(device.services.links.openAppSettings).toHaveBeenCalled();
});

it('offers an upload when the scanner is unavailable', async () => {
  const { getCurrentRoute } = await openScanner({ status: 'unavailable' });

  await pressButton('Upload a file');

  expect(getCurrentRoute()?.name).toBe('Upload');
});

it('asks before discarding the pages', async () => {
  await openScanner();
  await screen.findByRole('radio', { name: 'Page 3' });

  await pressButton('Cancel');

  expect(await screen.findByText(/The 3 scanned pages have not been saved/)).toBeOnTheScreen();
});

it('deletes the files of discarded pages', async () => {
  const { device } = await openScanner();
  await screen.findByRole('radio', { name: 'Page 3' });
  await pressButton('Cancel');

  await pressButton('Discard');

  await waitFor(async () => expect(await device.services.fileStore.listOutboxKeys()).toEqual([]));
});

it('deletes the file of a removed page when the review ends', async () => {
  const app = await openScanner();
  await pressButton('Remove');

  await submitScan(app);

  const { fileStore } = app.device.services;
  await waitFor(async () => expect(await fileStore.listOutboxKeys()).toEqual([]));
});

it('keeps no draft of a saved scan', async () => {
  const app = await openScanner();

  await submitScan(app);

  expect(app.runtime.account.getValue()?.draftStore.drafts.getValue()).toEqual([]);
});

it('keeps the pages when the session expires during the review', async () => {
  const { device, runtime } = await openScanner();
  await screen.findByRole('radio', { name: 'Page 3' });

  await screen.unmount();
  await runtime.session.signOut('expired');

  expect(await device.services.fileStore.listOutboxKeys()).toHaveLength(3);
});
