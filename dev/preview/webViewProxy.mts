/** Vite forwards requests under this path to the API. */
export const WEB_VIEW_PROXY_PATH = '/web-view';
export const REDIRECT_HEADER = 'x-redirect-location';
