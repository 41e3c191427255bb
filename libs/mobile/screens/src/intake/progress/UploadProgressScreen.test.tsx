import type { FileTransfer } from '@liasse/core';
import { acceptUpload, createTestFile, refuseUpload } from '@liasse/features/testing';
import { act, screen } from '@testing-library/react-native';
import { fillField, pressButton, TEST_ACCOUNT } from '../../testing';
import { renderIntake } from '../../testing/renderIntake';

/** The server gives `responses` in order, then accepts every upload. */
async function submitFiles(responses: FileTransfer['uploadFiles'][], files = [createTestFile()]) {
  const app = await renderIntake({ files });
  responses.forEach((respond) => app.uploadFiles.mockImplementationOnce(respond));
  await pressButton(/^Upload/);
  await pressButton(/^Upload \d/);
  return app;
}

async function enterPassword(password: string) {
  await fillField('PDF password', password);
  await pressButton('Unlock and save');
}

it('shows the progress of a transfer', async () => {
  await submitFiles([({ onProgress }) => new Promise(() => onProgress?.(40, 100))]);

  expect(await screen.findByText('Sending… 40%')).toBeVisible();
});

it('opens the existing document of a duplicate', async () => {
  const app = await submitFiles([acceptUpload({ id: 'existing', title: 'Old lease' }, 200)]);

  await pressButton('Open Old lease');

  expect(app.getCurrentRoute()?.params).toEqual({ documentId: 'existing' });
});

it.each([
  ['file_type_unsupported', /format isn’t accepted/],
  ['file_unreadable', /damaged or incomplete/],
  ['page_limit_exceeded', /too many pages/],
  ['pixel_limit_exceeded', /dimensions are too large/],
] as const)('explains the refusal %s', async (code, expected) => {
  await submitFiles([refuseUpload(code)]);

  expect(await screen.findByText(expected)).toBeVisible();
});

it('saves the other files after a refusal', async () => {
  const files = [createTestFile('a.pdf'), createTestFile('b.pdf'), createTestFile('c.pdf', 0)];

  await submitFiles([refuseUpload('file_unreadable')], files);

  expect(await screen.findByRole('heading', { name: '1 of 3 in your safe' })).toBeVisible();
});

it('asks for the password of a protected PDF and sends it', async () => {
  const { uploadFiles } = await submitFiles([refuseUpload('password_required')]);

  await enterPassword(' secret');

  await screen.findByText('Saved to your safe');
  expect(uploadFiles.mock.lastCall?.[0].fields.password).toBe(' secret');
});

it('asks again after a wrong password', async () => {
  await submitFiles([refuseUpload('password_required'), refuseUpload('password_incorrect')]);

  await enterPassword('wrong');

  expect(await screen.findByText('This password doesn’t open the PDF.')).toBeOnTheScreen();
  expect(screen.getByLabelText('PDF password')).toHaveDisplayValue('');
});

it('does not ask again for a password that the user declined to give', async () => {
  const { device } = await submitFiles([refuseUpload('password_required')]);
  await pressButton('Close');

  await act(() => device.setAppStatus('active'));

  expect(await screen.findByRole('button', { name: 'Enter password: Lease.pdf' })).toBeVisible();
});

it('offers Premium when the safe is full', async () => {
  await submitFiles([refuseUpload('quota_storage', 413)]);

  expect(await screen.findByRole('heading', { name: 'Your safe is full' })).toBeOnTheScreen();
});

it('resumes a refused upload once storage is unlimited', async () => {
  const { api, runtime } = await submitFiles([refuseUpload('quota_storage', 413)]);
  await screen.findByRole('heading', { name: 'Your safe is full' });

  api.addStubs({ 'GET /account': { ...TEST_ACCOUNT, plan: 'trial', storageLimitBytes: null } });
  await act(() => runtime.account.getValue()?.queryClient.invalidateQueries());

  expect(await screen.findByText('Saved to your safe')).toBeVisible();
});
