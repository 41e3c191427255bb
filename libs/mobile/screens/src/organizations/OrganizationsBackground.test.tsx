import type { Connection } from '@liasse/api-client';
import { failWithNetworkError, TEST_ACCOUNT, type ApiStubs } from '@liasse/core/testing';
import { createTestConnection, createTestConnectionPage } from '@liasse/features/testing';
import { Button } from '@liasse/ui';
import { waitFor } from '@testing-library/react-native';
import { useRefresh } from '../shared/useRefresh';
import { pressButton, renderScreen } from '../testing';
import { OrganizationsBackground } from './OrganizationsBackground';

const UNSEEN_IDS = ['document-1', 'document-2'];

function BackgroundWithRefetch() {
  const { onRefresh } = useRefresh(['connections']);
  return (
    <>
      <OrganizationsBackground />
      <Button label="Refetch" onPress={onRefresh} />
    </>
  );
}

/** Resolves once the app has reported the unseen documents. */
async function renderBackground(stubs: ApiStubs = {}, others: Connection[] = []) {
  const connection = createTestConnection({ unseenDocumentIds: UNSEEN_IDS });
  const rendered = await renderScreen(BackgroundWithRefetch, {
    stubs: {
      'GET /account': { ...TEST_ACCOUNT, isDocumentNotificationEnabled: true },
      'GET /connections': createTestConnectionPage([connection, ...others]),
      'POST /seen-documents': null,
      ...stubs,
    },
  });
  const getReports = () => rendered.api.getRequests('POST /seen-documents');
  await waitFor(() => expect(getReports()).toHaveLength(1));
  const showNotification = jest.mocked(rendered.device.services.notifications.showNotification);
  return { ...rendered, getReports, showNotification };
}

it('announces an organization’s new documents in one notification', async () => {
  const { showNotification } = await renderBackground();

  expect(showNotification.mock.calls.flat()).toMatchObject([
    { title: '2 new documents', data: { route: 'Organization', connectionId: 'connection-1' } },
  ]);
});

it('shows no notification when the option is off', async () => {
  const account = { ...TEST_ACCOUNT, isDocumentNotificationEnabled: false };

  const { showNotification } = await renderBackground({ 'GET /account': account });

  expect(showNotification).not.toHaveBeenCalled();
});

it('leaves out the documents of a sync that is still running', async () => {
  const syncing = createTestConnection({ id: 'other', isSyncing: true, unseenDocumentIds: ['a'] });

  const { getReports } = await renderBackground({}, [syncing]);

  expect(getReports()[0]?.body).toEqual({ documentIds: UNSEEN_IDS });
});

it('repeats a failed report without repeating the notification', async () => {
  const { getReports, showNotification } = await renderBackground({
    'POST /seen-documents': failWithNetworkError,
  });

  await pressButton('Refetch');

  await waitFor(() => expect(getReports()).toHaveLength(2));
  expect(showNotification).toHaveBeenCalledTimes(1);
});
