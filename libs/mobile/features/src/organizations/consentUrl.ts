import type { ConsentRequest, ConsentResponse } from '@liasse/api-client';

export interface PageOrigin {
  host: string;
  isSecure: boolean;
}

// React Native's `URL` reads "https://a.example/@bank.fr" as the host "bank.fr".
const ORIGIN_PATTERN = /^(https?):\/\/(?:[^/\\?#]*@)?(\[[^\]]+\]|[^/\\?#:]+)/i;

/** Null for a URL that is not a web page, which the web view must not load. */
export function parsePageOrigin(url: string): PageOrigin | null {
  const [, scheme, host] = ORIGIN_PATTERN.exec(url.toLowerCase()) ?? [];
  return host ? { host, isSecure: scheme === 'https' } : null;
}

/** Null unless `url` is the request's redirect. A refusal has no `code`. */
export function parseConsentRedirect(
  url: string,
  { redirectUri }: ConsentRequest,
): ConsentResponse | null {
  const [, address, query] = /^([^?#]*)\??([^#]*)/.exec(url) ?? [];
  if (address !== redirectUri) return null;
  const parameters = new URLSearchParams(query);
  return { state: parameters.get('state') ?? '', code: parameters.get('code') ?? undefined };
}
