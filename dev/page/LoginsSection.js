import { AppText } from '@daymark/mobile/src/components/AppText.js';
import { useEffect, useState } from 'react';
import { PanelButton, PanelSection } from './panelComponents.js';

/** Types `text` into the app's field with the given autocomplete hint, as a password manager does. */
function autofillField(autocomplete, text) {
  const input = document.querySelector(`input[autocomplete="${autocomplete}"]`);
  if (!input) return;
  input.focus();
  input.select();
  document.execCommand('insertText', false, text);
}

export function LoginsSection() {
  const [logins, setLogins] = useState([]);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    fetch('/dev/logins')
      .then((response) => response.json())
      .then(setLogins, () => setHasFailed(true));
  }, []);

  return (
    <PanelSection title="Test logins">
      {logins.map(({ email, password, description }) => (
        <PanelButton
          key={email}
          label={email}
          description={`${password} · ${description}`}
          onPress={() => {
            autofillField('username', email);
            autofillField('current-password', password);
          }}
        />
      ))}
      <AppText variant="footnote">
        {hasFailed ? 'The development server did not answer. Run npm run dev.' : 'Choose one to fill in the form.'}
      </AppText>
    </PanelSection>
  );
}
