/** @typedef {{ host: string, pins: string[] }} ReleaseSettings */

const LEGAL_VARIABLE_NAMES = ['LIASSE_TERMS_URL', 'LIASSE_PRIVACY_URL'];
const INLINED_VARIABLE_NAMES = ['LIASSE_API_ORIGIN', ...LEGAL_VARIABLE_NAMES];

const PUBLIC_HOST_PATTERN = /^([a-z\d-]+\.)+[a-z][a-z\d-]+$/;
const RESERVED_HOST_PATTERN =
  /(^|\.)(localhost|local|internal|test|invalid|example|example\.[a-z]+)$/;
const SHA256_BASE64_PATTERN = /^[A-Za-z\d+/]{43}=$/;

/**
 * @param {URL} url
 * @returns {boolean}
 */
function hasPublicHost({ hostname }) {
  return PUBLIC_HOST_PATTERN.test(hostname) && !RESERVED_HOST_PATTERN.test(hostname);
}

/**
 * @param {string} name
 * @param {string} value
 * @returns {void}
 */
function checkPageUrl(name, value) {
  if (!/^https:\/\/\S+$/.test(value) || !URL.canParse(value) || !hasPublicHost(new URL(value))) {
    throw new Error(`${name} must be an https:// URL with a public domain name; got "${value}"`);
  }
}

/**
 * @param {string} value
 * @returns {URL}
 */
function parseOrigin(value) {
  const url = URL.canParse(value) ? new URL(value) : null;
  if (url?.protocol !== 'https:' || value !== url.origin) {
    throw new Error(
      `LIASSE_API_ORIGIN must be a lower-case https:// origin with no path or trailing slash; got "${value}"`,
    );
  }
  if (!hasPublicHost(url)) {
    throw new Error(`LIASSE_API_ORIGIN must have a public domain name; got "${url.hostname}"`);
  }
  return url;
}

/**
 * @param {string} value
 * @returns {string[]}
 */
function parsePins(value) {
  const entries = value.split(/[\s,]+/).filter(Boolean);
  const pins = [...new Set(entries.map((entry) => entry.replace(/^sha256\/{1,2}(?=.{44}$)/, '')))];
  for (const pin of pins) {
    const isPlaceholder = /^(.)\1+=$/.test(pin);
    if (!SHA256_BASE64_PATTERN.test(pin) || isPlaceholder) {
      throw new Error(`LIASSE_API_PINS must list base64 SHA-256 public key hashes; got "${pin}"`);
    }
  }
  if (pins.length < 2) {
    throw new Error(
      `LIASSE_API_PINS must list at least 2 different pins (current and backup); got ${pins.length}`,
    );
  }
  return pins;
}

/**
 * The one source of the settings for Metro, Gradle and Xcode. Throws on an invalid value.
 * @param {Record<string, string | undefined>} environment
 * @returns {ReleaseSettings}
 */
function readReleaseSettings(environment) {
  const url = parseOrigin(environment.LIASSE_API_ORIGIN ?? '');
  LEGAL_VARIABLE_NAMES.forEach((name) => checkPageUrl(name, environment[name] ?? ''));
  return {
    host: url.hostname,
    pins: parsePins(environment.LIASSE_API_PINS ?? ''),
  };
}

module.exports = { INLINED_VARIABLE_NAMES, readReleaseSettings };
