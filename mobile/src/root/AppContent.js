import { useEffect } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { OverlayProvider } from '../components/OverlayProvider.js';
import { useLinkRouting } from '../navigation/linkRouting.js';
import { RootNavigator } from '../navigation/RootNavigator.js';
import { startAutoRefresh } from '../redux/autoRefresh.js';
import { useNotificationDelivery } from '../redux/notifications/useNotificationDelivery.js';
import { launchApp } from '../redux/session/launch.js';
import { selectIsBiometricEnabled, selectSessionStatus } from '../redux/session/selectors.js';
import { clearCache } from '../redux/snapshots/cacheReset.js';
import { useServices } from '../services/ServicesContext.js';
import { useAppState } from '../services/useAppState.js';
import { useStyles } from '../theme/ThemeProvider.js';
import { BrandCover } from './BrandCover.js';
import { CrashScreen } from './CrashScreen.js';

/** Runs the launch, then shows the navigator. It mounts once the stored state, the theme and the fonts are ready. */
export function AppContent() {
  const dispatch = useDispatch();
  const styles = useStyles(createStyles);
  const { appearance } = useServices();
  const status = useSelector(selectSessionStatus);
  const isBiometricEnabled = useSelector(selectIsBiometricEnabled);
  const isInAppSwitcher = ['inactive', 'background'].includes(useAppState());
  const isLaunching = status === 'launching';
  const isSplashScreenNeeded = isLaunching && !isBiometricEnabled;

  useEffect(() => {
    dispatch(launchApp());
    return dispatch(startAutoRefresh());
  }, [dispatch]);

  useEffect(() => {
    if (!isSplashScreenNeeded) appearance.hideSplashScreen();
  }, [appearance, isSplashScreenNeeded]);

  useLinkRouting();
  useNotificationDelivery();

  return (
    <View style={styles.app}>
      {/* A cached reply that cannot be rendered would otherwise fail again on every launch. */}
      <ErrorBoundary FallbackComponent={CrashScreen} onError={() => dispatch(clearCache())}>
        <OverlayProvider>{!isLaunching && <RootNavigator />}</OverlayProvider>
      </ErrorBoundary>
      {(isLaunching || (status === 'signedIn' && isInAppSwitcher)) && <BrandCover />}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  app: { flex: 1, backgroundColor: colors.background },
});
