import type { Connection } from '@liasse/api-client';
import { createTestConnection, createTestConnectionPage } from '@liasse/features/testing';
import { act, screen } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../testing';
import { HomeScreen } from './HomeScreen';

function renderHome(connections: Connection[]) {
  return renderScreen(HomeScreen, {
    destinations: ['Catalogue', 'Organization', 'Settings', 'Universe'],
    stubs: { 'GET /connections': createTestConnectionPage(connections) },
  });
}

it('leads from the empty state to the catalogue', async () => {
  const { getCurrentRoute } = await renderHome([]);

  await pressButton('Connect your first organization');

  expect(getCurrentRoute()?.name).toBe('Catalogue');
});

it('refuses to connect while offline', async () => {
  const { device, getCurrentRoute } = await renderHome([]);
  await screen.findByText('Your papers, in one safe');
  await act(() => device.setOnline(false));

  await pressButton('Connect your first organization');

  expect(getCurrentRoute()?.name).toBe('Subject');
});

it('opens a universe from the tile that counts its organizations', async () => {
  const { getCurrentRoute } = await renderHome([
    createTestConnection(),
    createTestConnection({ id: 'connection-2' }),
  ]);

  await pressButton('Energy, 2 organizations');

  expect(getCurrentRoute()).toMatchObject({ name: 'Universe', params: { universe: 'energy' } });
});

it('leads to a connection that needs action', async () => {
  const { getCurrentRoute } = await renderHome([
    createTestConnection({ state: 'needs_action', lastError: 'credentials_rejected' }),
  ]);

  await pressButton(/Check EDF/);

  expect(getCurrentRoute()?.params).toEqual({ connectionId: 'connection-1' });
});

it('opens the settings from the avatar', async () => {
  const { getCurrentRoute } = await renderHome([]);

  await pressButton('Plan & settings');

  expect(getCurrentRoute()?.name).toBe('Settings');
});
