export const APP_SCHEME = 'daymark';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const REPORT_PATH_PATTERN = /^(.*)\/report\/([^/]+)$/;
const INVALID_REPORT = { type: 'invalidReport' };

const trimTrailingSlashes = (text) => text.replace(/\/+$/, '');
const isWebUrl = (url) => url.protocol === 'https:' || url.protocol === 'http:';

function parseUrl(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

/** Returns the web address of a report under `platformUrl`, or its app link if `platformUrl` is absent. */
export function buildReportLink({ reportId, workspaceId, platformUrl }) {
  const prefix = platformUrl ? trimTrailingSlashes(platformUrl) : `${APP_SCHEME}:/`;
  return `${prefix}/report/${reportId}${workspaceId ? `?ws=${workspaceId}` : ''}`;
}

/** Returns whether both arguments are web addresses with the same scheme, host and port. */
export function hasSameOrigin(firstUrl, secondUrl) {
  const [first, second] = [firstUrl, secondUrl].map(parseUrl);
  return Boolean(first && second) && isWebUrl(first) && first.origin.toLowerCase() === second.origin.toLowerCase();
}

/**
 * Validates untrusted ids. Returns `{ type: 'report', reportId, workspaceId }` in lower case, with a null `workspaceId`
 * if it is absent, or `{ type: 'invalidReport' }`.
 */
export function parseReportIds(ids) {
  const reportId = String(ids.reportId).toLowerCase();
  const workspaceId = ids.workspaceId ? String(ids.workspaceId).toLowerCase() : null;
  const isValid = UUID_PATTERN.test(reportId) && (workspaceId === null || UUID_PATTERN.test(workspaceId));
  return isValid ? { type: 'report', reportId, workspaceId } : INVALID_REPORT;
}

function parseAppLink(url) {
  // `report` is the host of daymark://report/1 and the first path segment of daymark:///report/1.
  const [resource, ...segments] = `${url.host}/${url.pathname}`.split('/').filter(Boolean);
  if (resource?.toLowerCase() !== 'report') return null;
  return parseReportIds({ reportId: segments.join('/'), workspaceId: url.searchParams.get('ws') });
}

function parseWebLink(url, platformUrls) {
  const page = { type: 'page', url: url.href };
  const match = REPORT_PATH_PATTERN.exec(trimTrailingSlashes(url.pathname).toLowerCase());
  if (!match) return page;
  const [, pathPrefix, reportId] = match;
  const baseUrl = url.origin.toLowerCase() + pathPrefix;
  const isPlatformBase = platformUrls.some(
    (platformUrl) => trimTrailingSlashes(parseUrl(platformUrl)?.href ?? '').toLowerCase() === baseUrl,
  );
  // A UUID marks a report link under any base, since the platformUrl of a forbidden workspace is unknown.
  if (!isPlatformBase && !UUID_PATTERN.test(reportId)) return page;
  return parseReportIds({ reportId, workspaceId: url.searchParams.get('ws') });
}

/**
 * Returns the destination of `link`: a result of `parseReportIds`, `{ type: 'page', url }` for another web address, or
 * null if it has none. `platformUrls` are those of the user's workspaces.
 */
export function parseLink(link, platformUrls = []) {
  const url = parseUrl(link);
  if (url?.protocol === `${APP_SCHEME}:`) return parseAppLink(url);
  return url && isWebUrl(url) ? parseWebLink(url, platformUrls) : null;
}
