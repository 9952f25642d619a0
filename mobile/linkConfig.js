function parsePlatformUrl(text) {
  const url = URL.canParse(text) ? new URL(text) : null;
  if (url?.protocol !== 'https:' || url.port) {
    throw new Error(`PLATFORM_URLS must list https URLs on the default port; received "${text}"`);
  }
  return url;
}

/**
 * Returns the iOS `associatedDomains` and the Android `intentFilters` that send the pages under `platformUrls`, a
 * comma-separated list, to the app.
 */
export function getLinkConfig(platformUrls = '') {
  const urls = platformUrls
    .split(',')
    .map((text) => text.trim())
    .filter(Boolean)
    .map(parsePlatformUrl);
  return {
    associatedDomains: [...new Set(urls.map((url) => `applinks:${url.hostname}`))],
    // Android combines the attributes of all <data> elements in a filter, so each URL needs a filter of its own.
    intentFilters: urls.map((url) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: [{ scheme: 'https', host: url.hostname, pathPrefix: url.pathname.replace(/\/*$/, '/') }],
    })),
  };
}
