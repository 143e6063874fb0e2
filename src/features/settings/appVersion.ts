/** Equals `version` in package.json, which the app does not bundle. */
export const APP_VERSION = '1.1.2';
