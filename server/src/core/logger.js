import pino from 'pino';

/** Returns a JSON logger that writes to stderr, which keeps stdout free for command output. */
export const createLogger = ({ logLevel }) => pino({ level: logLevel }, pino.destination(2));
