import path from 'node:path';
import { loadConfig } from '../core/config.js';
import { createContext } from '../core/context.js';
import { escapeControlCharacters } from '../core/terminalText.js';
import { assertSchemaIsCurrent } from '../services/schemaCheck.js';

export const EMAIL_OPTION = ['--email <address>', "the user's e-mail address"];

/**
 * Sets the action of `command`. `run(context, options, ...args)` returns the result, which is printed as JSON with
 * `--json` and as `format(result, options)` otherwise. Control characters are escaped in both.
 */
export function defineCommand(command, { run, format, requiresCurrentSchema = true }) {
  return command.action(async () => {
    const options = command.optsWithGlobals();
    const context = createContext({ config: loadConfig(process.env) });
    try {
      if (requiresCurrentSchema) await assertSchemaIsCurrent(context);
      const result = await run(context, options, ...command.processedArgs);
      console.log(escapeControlCharacters(options.json ? JSON.stringify(result) : format(result, options)));
    } finally {
      await context.pool.end();
    }
  });
}

/** Resolves `filePath` against the caller's directory, which `npm run` passes as INIT_CWD. */
export const resolveCallerPath = (filePath) => path.resolve(process.env.INIT_CWD ?? '', filePath);
