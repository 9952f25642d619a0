import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useState } from 'react';
import { translate } from '../i18n/index.js';
import { FormField } from './FormField.js';
import { IconButton } from './IconButton.js';

/** The required `password` field of a react-hook-form form, with a button that reveals the text. */
export function PasswordField(formFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FormField
      name="password"
      rules={{ required: translate('signIn.password.required') }}
      label={translate('signIn.password.label')}
      placeholder={translate('signIn.password.placeholder')}
      icon={LockKeyhole}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      enterKeyHint="go"
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          color="accent"
          label={translate(isRevealed ? 'signIn.password.hide' : 'signIn.password.show')}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...formFieldProps}
    />
  );
}
