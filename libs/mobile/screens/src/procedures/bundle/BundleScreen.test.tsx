import type { Procedure } from '@liasse/api-client';
import {
  createTestBundle,
  createTestBundleJob,
  createTestProcedure,
} from '@liasse/features/testing';
import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../../testing';
import { createProcedureStubs } from '../testing';
import { BundleScreen } from './BundleScreen';

const FINISHED = { bundle: createTestBundle(), bundleJob: createTestBundleJob({}) };
const TOO_LARGE = createTestBundleJob({ errorCode: 'bundle_too_large', smallestSizeBytes: 3e6 });

function renderBundle(values: Partial<Procedure>) {
  return renderScreen(BundleScreen, {
    params: { procedureId: 'procedure-1', followsJob: true },
    destinations: ['ShareComposer'],
    stubs: createProcedureStubs(createTestProcedure(values)),
  });
}

test('a finished bundle gives its size and how long it is good', async () => {
  await renderBundle(FINISHED);

  expect(await screen.findByText('16 pages · 2.8 MB · watermarked')).toBeOnTheScreen();
  expect(screen.getByText('Good until 4 April 2027')).toBeOnTheScreen();
});

test('a running job is polled until it ends with a haptic tick', async () => {
  const { api, device } = await renderBundle({
    bundleJob: createTestBundleJob({ state: 'running' }),
  });
  await screen.findByText('Building your file…');

  api.addStubs(createProcedureStubs(createTestProcedure(FINISHED)));

  await screen.findByText('Your file is ready', {}, { timeout: 10_000 });
  expect(device.services.haptics.playFeedback).toHaveBeenCalledWith('success');
});

test('"Share securely" opens the composer with the bundle', async () => {
  const { getCurrentRoute } = await renderBundle(FINISHED);

  await pressButton('Share securely');

  expect(getCurrentRoute()).toMatchObject({
    name: 'ShareComposer',
    params: { documentIds: ['bundle-1'] },
  });
});

test('an outdated bundle offers a rebuild', async () => {
  await renderBundle({ ...FINISHED, isBundleOutdated: true });

  expect(await screen.findByRole('button', { name: 'Rebuild bundle' })).toBeEnabled();
});

test('a size failure is retried at the reachable size with the same options', async () => {
  const { api } = await renderBundle({ bundleJob: TOO_LARGE });

  await pressButton(/Build at 3\sMB/);

  await waitFor(() =>
    expect(api.getRequests('POST /procedures/procedure-1/bundle')[0]?.body).toEqual({
      hasCoverPage: true,
      watermarkText: 'Location',
      maxSizeBytes: 3e6,
    }),
  );
});

test('the earlier bundle can be opened after a failed rebuild', async () => {
  await renderBundle({ ...FINISHED, bundleJob: TOO_LARGE });

  await pressButton('Open the earlier file');

  expect(await screen.findByText('Your file is ready')).toBeOnTheScreen();
});
