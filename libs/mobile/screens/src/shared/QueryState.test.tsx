import { useAccount } from '@liasse/features';
import { Text } from '@liasse/ui';
import { screen } from '@testing-library/react-native';
import { createFakeDevice, pressButton, renderScreen, StubError, TEST_ACCOUNT } from '../testing';
import { QueryState } from './QueryState';

function AccountEmail() {
  return <QueryState query={useAccount()}>{({ email }) => <Text>{email}</Text>}</QueryState>;
}

it('loads again on Retry after a failure', async () => {
  const stubs = { 'GET /account': new StubError(409, 'conflict') };
  const { api } = await renderScreen(AccountEmail, { stubs });
  await screen.findByText('This couldn’t be loaded');
  api.addStubs({ 'GET /account': TEST_ACCOUNT });

  await pressButton('Retry');

  expect(await screen.findByText(TEST_ACCOUNT.email)).toBeVisible();
});

it('says that uncached data is not available offline', async () => {
  const device = createFakeDevice();
  device.setOnline(false);

  await renderScreen(AccountEmail, { device });

  expect(await screen.findByText('Not available offline')).toBeVisible();
});
