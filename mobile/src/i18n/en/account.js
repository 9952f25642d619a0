export const account = {
  title: 'Account',
  changeWorkspace: 'Change',
  biometrics: {
    title: 'Biometric sign-in',
    subtitles: {
      face: 'Use your face instead of a password',
      fingerprint: 'Use your fingerprint',
      any: 'Use your face or fingerprint',
      none: 'Set up a face or fingerprint in system settings to use this',
    },
    sheetTitle: 'Turn on biometric sign-in',
    explanation:
      'Enter your password once. It stays in this phone’s secure keychain, where only your face or fingerprint can unlock it.',
    submit: 'Turn on',
    prompt: 'Turn on biometric sign-in for Daymark',
    wrongPassword: 'Password incorrect',
    disableFailed: 'Couldn’t turn off biometric sign-in. Try again.',
  },
  theme: { title: 'Theme', system: 'System', light: 'Light', dark: 'Dark' },
  signOut: 'Sign out',
  version: 'Daymark %{version}',
};
