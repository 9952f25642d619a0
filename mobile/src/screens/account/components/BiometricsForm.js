import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';
import { AppText } from '../../../components/AppText.js';
import { Banner } from '../../../components/Banner.js';
import { Button } from '../../../components/Button.js';
import { PasswordField } from '../../../components/PasswordField.js';
import { translate } from '../../../i18n/index.js';
import { formatNotice } from '../../../i18n/noticeFormats.js';
import { enableBiometrics } from '../../../redux/session/biometricThunks.js';

/** Asks for the password that turns biometric sign-in on. */
export function BiometricsForm({ onEnabled }) {
  const dispatch = useDispatch();
  const { control, formState, handleSubmit, setError } = useForm({ defaultValues: { password: '' } });
  const { errors, isSubmitting } = formState;

  const submitForm = handleSubmit(async ({ password }) => {
    const notice = await dispatch(enableBiometrics(password));
    if (!notice) onEnabled();
    else if (notice.reason !== 'badCredentials') setError('root', { message: formatNotice(notice) });
    else setError('password', { message: translate('account.biometrics.wrongPassword') }, { shouldFocus: true });
  });

  return (
    <>
      <AppText color="textBody">{translate('account.biometrics.explanation')}</AppText>
      <PasswordField autoFocus control={control} onSubmitEditing={isSubmitting ? undefined : submitForm} />
      {errors.root && <Banner tone="negative" icon={CircleAlert} message={errors.root.message} />}
      <Button label={translate('account.biometrics.submit')} isLoading={isSubmitting} onPress={submitForm} />
    </>
  );
}
