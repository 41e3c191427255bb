import { createTestChanges, createTestDocument, createTestFile } from '@liasse/features/testing';
import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { fillField, pressButton } from '../../testing';
import { renderIntake } from '../../testing/renderIntake';

async function openForm(options?: Parameters<typeof renderIntake>[0]) {
  const app = await renderIntake(options);
  await pressButton(/^Upload/);
  return app;
}

async function selectOption(field: RegExp, option: string) {
  await pressButton(field);
  await userEvent.press(await screen.findByRole('radio', { name: new RegExp(`${option}$`) }));
}

async function submitAndGetFields({ uploadFiles }: Awaited<ReturnType<typeof openForm>>) {
  await pressButton('Upload 1 file');
  await screen.findByText('Saved to your safe');
  return uploadFiles.mock.calls[0]?.[0].fields;
}

it('returns to the caller when the picker is cancelled', async () => {
  const { getCurrentRoute } = await openForm({ files: [] });

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Subject'));
});

it('leaves the type to detection by default', async () => {
  expect(await submitAndGetFields(await openForm())).not.toHaveProperty('docType');
});

it('sends the caller’s preset', async () => {
  const preset = { docType: 'payslip', periodMonth: '2026-11' } as const;

  expect(await submitAndGetFields(await openForm({ preset }))).toMatchObject(preset);
});

it('drops the preset’s period when the type changes', async () => {
  const app = await openForm({ preset: { docType: 'payslip', periodMonth: '2026-11' } });

  await selectOption(/^Type/, 'Other');

  expect(await submitAndGetFields(app)).not.toHaveProperty('periodMonth');
});

it('saves to the chosen organization', async () => {
  const app = await openForm();

  await selectOption(/^Save to/, 'EDF');

  expect(await submitAndGetFields(app)).toMatchObject({ connectionId: 'connection-1' });
});

it('saves to an existing folder', async () => {
  const changes = createTestChanges([createTestDocument({ folder: 'Flat' })]);
  const app = await openForm({ stubs: { 'GET /document-changes': changes } });

  await selectOption(/^Save to/, 'Flat');

  expect(await submitAndGetFields(app)).toMatchObject({ folder: 'Flat' });
});

it('saves to a new folder', async () => {
  const app = await openForm();
  await pressButton(/^Save to/);
  await pressButton('New folder');

  await fillField('Folder name', ' Car ');
  await pressButton('Done');

  expect(await submitAndGetFields(app)).toMatchObject({ folder: 'Car' });
});

it('refuses a file over 50 MB before any transfer', async () => {
  await openForm({ files: [createTestFile('Film.pdf', 50_000_001)] });

  expect(await screen.findByText('This file is larger than 50 MB.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Upload' })).toBeDisabled();
});

it('explains a cloud file that could not be copied', async () => {
  const { device } = await renderIntake();
  const { pickFiles } = jest.mocked(device.services.filePicker);
  pickFiles.mockResolvedValue([{ status: 'failed', name: 'Lease.pdf' }]);

  await pressButton(/^Upload/);

  expect(await screen.findByText(/couldn’t be copied/)).toBeVisible();
});

it('adds more files to those already chosen', async () => {
  await openForm();

  await pressButton('Add files');

  expect(await screen.findByRole('button', { name: 'Upload 2 files' })).toBeEnabled();
});

it('does not send a removed file', async () => {
  const app = await openForm({ files: [createTestFile('a.pdf'), createTestFile('b.pdf')] });

  await pressButton('Remove a.pdf');
  await submitAndGetFields(app);

  expect(app.uploadFiles.mock.calls).toMatchObject([[{ files: [{ name: 'b.pdf' }] }]]);
});

it('asks before discarding the chosen files', async () => {
  await openForm();
  await screen.findByText('Lease.pdf');

  await pressButton('Cancel');

  expect(await screen.findByRole('heading', { name: 'Discard this upload?' })).toBeOnTheScreen();
});
