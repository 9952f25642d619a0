import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { Appearance } from 'react-native';
import { PALETTES } from '../theme/palettes.js';

/** Controls the parts of the screen that the operating system draws. */
export const appearance = {
  holdSplashScreen: () => SplashScreen.preventAutoHideAsync(),
  hideSplashScreen: () => SplashScreen.hide(),

  /** Applies the theme to the keyboard, system dialogs and the root view. `preference` is system, light or dark. */
  applyTheme({ preference, scheme }) {
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference);
    SystemUI.setBackgroundColorAsync(PALETTES[scheme].background);
  },
};
