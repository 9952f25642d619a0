import { APP_SCHEME } from '@daymark/common/links';

/** Returns the app link for a page address of /report/<id>?ws=, or null. A later reload is a plain start. */
export function consumeLaunchUrl() {
  const { pathname, search } = location;
  if (!/^\/report\//i.test(pathname)) return null;
  history.replaceState(null, '', '/');
  return `${APP_SCHEME}:/${pathname}${search}`;
}
