import { failWithNetworkError, type ApiStubs } from '@liasse/core/testing';
import {
  createTestChanges,
  createTestConnection,
  createTestConnectionPage,
  createTestDocument,
} from '@liasse/features/testing';
import { act, screen, userEvent } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../../testing';
import { OrganizationScreen } from './OrganizationScreen';

const CONNECTION = createTestConnection({ documentCount: 1 });
const ENTRY = { id: 'entry-1', connectionId: CONNECTION.id, label: 'Contract', value: '4 021' };

function renderSheet(stubs: ApiStubs = {}) {
  return renderScreen(OrganizationScreen, {
    params: { connectionId: CONNECTION.id },
    stubs: {
      'GET /connections': createTestConnectionPage([CONNECTION]),
      'GET /document-changes': createTestChanges([
        createTestDocument({ id: 'a', title: 'January bill', connectionId: CONNECTION.id }),
        createTestDocument({ id: 'b', title: 'Passport' }),
      ]),
      'GET /info-entries': { items: [ENTRY] },
      ...stubs,
    },
  });
}

it('lists only the organization’s documents', async () => {
  await renderSheet();

  expect(await screen.findByText('January bill')).toBeOnTheScreen();
  expect(screen.queryByText('Passport')).toBeNull();
});

it('says so when the organization no longer exists', async () => {
  await renderSheet({ 'GET /connections': createTestConnectionPage([]) });

  expect(await screen.findByText('This organization was removed')).toBeOnTheScreen();
});

it('offers no collection for a manual organization', async () => {
  const manual = createTestConnection({ state: 'manual', canSync: false });
  await renderSheet({ 'GET /connections': createTestConnectionPage([manual]) });

  await pressButton('More');

  expect(screen.getByRole('button', { name: /^Remove/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Sync now|Reconnect|Disconnect/ })).toBeNull();
});

it('does not sync while offline', async () => {
  const { api, device } = await renderSheet();
  await pressButton('More');
  await act(() => device.setOnline(false));

  await pressButton('Sync now');

  expect(api.getRequests('POST /connections/connection-1/sync')).toEqual([]);
});

it('shows a failed disconnection in its sheet', async () => {
  await renderSheet({ 'POST /connections/connection-1/disconnect': failWithNetworkError });
  await pressButton('More');
  await pressButton(/^Disconnect/);

  await pressButton('Disconnect');

  expect(await screen.findByRole('alert')).toHaveTextContent(/can’t be reached/);
});

it('copies an info entry on a tap', async () => {
  const { device } = await renderSheet();
  await userEvent.press(await screen.findByRole('tab', { name: 'Info' }));

  await pressButton('Copy Contract, 4 021');

  expect(device.services.clipboard.copyText).toHaveBeenCalledWith('4 021');
});
