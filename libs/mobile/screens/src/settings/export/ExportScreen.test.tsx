import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../../testing';
import { FREE_ACCOUNT } from '../../testing/settingsFixtures';
import { ExportScreen } from './ExportScreen';

const ZIP = { uri: 'file:///tmp/Liasse.zip', name: 'Liasse.zip', sizeBytes: 2000 };

async function renderExport() {
  const stubs = { 'GET /account': FREE_ACCOUNT, 'POST /account/export': { documents: [] } };
  const rendered = await renderScreen(ExportScreen, { stubs });
  jest.mocked(rendered.device.services.archive.zipDirectory).mockResolvedValue(ZIP);
  return { ...rendered, services: rendered.device.services };
}

test('saves the ZIP where the user chooses', async () => {
  const { services } = await renderExport();

  await pressButton('Create the ZIP');
  await pressButton('Save the ZIP');

  expect(services.filePicker.saveFiles).toHaveBeenCalledWith([ZIP]);
});

test('deletes its copy once the ZIP is saved', async () => {
  const { services } = await renderExport();

  await pressButton('Create the ZIP');
  await pressButton('Save the ZIP');

  await waitFor(() =>
    expect(services.fileStore.deleteTemporaryPath).toHaveBeenLastCalledWith(
      expect.stringMatching(/^export-[^/]+$/),
    ),
  );
});

test('asks before leaving a ZIP that was not saved', async () => {
  await renderExport();
  await pressButton('Create the ZIP');
  await screen.findByText('Your export is ready');

  await pressButton('Back');

  expect(await screen.findByRole('heading', { name: 'Discard the export?' })).toBeOnTheScreen();
});

test('says how much space is missing', async () => {
  const { services } = await renderExport();
  jest.mocked(services.fileStore.getFreeSpaceBytes).mockResolvedValue(3_000_000);

  await pressButton('Create the ZIP');

  expect(await screen.findByText(/needs 50 MB, and 3 MB is free/)).toBeOnTheScreen();
});
