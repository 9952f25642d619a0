import { createHash, randomBytes } from 'node:crypto';

export const generateToken = () => randomBytes(32).toString('base64url');

/** Returns the digest under which a random token is stored. */
export const hashToken = (token) => createHash('sha256').update(token).digest();
