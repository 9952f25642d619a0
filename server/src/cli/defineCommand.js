import path from 'node:path';
import { loadConfig } from '../core/config.js';
import { createContext } from '../core/context.js';

/**
 * Sets the action of `command`. `run(context, options, ...args)` returns the result, which is printed as JSON with
 * `--json` and as `format(result, options)` otherwise.
 */
export function defineCommand(command, { run, format }) {
  return command.action(async () => {
    const options = command.optsWithGlobals();
    const context = createContext({ config: loadConfig(process.env) });
    try {
      const result = await run(context, options, ...command.processedArgs);
      console.log(options.json ? JSON.stringify(result) : format(result, options));
    } finally {
      await context.pool.end();
    }
  });
}

/** Resolves `filePath` against the caller's directory, which `npm run` passes as INIT_CWD. */
export const resolveCallerPath = (filePath) => path.resolve(process.env.INIT_CWD ?? '', filePath);
