import type { Connection } from '@liasse/api-client';
import {
  createTestConnection,
  createTestConnectionPage,
  createTestOrganization,
} from '@liasse/features/testing';
import { screen } from '@testing-library/react-native';
import { fillField, pressButton, renderScreen } from '../../testing';
import { CredentialsScreen } from './CredentialsScreen';

/** `outcome` is the connection as the server lists it after the login was sent. */
async function submitLogin(outcome: Partial<Connection>) {
  const rendered = await renderScreen(CredentialsScreen, {
    params: { organization: createTestOrganization() },
    destinations: ['Organization'],
    stubs: {
      'POST /connections': createTestConnection({ state: 'connecting', isSyncing: true }),
      'GET /connections': createTestConnectionPage([createTestConnection(outcome)]),
    },
  });
  await fillField('Username', ' camille ');
  await fillField('Password', ' secret ');
  await pressButton('Connect');
  return rendered;
}

it('trims the identifier and sends the password as typed', async () => {
  const { api } = await submitLogin({});

  await screen.findByText('EDF is connected');
  expect(api.getRequests('POST /connections')[0]?.body).toEqual({
    orgId: 'edf',
    credentials: { identifier: 'camille', password: ' secret ' },
  });
});

it('returns to the form as it was typed when the login is refused', async () => {
  await submitLogin({ state: 'needs_action', lastError: 'credentials_rejected' });

  expect(await screen.findByRole('alert')).toHaveTextContent(/EDF refused this login/);
  expect(screen.getByLabelText('Username')).toHaveDisplayValue(' camille ');
});

it('explains a first sync that stopped', async () => {
  await submitLogin({ state: 'needs_action', lastError: 'storage_full' });

  expect(await screen.findByText('Your safe is full')).toBeOnTheScreen();
});

it('opens the sheet while the first sync is still running', async () => {
  const { getCurrentRoute } = await submitLogin({ state: 'connecting', isSyncing: true });

  await pressButton('Continue in the background');

  expect(getCurrentRoute()?.name).toBe('Organization');
});
