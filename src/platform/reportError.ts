import type { ReportError } from '../core/services/errorReporter';

/** Writes to logcat or the iOS system log, in release builds too. Sends nothing. */
export const reportError: ReportError = (operation, cause) => {
  // React Native's console prints an error without its stack.
  const stack = cause instanceof Error ? cause.stack : '';
  console.warn(`Failed to ${operation}:`, cause, stack);
};
