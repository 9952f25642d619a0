import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { useToast } from '../components/useToast.js';
import { selectIsLinkUnresolved } from '../redux/links/pendingLinkSlice.js';
import { selectCurrentWorkspaceId, selectIsSignedIn } from '../redux/session/selectors.js';
import { PendingLinkScreen } from '../screens/links/PendingLinkScreen.js';
import { PlatformPageScreen } from '../screens/links/PlatformPageScreen.js';
import { SignInScreen } from '../screens/signIn/SignInScreen.js';
import { WorkspacePickerScreen } from '../screens/workspaces/WorkspacePickerScreen.js';
import { useTheme } from '../theme/ThemeProvider.js';
import { MainTabs } from './MainTabs.js';
import { navigationRef } from './navigationRef.js';

const Stack = createNativeStackNavigator();

const createNavigationTheme = ({ scheme, colors }) => ({
  ...DefaultTheme,
  dark: scheme === 'dark',
  colors: {
    primary: colors.accent,
    background: colors.background,
    card: colors.surface,
    text: colors.textPrimary,
    border: colors.border,
    notification: colors.accentFill,
  },
});

/** The session decides which routes exist. `navigationKey` resets every tab when the workspace changes. */
export function RootNavigator() {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const isSignedIn = useSelector(selectIsSignedIn);
  const workspaceId = useSelector(selectCurrentWorkspaceId);
  const isLinkUnresolved = useSelector(selectIsLinkUnresolved);
  const isBrowsing = isSignedIn && !isLinkUnresolved;
  const showToast = useToast();

  // A toast and its action apply only to the workspace in which it was shown.
  useEffect(() => showToast(null), [showToast, workspaceId]);
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group screenOptions={{ animation: 'fade' }}>
          {!isSignedIn && <Stack.Screen name="SignIn" component={SignInScreen} />}
          {isSignedIn && isLinkUnresolved && <Stack.Screen name="PendingLink" component={PendingLinkScreen} />}
          {isBrowsing && !workspaceId && <Stack.Screen name="WorkspacePicker" component={WorkspacePickerScreen} />}
          {isBrowsing && workspaceId && <Stack.Screen name="Tabs" navigationKey={workspaceId} component={MainTabs} />}
        </Stack.Group>
        {isBrowsing && (
          <Stack.Screen name="PlatformPage" navigationKey={workspaceId ?? 'none'} component={PlatformPageScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
