import { translate } from './index.js';

/** Returns the text of a session notice. */
export const formatNotice = ({ reason, retryAfterSeconds = 60 }) =>
  translate(`signIn.notices.${reason}`, { count: Math.ceil(retryAfterSeconds / 60) });
