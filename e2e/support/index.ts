export { expect } from '@playwright/test';
export * from './audio';
export * from './controls';
export * from './downloads';
export * from './fixtures';
export * from './navigation';
export * from './screenshotState';
export * from './touch';
