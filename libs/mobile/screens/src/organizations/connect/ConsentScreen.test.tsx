import { createTestConnection, createTestConnectionPage } from '@liasse/features/testing';
import { act, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderScreen } from '../../testing';
import { ConsentScreen } from './ConsentScreen';

const REQUEST = { authorizationUrl: 'https://bank.test/', redirectUri: 'https://api.test/done' };
const CONSENT_PATH = '/connections/connection-1/consent';

async function renderConsent(isNewConnection = true) {
  const connection = createTestConnection();
  const rendered = await renderScreen(ConsentScreen, {
    params: { connectionId: connection.id, request: REQUEST, isNewConnection },
    stubs: {
      'GET /connections': createTestConnectionPage([connection]),
      [`POST ${CONSENT_PATH}`]: connection,
    },
  });
  await screen.findByRole('heading', { name: connection.orgName });
  const webView = rendered.device.services.views.WebView as jest.Mock;
  return { ...rendered, getWebViewProps: () => webView.mock.lastCall[0] };
}

it('shows the host name of the page that is displayed', async () => {
  const { getWebViewProps } = await renderConsent();

  await act(() => getWebViewProps().onLoad('https://login.other.test/a'));

  expect(screen.getByText('login.other.test')).toBeOnTheScreen();
});

it('blocks a URL that has no host name to show', async () => {
  const { getWebViewProps } = await renderConsent();

  const isAllowed = await act(() => getWebViewProps().onNavigationRequest('data:text/html,login'));

  expect(isAllowed).toBe(false);
});

it('asks before a page opens another app', async () => {
  const { device, getWebViewProps } = await renderConsent();

  await act(() => getWebViewProps().onNavigationRequest('bank://confirm'));

  expect(await screen.findByText(/^bank.test wants to open an app/)).toBeOnTheScreen();
  expect(device.services.links.openUrl).not.toHaveBeenCalled();
});

it('opens the other app on confirmation', async () => {
  const { device, getWebViewProps } = await renderConsent();
  await act(() => getWebViewProps().onNavigationRequest('bank://confirm'));

  await pressButton('Open the app');

  expect(device.services.links.openUrl).toHaveBeenCalledWith('bank://confirm');
});

it('says when the other app is not installed', async () => {
  const { device, getWebViewProps } = await renderConsent();
  jest.mocked(device.services.links.openUrl).mockRejectedValue(new Error('No activity found'));
  await act(() => getWebViewProps().onNavigationRequest('bank://confirm'));

  await pressButton('Open the app');

  expect(await screen.findByText(/This app isn’t on your phone/)).toBeOnTheScreen();
});

it('sends the code of the redirect to the server', async () => {
  const { api, getWebViewProps } = await renderConsent();

  await act(() => getWebViewProps().onNavigationRequest('https://api.test/done?state=s&code=c'));

  await screen.findByText('EDF is connected');
  expect(api.getRequests(`POST ${CONSENT_PATH}`)[0]?.body).toEqual({ state: 's', code: 'c' });
});

it.each([
  [true, 'DELETE /connections/connection-1'],
  [false, `DELETE ${CONSENT_PATH}`],
])('cancels with isNewConnection %s through %s', async (isNewConnection, expectedRoute) => {
  const { api } = await renderConsent(isNewConnection);

  await pressButton('Cancel');

  await waitFor(() => expect(api.getRequests(expectedRoute)).toHaveLength(1));
});
