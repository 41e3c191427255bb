import type { Organization } from '@liasse/api-client';
import { StubError, type ApiStubs } from '@liasse/core/testing';
import {
  createTestConnection,
  createTestConnectionPage,
  createTestOrganization,
} from '@liasse/features/testing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../../testing';
import { CatalogueScreen } from './CatalogueScreen';

function renderCatalogue(values: Partial<Organization> = {}, stubs: ApiStubs = {}) {
  return renderScreen(CatalogueScreen, {
    destinations: ['Credentials', 'Consent', 'Organization'],
    stubs: {
      'GET /organizations': { items: [createTestOrganization(values)] },
      'GET /connections': createTestConnectionPage([]),
      'GET /organizations/edf/quota': null,
      ...stubs,
    },
  });
}

it.each<[Partial<Organization>, string]>([
  [{ isPartner: true }, 'Partner'],
  [{ connectorKind: 'manual' }, 'Manual'],
])('marks %j as %s', async (values, expected) => {
  await renderCatalogue(values);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

it('opens the sheet of an organization that is already connected', async () => {
  const page = createTestConnectionPage([createTestConnection()]);
  const { getCurrentRoute } = await renderCatalogue({}, { 'GET /connections': page });

  await pressButton(/Connected/);

  expect(getCurrentRoute()?.name).toBe('Organization');
});

it('opens the credentials form once the quota allows it', async () => {
  const { getCurrentRoute } = await renderCatalogue();

  await pressButton(/^EDF/);

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Credentials'));
});

it('creates no connection when the quota check fails', async () => {
  const { api } = await renderCatalogue(
    { connectorKind: 'oauth' },
    { 'GET /organizations/edf/quota': new StubError(429, 'rate_limited') },
  );

  await pressButton(/^EDF/);

  await screen.findByText(/Too many attempts/);
  expect(api.getRequests('POST /connections')).toEqual([]);
});

it('does not start a connection while offline', async () => {
  const { api, device } = await renderCatalogue();
  await screen.findByText('With your login');
  await act(() => device.setOnline(false));

  await pressButton(/^EDF/);

  expect(api.getRequests('GET /organizations/edf/quota')).toEqual([]);
});
