const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[\p{L}\p{M}\p{N}.!#$%&'*+/=?^_`{|}~-]+@[\p{L}\p{M}\p{N}-]+(\.[\p{L}\p{M}\p{N}-]+)+$/u;

/** Returns the form in which an address is stored and compared. */
export const normalizeEmail = (email) => email.trim().toLowerCase();

/** Returns whether `email` is well formed, ignoring case and surrounding spaces. */
export function isValidEmail(email) {
  const normalizedEmail = normalizeEmail(email);
  return normalizedEmail.length <= MAX_EMAIL_LENGTH && EMAIL_PATTERN.test(normalizedEmail);
}
