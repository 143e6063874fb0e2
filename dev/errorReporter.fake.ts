import type { ReportError } from '../src/core/services/errorReporter';

export interface ReportedError {
  operation: string;
  cause: unknown;
}

export function createFakeErrorReporter() {
  const reportedErrors: ReportedError[] = [];
  const reportError: ReportError = (operation, cause) => {
    reportedErrors.push({ operation, cause });
  };
  return { reportError, reportedErrors };
}
