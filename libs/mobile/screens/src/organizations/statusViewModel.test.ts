import type { Connection } from '@liasse/api-client';
import { createI18n } from '@liasse/core';
import { createTestConnection } from '@liasse/features/testing';
import { getConnectionNotice } from './statusViewModel';

const { t } = createI18n('en');

it.each<[Partial<Connection>, string]>([
  [{ state: 'needs_action', lastError: 'credentials_rejected' }, 'reconnect'],
  [{ state: 'needs_action', lastError: 'consent_expired' }, 'reconnect'],
  [{ state: 'needs_action', lastError: 'storage_full' }, 'upgrade'],
  [{ state: 'needs_action', lastError: 'plan_limit' }, 'upgrade'],
  [{ state: 'error', lastError: 'provider_unavailable' }, 'sync'],
  [{ state: 'disconnected' }, 'reconnect'],
  [{ state: 'connecting', consentRequest: { authorizationUrl: '', redirectUri: '' } }, 'consent'],
])('offers for %j the remedy %s', (values, expected) => {
  expect(getConnectionNotice(createTestConnection(values), t)?.remedy).toBe(expected);
});

it('explains nothing about an active connection', () => {
  expect(getConnectionNotice(createTestConnection(), t)).toBeNull();
});

it('hides the previous error during a sync', () => {
  const connection = createTestConnection({ state: 'error', isSyncing: true });

  expect(getConnectionNotice(connection, t)).toBeNull();
});

it('offers to connect a manual organization that has gained a connector', () => {
  const connection = createTestConnection({ state: 'manual' });

  expect(getConnectionNotice(connection, t, 'oauth')?.remedy).toBe('connect');
});
