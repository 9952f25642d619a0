import { OperationError } from '../core/errors.js';

export const createImportError = (message, cause) => new OperationError('invalid_import', message, { cause });
