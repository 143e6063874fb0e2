import { parseArgs } from 'node:util';

import { z } from 'zod';

import { EXPORT_FORMATS, LOOP_COUNTS } from '../../src/export/exportPlan';

export const USAGE =
  'Usage: npm run render -- beat.json out.wav [--loops 1|2|4] [--seed 1] [--format wav|stems|midi]';

const integerSchema = z
  .string()
  .regex(/^-?\d+$/, 'Invalid input: expected an integer')
  .transform(Number);

const optionsSchema = z.object({
  format: z.enum(EXPORT_FORMATS),
  loops: integerSchema.pipe(z.literal(LOOP_COUNTS)),
  seed: integerSchema.pipe(
    z
      .number()
      .min(-(2 ** 31))
      .max(2 ** 32 - 1),
  ),
});

export function parseArguments(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      format: { type: 'string' },
      loops: { type: 'string', default: '1' },
      seed: { type: 'string', default: '1' },
    },
  });
  const [inputPath, outputPath] = positionals;
  if (!inputPath || !outputPath || positionals.length > 2) {
    throw new Error(
      `Expected an input path and an output path, received ${JSON.stringify(positionals)}\n${USAGE}`,
    );
  }
  const options = optionsSchema.safeParse({
    format: /\.midi?$/i.test(outputPath) ? 'midi' : 'wav',
    ...values,
  });
  if (!options.success) {
    const lines = options.error.issues.map(({ path, message }) => {
      const name = path[0] as keyof typeof values;
      return `--${name} "${values[name]}": ${message}`;
    });
    throw new Error(lines.join('\n'));
  }
  return { inputPath, outputPath, ...options.data };
}
