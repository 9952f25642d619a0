import { serverApi } from '../serverApi.js';
import { sendAuthorizedRequest } from '../session/authorizedRequest.js';
import { selectDeviceId, selectLoginCount } from '../session/selectors.js';
import { createSessionEndCheck } from '../session/sessionEnd.js';
import {
  disablingConfirmed,
  failureReasonChanged,
  notificationsDisabled,
  notificationsEnabled,
  selectNotifications,
} from './notificationsSlice.js';

const createSender = (dispatch) => (request) => dispatch(sendAuthorizedRequest(request));

/** Tells the server that the switch is off, if it does not know yet. */
export const sendPendingDisable =
  () =>
  async (dispatch, getState, { push }) => {
    if (!selectNotifications(getState()).isDisablePending) return;
    const isConfirmed = await push.disableRegistration(selectDeviceId(getState()), createSender(dispatch));
    if (isConfirmed) dispatch(disablingConfirmed());
  };

/** Takes effect on the device at once. `useNotificationDelivery` tells the server as soon as it can. */
export const disableNotifications =
  (failureReason) =>
  (dispatch, getState, { push }) => {
    dispatch(notificationsDisabled(failureReason));
    return push.unregister();
  };

export const enableNotifications =
  () =>
  async (dispatch, getState, { push }) => {
    const hasSessionEnded = createSessionEndCheck(getState);
    dispatch(failureReasonChanged(null));
    const isPermitted = await push.requestPermission().catch(() => false);
    // Disabling first discards the messages that the server queued while the switch was off.
    if (isPermitted) await dispatch(sendPendingDisable());
    if (hasSessionEnded()) return;
    if (!isPermitted) {
      dispatch(failureReasonChanged('permissionDenied'));
      return;
    }
    const isRegistered = await push.register(selectDeviceId(getState()), createSender(dispatch));
    if (hasSessionEnded()) return;
    // After a failure the server may have registered the device nonetheless, if only its reply was lost.
    await dispatch(isRegistered ? notificationsEnabled() : disableNotifications('registrationFailed'));
  };

/** Returns the function that stops polling. */
export const startNotificationPolling =
  () =>
  (dispatch, getState, { push }) => {
    push.startPolling({
      deviceId: selectDeviceId(getState()),
      isResumedSession: selectLoginCount(getState()) === 0,
      sendAuthorized: createSender(dispatch),
      onMessage: () => dispatch(serverApi.util.invalidateTags(['Reports'])),
      onPermissionLoss: () => dispatch(disableNotifications('permissionDenied')),
    });
    return push.stopPolling;
  };
