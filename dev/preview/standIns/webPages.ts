import { API_ORIGIN } from '../apiOrigin';
import { REDIRECT_HEADER, WEB_VIEW_PROXY_PATH } from '../webViewProxy.mts';

export interface PageRequest {
  url: string;
  /** Sent as a POST when set. */
  body?: URLSearchParams;
}

/** Follows redirects, and resolves with the page's HTML, or null when `isAllowed` blocks a URL. */
export async function fetchWebPage(
  { url, body }: PageRequest,
  isAllowed: (url: string) => boolean,
): Promise<string | null> {
  if (!isAllowed(url)) return null;
  const { port, pathname, search } = new URL(url);
  if (port !== new URL(API_ORIGIN).port) {
    throw new Error(`The web view loads only pages of ${API_ORIGIN}, not ${url}.`);
  }
  const response = await fetch(WEB_VIEW_PROXY_PATH + pathname + search, {
    method: body ? 'POST' : 'GET',
    body,
    credentials: 'omit',
    cache: 'no-store',
  });
  const redirectLocation = response.headers.get(REDIRECT_HEADER);
  if (redirectLocation)
    return fetchWebPage({ url: new URL(redirectLocation, url).href }, isAllowed);
  if (response.status >= 500) throw new Error(`${url} returned status ${response.status}.`);

  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  page.head.prepend(Object.assign(page.createElement('base'), { href: url }));
  return `<!doctype html>${page.documentElement.outerHTML}`;
}

function createFormRequest(form: HTMLFormElement, submitter: HTMLElement | null): PageRequest {
  const fields = new URLSearchParams();
  new FormData(form, submitter).forEach((value, name) => fields.append(name, String(value)));
  const action = submitter?.getAttribute('formaction') ?? form.getAttribute('action') ?? '';
  const url = new URL(action, form.baseURI);
  if (form.method === 'post') return { url: url.href, body: fields };
  url.search = fields.toString();
  return { url: url.href };
}

/** Reports link clicks and form submissions in `page`, in place of navigating. */
export function interceptNavigations(
  page: Document,
  onNavigate: (request: PageRequest) => void,
): void {
  page.addEventListener('click', (event) => {
    const link = (event.target as Element).closest<HTMLAnchorElement>('a[href]');
    if (!link) return;
    event.preventDefault();
    onNavigate({ url: link.href });
  });
  page.addEventListener('submit', (event) => {
    event.preventDefault();
    onNavigate(createFormRequest(event.target as HTMLFormElement, event.submitter));
  });
}
