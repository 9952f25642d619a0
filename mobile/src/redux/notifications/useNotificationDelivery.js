import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../../services/ServicesContext.js';
import { selectIsSignedIn, selectLoginCount } from '../session/selectors.js';
import { selectNotifications } from './notificationsSlice.js';
import { sendPendingDisable, startNotificationPolling } from './notificationThunks.js';

/** Keeps polling and the server's registration consistent with the switch and the session. Mount it once. */
export function useNotificationDelivery() {
  const dispatch = useDispatch();
  const { network } = useServices();
  const { isEnabled, isDisablePending } = useSelector(selectNotifications);
  const isSignedIn = useSelector(selectIsSignedIn);
  const loginCount = useSelector(selectLoginCount);

  // A registration ends with its session, so each new session restarts polling, which registers again.
  useEffect(() => {
    if (isSignedIn && isEnabled) return dispatch(startNotificationPolling());
  }, [dispatch, isEnabled, isSignedIn, loginCount]);

  useEffect(() => {
    if (!isSignedIn || !isDisablePending) return;
    dispatch(sendPendingDisable());
    return network.subscribe((isConnected) => isConnected && dispatch(sendPendingDisable()));
  }, [dispatch, isDisablePending, isSignedIn, network]);
}
