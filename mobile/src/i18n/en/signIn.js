export const signIn = {
  appName: 'Daymark',
  tagline: 'Your numbers, and why they moved.',
  email: {
    label: 'Email',
    placeholder: 'name@company.com',
    required: 'Enter your email address',
    invalid: 'Enter a valid email address',
  },
  password: {
    label: 'Password',
    placeholder: 'Your password',
    required: 'Enter your password',
    show: 'Show password',
    hide: 'Hide password',
  },
  submit: 'Sign in',
  useBiometrics: 'Use biometrics',
  biometricPrompt: 'Sign in to Daymark',
  noAccount: "No account? Ask your organisation's administrator.",
  notices: {
    badCredentials: 'Email or password incorrect',
    offline: 'No connection. Try again',
    noWorkspace: 'Your account has no workspace access. Contact your administrator.',
    rateLimited: {
      one: 'Too many attempts. Try again in a minute.',
      other: 'Too many attempts. Try again in %{count} minutes.',
    },
    server: 'The server couldn’t answer. Please try again in a moment.',
    sessionExpired: 'Your session has ended. Sign in again.',
    biometryChanged:
      'The faces or fingerprints on this phone have changed, so biometric sign-in is off. Sign in with your password.',
    passwordRejected: 'Your saved password no longer works, so biometric sign-in is off. Sign in with your password.',
    biometricsUnconfirmed: 'Your face or fingerprint wasn’t confirmed, so biometric sign-in is still off.',
  },
};
