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
  const [page, setPage] = useState<{ url: string; html: string }>();
  const isNavigationAllowed = useEffectEvent(onNavigationRequest);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    let isCurrent = true;
    let pageUrl = navigation?.url ?? url;
    const isAllowed = (requestedUrl: string): boolean => {
      pageUrl = requestedUrl;
      return isCurrent && isNavigationAllowed(requestedUrl);
    };
    fetchWebPage(navigation ?? { url }, isAllowed).then(
      (html) => isCurrent && html !== null && setPage({ url: pageUrl, html }),
      () => isCurrent && reportError(),
    );
    return () => {
      isCurrent = false;
    };
  }, [url, navigation]);

  if (!page) return <div className="web-view" />;
  return (
    <iframe
      title="Web view"
      className="web-view"
      srcDoc={page.html}
      onLoad={(event) => {
        interceptNavigations(event.currentTarget.contentDocument as Document, setNavigation);
        onLoad(page.url);
      }}
    />
  );
}
