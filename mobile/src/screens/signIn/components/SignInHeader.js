import { useSyncExternalStore } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText.js';
import { BrandMark } from '../../../components/BrandMark.js';
import { translate } from '../../../i18n/index.js';

const SHORT_SCREEN_HEIGHT = 700;

function subscribeToKeyboard(listener) {
  const subscriptions = ['keyboardDidShow', 'keyboardDidHide'].map((name) => Keyboard.addListener(name, listener));
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** The mark, name and tagline. It shrinks to one row while the keyboard is open, so that the form stays in view. */
export function SignInHeader() {
  const isKeyboardVisible = useSyncExternalStore(subscribeToKeyboard, () => Keyboard.isVisible());
  const markSize = useSafeAreaFrame().height < SHORT_SCREEN_HEIGHT ? 72 : 112;
  return (
    <View style={[styles.header, isKeyboardVisible && styles.compactHeader]}>
      <BrandMark size={isKeyboardVisible ? 40 : markSize} />
      <AppText variant="display" headingLevel={1}>
        {translate('signIn.appName')}
      </AppText>
      {!isKeyboardVisible && (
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
