/**
 * Records a failure that the app handles, so that its cause can be diagnosed.
 * `operation` names what failed, for example "open audio output".
 */
export type ReportError = (operation: string, cause: unknown) => void;
