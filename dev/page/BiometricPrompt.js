import { AppText } from '@daymark/mobile/src/components/AppText.js';
import { Button } from '@daymark/mobile/src/components/Button.js';
import { IconTile } from '@daymark/mobile/src/components/IconTile.js';
import { useStyles } from '@daymark/mobile/src/theme/ThemeProvider.js';
import ScanFace from 'lucide-react-native/icons/scan-face';
import { View } from 'react-native';
import { useObservable } from './useObservable.js';

/** Draws the operating system's biometric prompt, with a button for each outcome. */
export function BiometricPrompt({ biometrics: { prompt, answerPrompt } }) {
  const styles = useStyles(createStyles);
  const { message } = useObservable(prompt);
  if (message === null) return null;
  return (
    <View style={styles.scrim}>
      <View role="alertdialog" aria-label="Biometric prompt" style={styles.dialog}>
        <View style={styles.header}>
          <IconTile icon={ScanFace} size={64} />
          <AppText variant="heading" style={styles.message}>
            {message}
          </AppText>
          <AppText variant="footnote">Simulated system prompt</AppText>
        </View>
        <Button label="Recognise me" onPress={() => answerPrompt('success')} />
        <View style={styles.failures}>
          <Button variant="text" label="Lock out" onPress={() => answerPrompt('lockout')} />
          <Button variant="text" label="Cancel" onPress={() => answerPrompt('user_cancel')} />
        </View>
      </View>
    </View>
  );
}

const createStyles = ({ colors, radii }) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  dialog: {
    gap: 8,
    width: 280,
    padding: 20,
    paddingBottom: 10,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  header: { alignItems: 'center', gap: 4, marginBottom: 10 },
  message: { marginTop: 10, textAlign: 'center' },
  failures: { flexDirection: 'row', justifyContent: 'space-evenly' },
});
