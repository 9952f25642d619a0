import { APP_SCHEME, hasSameOrigin, parseLink } from '@daymark/common/links';

const EXTERNAL_URL_PATTERN = /^(https?|mailto|tel):/i;

/**
 * Decides what happens to a navigation inside the web view that was opened at `pageUrl`: `load` it there, `route` it to
 * the app's own report screen, open it in an `external` app, or `block` it.
 */
export function classifyNavigation({ url, isTopFrame = true }, { pageUrl, platformUrls }) {
  const isSameOrigin = hasSameOrigin(url, pageUrl);
  if (url === 'about:blank' || url === 'about:srcdoc') return 'load';
  if (!isTopFrame) return isSameOrigin ? 'load' : 'block';
  if (isSameOrigin) return parseLink(url, platformUrls).type === 'page' ? 'load' : 'route';
  if (url.startsWith(`${APP_SCHEME}:`)) return 'route';
  return EXTERNAL_URL_PATTERN.test(url) ? 'external' : 'block';
}
