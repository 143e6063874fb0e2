import { getSystemErrorMap } from 'node:util';

/** The message of `error`, without the paths that Node adds, which may be temporary ones. */
export function describeFileError(error: NodeJS.ErrnoException): string {
  return getSystemErrorMap().get(error.errno ?? 0)?.[1] ?? error.message;
}
