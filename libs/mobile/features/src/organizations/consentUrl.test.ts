import { parseAppLink, parseConsentRedirect, parsePageOrigin } from './consentUrl';

const REQUEST = { authorizationUrl: 'https://bank.test/', redirectUri: 'https://api.test/done' };

it.each([
  ['https://Secure.Bank.test:8443/login?next=/a', 'secure.bank.test'],
  ['https://bank.test@other.test/', 'other.test'],
  ['https://other.test/@bank.test', 'other.test'],
  ['https://other.test\\@bank.test', 'other.test'],
  ['https://bank.test?login=camille@example.com', 'bank.test'],
])('reads the host of %s as %s', (url, expected) => {
  expect(parsePageOrigin(url)?.host).toBe(expected);
});

it('reports a page without TLS as not secure', () => {
  expect(parsePageOrigin('http://bank.test/')?.isSecure).toBe(false);
});

it('finds no origin in a URL that is not a web page', () => {
  expect(parsePageOrigin('data:text/html,https://bank.test')).toBeNull();
});

it('decodes the state and the code of the redirect', () => {
  const response = parseConsentRedirect('https://api.test/done?state=s1&code=a%2Fb#_', REQUEST);

  expect(response).toEqual({ state: 's1', code: 'a/b' });
});

it('keeps the base64 padding of a code', () => {
  const response = parseConsentRedirect('https://api.test/done?code=YQ==&state=s1', REQUEST);

  expect(response?.code).toBe('YQ==');
});

it('omits the code of a refusal', () => {
  const url = 'https://api.test/done?error=access_denied&state=s1';

  expect(parseConsentRedirect(url, REQUEST)).toEqual({ state: 's1' });
});

it('ignores a URL that only starts like the redirect', () => {
  expect(parseConsentRedirect('https://api.test/done-later?state=s1', REQUEST)).toBeNull();
});

it.each([
  ['mabanque://auth?id=1', 'mabanque://auth?id=1'],
  ['intent://auth?id=1#Intent;package=fr.bank;scheme=mabanque;end', 'mabanque://auth?id=1'],
])('reads the app link %s as %s', (url, expected) => {
  expect(parseAppLink(url)).toBe(expected);
});

it.each([
  'JavaScript:alert(1)',
  'file:///etc/hosts',
  'about:blank',
  'liasse://documents',
  'intent://a#Intent;scheme=content;end',
  'intent:#Intent;component=fr.bank/.Main;end',
  'no scheme',
])('does not hand %s to another app', (url) => {
  expect(parseAppLink(url)).toBeNull();
});
