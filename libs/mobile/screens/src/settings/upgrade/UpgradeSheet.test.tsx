import { useUpgrade } from '@liasse/features';
import { Button } from '@liasse/ui';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import {
  failWithNetworkError,
  pressButton,
  renderScreen,
  StubError,
  type FakeDevice,
} from '../../testing';
import {
  createStoreDevice,
  FREE_ACCOUNT,
  RECEIPT,
  TRIAL_ACCOUNT,
} from '../../testing/settingsFixtures';
import { SettingsBackground } from '../SettingsBackground';

const START_TRIAL = 'Start my free month';
const RECEIPT_ROUTE = 'POST /billing/receipts';

async function openSheet(device?: FakeDevice, initialAccount: object = FREE_ACCOUNT) {
  const onUpgraded = jest.fn();
  let account = initialAccount;
  const acceptReceipt = () => (account = TRIAL_ACCOUNT);

  function LimitedScreen(): ReactElement {
    const { showUpgrade } = useUpgrade();
    return (
      <>
        <Button label="Add a bank" onPress={() => showUpgrade({ limit: 'banks', onUpgraded })} />
        <SettingsBackground />
      </>
    );
  }

  const stubs = { 'GET /account': () => account, [RECEIPT_ROUTE]: acceptReceipt };
  const rendered = await renderScreen(LimitedScreen, { device, stubs });
  await pressButton('Add a bank');
  return { ...rendered, onUpgraded, acceptReceipt };
}

test('names the limit', async () => {
  await openSheet(createStoreDevice().device);

  expect(await screen.findByRole('heading', { name: 'Bank limit reached' })).toBeOnTheScreen();
});

test('buys the chosen offer for this account', async () => {
  const { device, billing } = createStoreDevice({ status: 'cancelled' });
  await openSheet(device);

  await userEvent.press(await screen.findByRole('radio', { name: /Yearly/ }));
  await pressButton(START_TRIAL);

  expect(billing.purchase).toHaveBeenCalledWith('premium_yearly', FREE_ACCOUNT.id);
});

test('resumes the refused action once the server accepts the receipt', async () => {
  const { onUpgraded } = await openSheet(createStoreDevice().device);

  await pressButton(START_TRIAL);

  await waitFor(() => expect(onUpgraded).toHaveBeenCalledTimes(1));
});

test('offers no trial to an account that has had one', async () => {
  await openSheet(createStoreDevice().device, {
    ...FREE_ACCOUNT,
    trialEndsAt: '2026-01-01T00:00:00Z',
  });

  expect(await screen.findByRole('button', { name: 'Subscribe' })).toBeOnTheScreen();
});

test.each([
  ['cancelled', /Purchase cancelled/],
  ['failed', /didn’t go through/],
  ['pending', /Waiting for approval/],
] as const)('explains a %s purchase', async (status, expectedText) => {
  await openSheet(createStoreDevice({ status }).device);

  await pressButton(START_TRIAL);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('completes a pending purchase on return to the foreground', async () => {
  const { device, billing } = createStoreDevice({ status: 'pending' });
  const { onUpgraded } = await openSheet(device);
  await pressButton(START_TRIAL);
  billing.restore.mockResolvedValue([RECEIPT]);

  await act(() => device.setAppStatus('active'));

  await waitFor(() => expect(onUpgraded).toHaveBeenCalledTimes(1));
});

test('keeps the receipt until the server is reachable again', async () => {
  const { api, device, onUpgraded, acceptReceipt } = await openSheet(createStoreDevice().device);
  api.addStubs({ [RECEIPT_ROUTE]: failWithNetworkError });
  await pressButton(START_TRIAL);
  await screen.findByText('Purchase saved');

  api.addStubs({ [RECEIPT_ROUTE]: acceptReceipt });
  await act(() => device.setOnline(true));

  await waitFor(() => expect(onUpgraded).toHaveBeenCalledTimes(1));
});

test('does not resume the action after the sheet was closed', async () => {
  const { api, device, onUpgraded, acceptReceipt } = await openSheet(createStoreDevice().device);
  api.addStubs({ [RECEIPT_ROUTE]: failWithNetworkError });
  await pressButton(START_TRIAL);
  await pressButton('Done');

  api.addStubs({ [RECEIPT_ROUTE]: acceptReceipt });
  await act(() => device.setOnline(true));

  await screen.findByText('Premium is active');
  expect(onUpgraded).not.toHaveBeenCalled();
});

test('explains a receipt that the server refuses', async () => {
  const { api } = await openSheet(createStoreDevice().device);
  api.addStubs({ [RECEIPT_ROUTE]: new StubError(409, 'receipt_other_account') });

  await pressButton(START_TRIAL);

  expect(await screen.findByText(/belongs to another Liasse account/)).toBeOnTheScreen();
});

test('says that an ended subscription leaves nothing to restore', async () => {
  const { device, billing } = createStoreDevice();
  billing.restore.mockResolvedValue([RECEIPT]);
  const { api } = await openSheet(device);
  api.addStubs({ [RECEIPT_ROUTE]: new StubError(409, 'subscription_inactive') });

  await pressButton('Restore purchases');

  expect(await screen.findByText(/no active subscription/)).toBeOnTheScreen();
});

test('says that purchases are unavailable without a store adapter', async () => {
  await openSheet();

  expect(await screen.findByText(/Purchases are unavailable/)).toBeOnTheScreen();
});
