import { render, screen } from '@testing-library/react-native';
import { Networking } from 'react-native';
import { WebView as NativeWebView, type WebViewProps } from 'react-native-webview';

import { setPlatform } from '../testing/platform';
import { WebView } from './WebView';

jest.mock('react-native-webview', () => ({ WebView: jest.fn(() => null) }));

type NavigationRequest = Parameters<NonNullable<WebViewProps['onShouldStartLoadWithRequest']>>[0];

async function renderBlockingWebView(): Promise<WebViewProps> {
  await render(
    <WebView
      url="https://bank.test/consent"
      onNavigationRequest={() => false}
      onLoad={jest.fn()}
      onError={jest.fn()}
    />,
  );
  return jest.mocked(NativeWebView).mock.lastCall![0] as WebViewProps;
}

test.each([
  [true, 'https://other.test', false],
  [undefined, 'https://other.test', false],
  [false, 'https://other.test', true],
  [false, 'bank://confirm', false],
])('with isTopFrame %s, the blocked URL %s loads: %s', async (isTopFrame, url, expected) => {
  const props = await renderBlockingWebView();

  const request = { url, isTopFrame } as NavigationRequest;

  expect(props.onShouldStartLoadWithRequest?.(request)).toBe(expected);
});

test('uses a private session', async () => {
  expect(await renderBlockingWebView()).toMatchObject({ incognito: true, cacheEnabled: false });
});

test('clears cookies on unmount on Android', async () => {
  const clearCookies = jest.spyOn(Networking, 'clearCookies').mockImplementation();
  setPlatform('android');
  await renderBlockingWebView();

  await screen.unmount();

  expect(clearCookies).toHaveBeenCalled();
});
