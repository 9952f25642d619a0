/** `shareModule` is React Native's `Share`, and `platform` is `Platform.OS`. */
export const createShareService = ({ shareModule, platform }) => ({
  /** Opens the system share sheet. Resolves also when the user dismisses it, and rejects if it cannot open. */
  async shareLink({ title, url }) {
    // Android ignores `url`, and iOS would share both fields.
    const content = platform === 'ios' ? { url } : { title, message: url };
    await shareModule.share(content, { subject: title, dialogTitle: title });
  },
});
