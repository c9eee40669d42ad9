const { withPlugins } = require('expo/config-plugins');

const { withApplicationAttributes, withSwiftAtLaunch, withXmlResource } = require('./native-edits');

const name = 'network_rules';
const LOOPBACK_ONLY = `<network-security-config>
  <base-config cleartextTrafficPermitted="false" />
  <domain-config cleartextTrafficPermitted="true">
    <domain includeSubdomains="false">localhost</domain>
    <domain includeSubdomains="false">127.0.0.1</domain>
    <domain includeSubdomains="false">::1</domain>
  </domain-config>
</network-security-config>`;
// These rules override the template's usesCleartextTraffic, through which a development build reaches Metro.
const ANY_HOST = `<network-security-config>
  <base-config cleartextTrafficPermitted="true" />
</network-security-config>`;

const NO_URL_CACHE = `    URLCache.shared.removeAllCachedResponses()
    URLCache.shared = URLCache(memoryCapacity: 0, diskCapacity: 0, directory: nil)`;

/** Lets Android reach a sync server on the phone itself over HTTP, and keeps iOS from storing sync requests. */
module.exports = (config) =>
  withPlugins(config, [
    [withXmlResource, { name, xml: LOOPBACK_ONLY }],
    ...['debug', 'debugOptimized'].map((sourceSet) => [withXmlResource, { name, xml: ANY_HOST, sourceSet }]),
    [withApplicationAttributes, { 'android:networkSecurityConfig': `@xml/${name}` }],
    [withSwiftAtLaunch, { tag: 'no-url-cache', swift: NO_URL_CACHE }],
  ]);
