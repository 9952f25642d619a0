import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect } from 'react';
import { useColorScheme } from 'react-native';
import { useSelector } from 'react-redux';
import { selectThemePreference } from '../redux/preferencesSlice.js';
import { useServices } from '../services/ServicesContext.js';
import { ThemeProvider } from '../theme/ThemeProvider.js';

/** Applies the user's theme preference to `children`, the status bar and the system's own views. */
export function AppThemeProvider({ textScale, children }) {
  const { appearance } = useServices();
  const preference = useSelector(selectThemePreference);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  useLayoutEffect(() => {
    appearance.applyTheme({ preference, scheme });
  }, [appearance, preference, scheme]);

  return (
    <ThemeProvider scheme={scheme} textScale={textScale}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}
