import { PREVIEW_URL } from './previewAddress';

/** Must equal the bundle URL in public/loadBundle.js to share Metro's graph. */
const BUNDLE_PATH =
  '/dev/preview/main.bundle?platform=web&minify=false&unstable_transformProfile=hermes-stable&dev=false';

/** Resolves once the running preview server has built the bundle. */
export async function waitForBundle(): Promise<void> {
  const response = await fetch(PREVIEW_URL + BUNDLE_PATH);
  const body = await response.text();
  if (!response.ok) {
    throw new Error(`Build failed: ${JSON.parse(body).message}`);
  }
}
