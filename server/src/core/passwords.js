import { hash, verify } from '@node-rs/argon2';

// OWASP's parameters for Argon2id, the library's default algorithm.
const ARGON2_OPTIONS = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// A terminal and a phone keyboard can encode the same accented letter differently.
const normalizePassword = (password) => password.normalize('NFKC');

export const hashPassword = (password) => hash(normalizePassword(password), ARGON2_OPTIONS);

/** Returns whether `password` matches. Without a `passwordHash` it returns false after the same amount of work. */
export async function verifyPassword(password, passwordHash) {
  if (passwordHash) return verify(passwordHash, normalizePassword(password));
  await hashPassword(password);
  return false;
}
