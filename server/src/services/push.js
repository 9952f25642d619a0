import { createUnauthorizedError } from '../core/errors.js';
import { generateToken, hashToken } from '../core/opaqueTokens.js';
import { deleteMessage, deleteMessagesPastExpiry } from '../repositories/pushMessages.js';
import { upsertRegistration } from '../repositories/pushRegistrations.js';

/** Returns a new `deviceToken`, which replaces the previous token of `deviceId`. */
export async function registerDevice({ pool }, { sessionId, deviceId, enabled }) {
  const deviceToken = generateToken();
  await upsertRegistration(pool, { sessionId, deviceId, enabled, tokenHash: hashToken(deviceToken) });
  return { deviceToken };
}

/** Deletes a delivered message. An unknown or foreign `messageId` is ignored. */
export async function acknowledgeMessage({ pool }, { deviceToken, messageId }) {
  const isTokenValid = await deleteMessage(pool, { tokenHash: hashToken(deviceToken), messageId });
  if (!isTokenValid) throw createUnauthorizedError();
}

export const deleteExpiredMessages = ({ pool }) => deleteMessagesPastExpiry(pool);
