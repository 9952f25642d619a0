import { isValidEmail, normalizeEmail } from '@daymark/common/email';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { FormField } from '../../../components/FormField.js';
import { PasswordField } from '../../../components/PasswordField.js';
import { useBiometricSensor } from '../../../components/useBiometricSensor.js';
import { translate } from '../../../i18n/index.js';
import { formatNotice } from '../../../i18n/noticeFormats.js';
import { signInWithBiometrics } from '../../../redux/session/launch.js';
import { signIn } from '../../../redux/session/login.js';
import { selectIsBiometricEnabled, selectSignInNotice } from '../../../redux/session/selectors.js';

const INFORMATIVE_REASONS = ['sessionExpired', 'biometryChanged', 'passwordRejected'];

function NoticeBanner({ notice }) {
  if (INFORMATIVE_REASONS.includes(notice.reason)) return <Banner tone="accent" message={formatNotice(notice)} />;
  return <Banner tone="negative" icon={CircleAlert} message={formatNotice(notice)} />;
}

export function SignInForm() {
  const dispatch = useDispatch();
  const notice = useSelector(selectSignInNotice);
  const isBiometricEnabled = useSelector(selectIsBiometricEnabled);
  const sensor = useBiometricSensor();
  const [isUnlocking, setIsUnlocking] = useState(false);
  const { control, formState, handleSubmit, reset, setFocus } = useForm({ defaultValues: { email: '', password: '' } });
  const { isSubmitting } = formState;

  function submitForm() {
    if (isSubmitting || isUnlocking) return;
    handleSubmit(({ email, password }) => {
      Keyboard.dismiss();
      return dispatch(signIn({ email: normalizeEmail(email), password }));
    })();
  }

  async function submitBiometrics() {
    reset();
    setIsUnlocking(true);
    await dispatch(signInWithBiometrics());
    setIsUnlocking(false);
  }

  return (
    <View style={styles.form}>
      <FormField
        control={control}
        name="email"
        rules={{
          required: translate('signIn.email.required'),
          validate: (email) => isValidEmail(email) || translate('signIn.email.invalid'),
        }}
        label={translate('signIn.email.label')}
        placeholder={translate('signIn.email.placeholder')}
        icon={Mail}
        autoCapitalize="none"
        autoComplete="username"
        autoCorrect={false}
        enterKeyHint="next"
        inputMode="email"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField control={control} onSubmitEditing={submitForm} />
      {notice && <NoticeBanner notice={notice} />}
      <View style={styles.buttons}>
        <Button
          label={translate('signIn.submit')}
          isLoading={isSubmitting}
          disabled={isUnlocking}
          onPress={submitForm}
        />
        {isBiometricEnabled && (
          <Button
            variant="secondary"
            icon={sensor.icon}
            label={translate('signIn.useBiometrics')}
            isLoading={isUnlocking}
            disabled={isSubmitting}
            onPress={submitBiometrics}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  form: { gap: 14 },
  buttons: { gap: 12, marginTop: 10 },
});
