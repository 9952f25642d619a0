import { useSyncExternalStore } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText.js';
import { BrandMark } from '../../../components/BrandMark.js';
import { translate } from '../../../i18n/index.js';
import { useTheme } from '../../../theme/ThemeProvider.js';

const SHORT_SCREEN_HEIGHT = 700;

function subscribeToKeyboard(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((name) => Keyboard.addListener(name, listener));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** The mark, name and tagline. It shrinks to one row when the keyboard or large text leaves the form too little height. */
export function SignInHeader() {
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  const { isLargeText } = useTheme();
  const isShortScreen = useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT;
  const isCompact = isKeyboardVisible || (isShortScreen && isLargeText);
  const markSize = isShortScreen ? 72 : 112;
  return (
    <View style={[styles.header, isCompact && styles.compactHeader]}>
      <BrandMark size={isCompact ? 40 : markSize} />
      <AppText variant="display" headingLevel={1}>
        {translate('signIn.appName')}
      </AppText>
      {!isCompact && (
        <AppText color="textSecondary" style={styles.tagline}>
          {translate('signIn.tagline')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', justifyContent: 'center', gap: 12 },
  compactHeader: { flexDirection: 'row' },
  tagline: { textAlign: 'center' },
});
