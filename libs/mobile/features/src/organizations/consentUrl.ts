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

/** React Native's `URLSearchParams` truncates a value at its first "=", such as base64 padding. */
function getParameter(query: string, name: 'state' | 'code'): string | undefined {
  const pair = query.split('&').find((candidate) => candidate.startsWith(`${name}=`));
  return pair && decodeURIComponent(pair.slice(name.length + 1).replaceAll('+', ' '));
}

/** Null unless `url` is the request's redirect. A refusal has no `code`. */
export function parseConsentRedirect(
  url: string,
  { redirectUri }: ConsentRequest,
): ConsentResponse | null {
  const [, address, query = ''] = /^([^?#]*)\??([^#]*)/.exec(url) ?? [];
  if (address !== redirectUri) return null;
  return { state: getParameter(query, 'state') ?? '', code: getParameter(query, 'code') };
}

const SCHEME_PATTERN = /^([a-z][a-z\d+.-]*):/i;
/** These reach the phone's files, the web view itself or this app, rather than another app. */
const BLOCKED_SCHEMES = [
  'about',
  'blob',
  'content',
  'data',
  'file',
  'intent',
  'javascript',
  'liasse',
];
const INTENT_PATTERN = /^intent:([^#]*)#Intent;(?:[^;]*;)*?scheme=([^;]+);/;

/**
 * The link to hand to the system when a page calls another app, or null if it must be blocked.
 * An Android `intent:` link loses its component and extras, which `Linking` cannot send.
 */
export function parseAppLink(url: string): string | null {
  const intent = INTENT_PATTERN.exec(url);
  const link = intent ? `${intent[2]}:${intent[1]}` : url;
  const scheme = SCHEME_PATTERN.exec(link)?.[1]?.toLowerCase();
  return scheme && !BLOCKED_SCHEMES.includes(scheme) ? link : null;
}
