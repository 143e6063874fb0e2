import { spawnSync } from 'node:child_process';
import path from 'node:path';

const SEED = 19;
const FILE_COUNT = 800;

// In a child process, because a fault in the native decoder ends the process.
it('imports or cleanly refuses every truncated or mutated file', () => {
  const script = path.join(__dirname, 'importMutatedFiles.ts');
  const { signal, status, stdout } = spawnSync(
    process.execPath,
    ['--import', 'tsx', script, String(SEED), String(FILE_COUNT)],
    { encoding: 'utf8', timeout: 50000 },
  );
  const lines = stdout.trim().split('\n');

  expect({ signal, status, lastLine: lines.at(-1) }).toEqual({
    signal: null,
    status: 0,
    lastLine: expect.stringMatching(`^${FILE_COUNT - 1}:`),
  });
  expect(lines.filter(line => !/: (imported|refused)$/.test(line))).toEqual([]);
  expect(
    lines.filter(line => line.endsWith('imported')).length,
  ).toBeGreaterThan(100);
  expect(lines.filter(line => line.endsWith('refused')).length).toBeGreaterThan(
    100,
  );
});
