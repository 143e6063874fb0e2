import type { Page } from '@playwright/test';

export interface Commit {
  /** `performance.now()` in the page. */
  timeMs: number;
  /** The time since the last touch event. */
  delayMs: number;
}

/** React reports every commit to this hook, in its production build too. */
const COMMIT_RECORDER_SCRIPT = `
  window.commits = [];
  let touchTimeMs = 0;
  for (const type of ['pointerdown', 'pointermove', 'pointerup']) {
    addEventListener(type, () => { touchTimeMs = performance.now(); }, true);
  }
  window.__REACT_DEVTOOLS_GLOBAL_HOOK__ = {
    supportsFiber: true,
    inject: () => 1,
    onCommitFiberRoot() {
      const timeMs = performance.now();
      commits.push({ timeMs, delayMs: timeMs - touchTimeMs });
    },
  };
`;

/** Call it before the page loads. */
export async function recordCommits(page: Page): Promise<void> {
  await page.addInitScript(COMMIT_RECORDER_SCRIPT);
}

/** The React commits since the last call, or since the page loaded. */
export function takeCommits(page: Page): Promise<Commit[]> {
  return page.evaluate('commits.splice(0)');
}
