import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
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
  const { links } = useServices();
  const { isEnabled, failureReason } = useSelector(selectNotifications);
  const [isEnabling, setIsEnabling] = useState(false);

  // A failure stays until the user has seen it and leaves the screen.
  useFocusEffect(useCallback(() => () => dispatch(failureReasonChanged(null)), [dispatch]));

  async function handleValueChange(shouldEnable) {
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
          tone={failureReason === 'permissionDenied' ? 'warning' : 'negative'}
          message={translate(`notifications.${failureReason}`)}
          actionLabel={translate('notifications.openSettings')}
          onAction={failureReason === 'permissionDenied' ? links.openSystemSettings : undefined}
          style={styles.banner}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginBottom: 14 },
});
