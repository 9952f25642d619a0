import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Screen } from '../../components/Screen.js';
import { translate } from '../../i18n/index.js';
import { SignInForm } from './components/SignInForm.js';
import { SignInHeader } from './components/SignInHeader.js';

export function SignInScreen() {
  return (
    <Screen hasBottomInset contentStyle={styles.content}>
      <SignInHeader />
      <SignInForm />
      <AppText variant="caption" style={styles.note}>
        {translate('signIn.noAccount')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', justifyContent: 'center', gap: 24, width: '100%', maxWidth: 420, paddingTop: 16 },
  note: { textAlign: 'center' },
});
