import { deleteMessagesPastExpiry } from '../repositories/pushMessages.js';

export const deleteExpiredMessages = ({ pool }) => deleteMessagesPastExpiry(pool);
