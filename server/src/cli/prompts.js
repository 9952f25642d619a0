import { text } from 'node:stream/consumers';
import { OperationError } from '../core/errors.js';
import { escapeControlCharacters } from '../core/terminalText.js';

export const YES_OPTION = ['-y, --yes', 'do not ask for confirmation'];

const createCancelledError = () => new OperationError('cancelled', 'Cancelled. Nothing was changed.');

/** Shows a prompt on stderr. Without a terminal, it throws an error that names `alternativeOption`. */
async function showPrompt(promptName, { message, alternativeOption, ...promptOptions }) {
  if (!process.stdin.isTTY) {
    throw new OperationError('no_terminal', `Cannot ask "${message}" without a terminal. Pass ${alternativeOption}.`);
  }
  const prompts = await import('@inquirer/prompts');
  try {
    const promptConfig = { message: escapeControlCharacters(message), ...promptOptions };
    return await prompts[promptName](promptConfig, { output: process.stderr });
  } catch (error) {
    throw error.name === 'ExitPromptError' ? createCancelledError() : error;
  }
}

/** Throws unless `options.yes` is set or the user answers `question` with yes. */
export async function confirmDeletion(question, options) {
  if (options.yes) return;
  const isConfirmed = await showPrompt('confirm', { message: question, default: false, alternativeOption: '--yes' });
  if (!isConfirmed) throw createCancelledError();
}

/** Reads a new password from stdin with `options.passwordStdin`, and otherwise asks until `findError` accepts it. */
export async function readNewPassword(options, findError) {
  // A terminal would echo the password.
  if (options.passwordStdin && !process.stdin.isTTY) return (await text(process.stdin)).replace(/\r?\n$/, '');
  const askPassword = (message, validate) =>
    showPrompt('password', { message, validate, mask: true, alternativeOption: '--password-stdin' });
  const password = await askPassword('Password', (answer) => findError(answer) ?? true);
  if (password !== (await askPassword('Repeat the password'))) {
    throw new OperationError('invalid_request', 'The two passwords differ. Nothing was changed.');
  }
  return password;
}
