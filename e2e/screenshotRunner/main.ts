import { spawnSync } from 'node:child_process';
import path from 'node:path';
import { parseArgs } from 'node:util';

// Usage: npm run screenshots -- [filter] [--sizes all|small,landscape] [--scale 2]
// `filter` is a regular expression over "<area>/<name>".
const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    sizes: { type: 'string', default: 'phone' },
    scale: { type: 'string', default: '1' },
  },
});

const { status } = spawnSync(
  process.execPath,
  [
    require.resolve('@playwright/test/cli'),
    'test',
    `--config=${path.join(__dirname, 'playwright.config.ts')}`,
    `--grep=${positionals.join('|') || '.'}`,
  ],
  {
    stdio: 'inherit',
    env: {
      ...process.env,
      SCREENSHOT_SIZES: values.sizes,
      SCREENSHOT_SCALE: values.scale,
    },
  },
);
process.exitCode = status ?? 1;
