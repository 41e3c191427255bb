import type { WebViewProps } from '@liasse/core';
import { type ReactElement, useEffect } from 'react';
import { Networking, Platform } from 'react-native';
import { WebView as NativeWebView } from 'react-native-webview';

/** What a page may load in an iframe. Any other scheme is a call to another app. */
const FRAME_URL_PATTERN = /^(https?|about|blob|data):/i;

/** On Android, `incognito` clears the process-wide cookie store on mount only. */
function clearAndroidCookies(): void {
  if (Platform.OS === 'android') Networking.clearCookies(() => undefined);
}

export function WebView({ url, onNavigationRequest, onLoad, onError }: WebViewProps): ReactElement {
  useEffect(() => clearAndroidCookies, []);

  return (
    <NativeWebView
      source={{ uri: url }}
      incognito
      cacheEnabled={false}
      // The library hands a URL outside this list to the system, bypassing onNavigationRequest.
      originWhitelist={['*']}
      // Android omits isTopFrame.
      onShouldStartLoadWithRequest={(request) =>
        (request.isTopFrame === false && FRAME_URL_PATTERN.test(request.url)) ||
        onNavigationRequest(request.url)
      }
      onLoad={({ nativeEvent }) => onLoad(nativeEvent.url)}
      onError={() => onError()}
      onHttpError={() => onError()}
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
