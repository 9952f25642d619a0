import { buildReportLink } from '@daymark/common/links';
import { useEffect, useSyncExternalStore } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { resolveReportLink, verifyOpenedLink } from '../redux/links/linkThunks.js';
import {
  linkCleared,
  linkReceived,
  selectIsLinkUnresolved,
  selectLinkDestination,
  selectPendingLink,
} from '../redux/links/pendingLinkSlice.js';
import { selectIsSignedIn } from '../redux/session/selectors.js';
import { useServices } from '../services/ServicesContext.js';
import { navigationRef } from './navigationRef.js';

/** Opens the Reports tab with the list at the bottom of its stack, and the report `reportId`, if given, above it. */
function showReports({ reportId }) {
  const tabsRoute = navigationRef.getRootState().routes.find(({ name }) => name === 'Tabs');
  if (!tabsRoute) return;
  const routes = [{ name: 'ReportList' }, ...(reportId ? [{ name: 'ReportDetail', params: { reportId } }] : [])];
  // Unlike nested params, a reset leaves nothing behind that would open the report again when the tabs remount.
  navigationRef.resetRoot({
    routes: [{ ...tabsRoute, state: { routes: [{ name: 'ReportsTab', state: { routes } }] } }],
  });
}

/**
 * The route of every start, link and notification tap. It leaves the navigator on its default screen while there is no
 * link or no session, and runs again when either changes.
 */
const routePendingLink = () => (dispatch, getState) => {
  const state = getState();
  if (!selectPendingLink(state) || !selectIsSignedIn(state)) return;
  if (selectIsLinkUnresolved(state)) {
    dispatch(resolveReportLink());
    return;
  }
  const destination = selectLinkDestination(state);
  dispatch(linkCleared());
  if (!destination) return;
  if (destination.type === 'page') navigationRef.navigate('PlatformPage', { url: destination.url });
  else showReports(destination);
  dispatch(verifyOpenedLink(destination));
};

const subscribeToReadiness = (listener) => navigationRef.addListener('state', listener);

/** Receives links and notification taps, and routes them once the navigator is ready. Mount it once, above the navigator. */
export function useLinkRouting() {
  const dispatch = useDispatch();
  const { links, push } = useServices();
  const pendingLink = useSelector(selectPendingLink);
  const isSignedIn = useSelector(selectIsSignedIn);
  const isNavigatorReady = useSyncExternalStore(subscribeToReadiness, () => navigationRef.isReady());

  useEffect(() => links.onLink((url) => dispatch(linkReceived(url))), [dispatch, links]);
  useEffect(() => push.onNotificationTap((ids) => dispatch(linkReceived(buildReportLink(ids)))), [dispatch, push]);
  useEffect(() => {
    if (isNavigatorReady) dispatch(routePendingLink());
  }, [dispatch, isNavigatorReady, isSignedIn, pendingLink]);
}
