import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { SwitchRow } from '../../../components/SwitchRow.js';
import { translate } from '../../../i18n/index.js';
import { failureReasonChanged, selectNotifications } from '../../../redux/notifications/notificationsSlice.js';
import { disableNotifications, enableNotifications } from '../../../redux/notifications/notificationThunks.js';
import { useServices } from '../../../services/ServicesContext.js';

export function NotificationsRow() {
  const dispatch = useDispatch();
  const { links, push } = useServices();
  const { isEnabled, failureReason } = useSelector(selectNotifications);
  const [isEnabling, setIsEnabling] = useState(false);
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);
  const isPermissionDenied = failureReason === 'permissionDenied';

  // A failure stays until the user has seen it and leaves the screen.
  useFocusEffect(useCallback(() => () => dispatch(failureReasonChanged(null)), [dispatch]));

  // A user who went to the system settings and allowed notifications need not turn the switch on a second time.
  useEffect(() => {
    if (!isPermissionDenied) return undefined;
    return push.onPermissionGrant(() =>
      dispatch(hasOpenedSettings ? enableNotifications() : failureReasonChanged(null)),
    );
  }, [dispatch, hasOpenedSettings, isPermissionDenied, push]);

  function openSettings() {
    setHasOpenedSettings(true);
    links.openSystemSettings();
  }

  async function handleValueChange(shouldEnable) {
    setHasOpenedSettings(false);
    setIsEnabling(shouldEnable);
    await dispatch(shouldEnable ? enableNotifications() : disableNotifications());
    setIsEnabling(false);
  }

  return (
    <>
      <SwitchRow
        icon={Bell}
        title={translate('notifications.title')}
        subtitle={translate('notifications.subtitle')}
        value={isEnabled || isEnabling}
        disabled={isEnabling}
        onValueChange={handleValueChange}
      />
      {failureReason && (
        <Banner
          icon={BellOff}
          tone={isPermissionDenied ? 'warning' : 'negative'}
          message={translate(`notifications.${failureReason}`)}
          actionLabel={translate('notifications.openSettings')}
          onAction={isPermissionDenied ? openSettings : undefined}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: 14 },
});
