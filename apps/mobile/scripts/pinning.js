/** @typedef {import('./releaseSettings').ReleaseSettings} ReleaseSettings */

/**
 * @param {ReleaseSettings} settings
 * @returns {string} The content of res/xml/network_security_config.xml.
 */
function renderAndroidPolicy({ host, pins }) {
  return `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config>
    <domain includeSubdomains="false">${host}</domain>
    <pin-set>
${pins.map((pin) => `      <pin digest="SHA-256">${pin}</pin>`).join('\n')}
    </pin-set>
  </domain-config>
</network-security-config>
`;
}

/**
 * @param {ReleaseSettings} settings
 * @returns {string} The NSAppTransportSecurity dictionary of Info.plist, as JSON.
 */
function renderIosPolicy({ host, pins }) {
  const identities = pins.map((pin) => ({ 'SPKI-SHA256-BASE64': pin }));
  return JSON.stringify({ NSPinnedDomains: { [host]: { NSPinnedLeafIdentities: identities } } });
}

module.exports = { renderAndroidPolicy, renderIosPolicy };
