import type { WebViewProps } from '@liasse/core';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';

import './views.css';
import { fetchWebPage, interceptNavigations, type PageRequest } from './webPages';

/**
 * An iframe hides cross-origin navigations and all redirects. So this view fetches each page
 * itself, and shows it as a same-origin `srcdoc`.
 */
export function WebView({ url, onNavigationRequest, onLoad, onError }: WebViewProps): ReactElement {
  const [navigation, setNavigation] = useState<PageRequest>();
  const [html, setHtml] = useState<string>();
  const isNavigationAllowed = useEffectEvent(onNavigationRequest);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    const isAllowed = (pageUrl: string): boolean => isCurrent && isNavigationAllowed(pageUrl);
    fetchWebPage(navigation ?? { url }, isAllowed).then(
      (pageHtml) => isCurrent && pageHtml !== null && setHtml(pageHtml),
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [url, navigation]);

  if (html === undefined) return <div className="web-view" />;
  return (
    <iframe
      title="Web view"
      className="web-view"
      srcDoc={html}
      onLoad={(event) => {
        interceptNavigations(event.currentTarget.contentDocument as Document, setNavigation);
        onLoad();
      }}
    />
  );
}
