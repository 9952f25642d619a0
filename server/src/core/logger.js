import pino from 'pino';

// An allowlist: the other properties of a pg error can hold row values and connection settings.
const serializeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

/** Returns a JSON logger that writes to stderr, which keeps stdout free for command output. */
export const createLogger = ({ logLevel }) =>
  pino(
    {
      level: logLevel,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: serializeError },
    },
    pino.destination(2),
  );
