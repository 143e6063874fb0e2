import { parseArgs } from 'node:util';

import { z } from 'zod';

import { SECTION_IDS } from '../../src/core/beat';
import { DRUM_VOICE_IDS } from '../../src/core/soundIds';
import {
  EXPORT_FORMATS,
  EXPORT_LEVELS,
  type ExportFormat,
  LOOP_COUNTS,
  STEM_SPLITS,
} from '../../src/export/exportPlan';
import type { SampleArgument } from './addSamples';

export const USAGE = `Usage: npm run render -- beat.json out.wav [options]

The input is a beat JSON, or a .tactus file, whose first beat is rendered.

  --song                       Render the arrangement once, with its ending
  --section A…H                Render that section as a loop (default: the first)
  --loops 1|2|4                How often the section plays (default: 1)
  --format wav|m4a|stems|midi  Default: by the output's extension, or wav
  --level mix|loud             For wav and m4a (default: mix)
  --split track|drum           For stems: one drum file, or one for each drum (default: track)
  --sample <pad>=<file>        Import an audio file, at most its first 30 s, onto a pad such as kick; repeatable
  --seed <integer>             Decides humanize and chance (default: 1)
  --engine web|native          node-web-audio-api, or the phone's engine (default: web)`;

const integerSchema = z
  .string()
  .regex(/^-?\d+$/, 'Invalid input: expected an integer')
  .transform(Number);

const optionsSchema = z.object({
  engine: z.enum(['web', 'native']),
  format: z.enum(EXPORT_FORMATS),
  level: z.enum(EXPORT_LEVELS),
  loops: integerSchema.pipe(z.literal(LOOP_COUNTS)),
  section: z.string().toUpperCase().pipe(z.enum(SECTION_IDS)).optional(),
  seed: integerSchema.pipe(
    z
      .number()
      .min(-(2 ** 31))
      .max(2 ** 32 - 1),
  ),
  song: z.boolean(),
  split: z.enum(STEM_SPLITS),
});

export type RenderOptions = z.infer<typeof optionsSchema>;

const FORMATS_BY_EXTENSION: Record<string, ExportFormat> = {
  '.wav': 'wav',
  '.wave': 'wav',
  '.m4a': 'm4a',
  '.mid': 'midi',
  '.midi': 'midi',
};

/** In lower case. Undefined without one, as for "out" or "take.2". */
function getExtension(filePath: string): string | undefined {
  return /\.[a-z][a-z0-9]*$/.exec(filePath.toLowerCase())?.[0];
}

/** Throws when the extension of `outputPath` would misname the file. Stems go into a directory of any name. */
export function checkExtension(outputPath: string, format: ExportFormat): void {
  const extension = getExtension(outputPath);
  if (extension === undefined || format === 'stems') {
    return;
  }
  const namedFormat = FORMATS_BY_EXTENSION[extension];
  if (namedFormat === undefined) {
    throw new Error(
      `The output path "${outputPath}": ${extension} is not supported; expected .wav, .m4a or .mid`,
    );
  }
  if (namedFormat !== format) {
    throw new Error(
      `The output path "${outputPath}": ${extension} does not match --format ${format}`,
    );
  }
}

function parseSample(text: string): SampleArgument {
  const [, name = '', filePath] = /^([^=]*)=(.+)$/.exec(text) ?? [];
  const voice = DRUM_VOICE_IDS.find(
    id => id.toLowerCase() === name.trim().toLowerCase(),
  );
  if (voice === undefined || filePath === undefined) {
    throw new Error(
      `--sample "${text}": expected <pad>=<file>, where <pad> is one of ${DRUM_VOICE_IDS.join(', ')}`,
    );
  }
  return { voice, filePath };
}

export function parseArguments(args: string[]) {
  const { values, positionals } = parseArgs({
    args,
    allowPositionals: true,
    options: {
      engine: { type: 'string', default: 'web' },
      format: { type: 'string' },
      level: { type: 'string', default: 'mix' },
      loops: { type: 'string', default: '1' },
      sample: { type: 'string', multiple: true, default: [] },
      section: { type: 'string' },
      seed: { type: 'string', default: '1' },
      song: { type: 'boolean', default: false },
      split: { type: 'string', default: 'track' },
    },
  });
  const [inputPath, outputPath] = positionals;
  if (!inputPath || !outputPath || positionals.length > 2) {
    throw new Error(
      `Expected an input path and an output path, received ${JSON.stringify(positionals)}\n${USAGE}`,
    );
  }
  const { data: options, error } = optionsSchema.safeParse({
    format: FORMATS_BY_EXTENSION[getExtension(outputPath) ?? ''] ?? 'wav',
    ...values,
  });
  if (error !== undefined) {
    const lines = error.issues.map(({ path, message }) => {
      const name = path[0] as keyof typeof values;
      return `--${name} "${values[name]}": ${message}`;
    });
    throw new Error(lines.join('\n'));
  }
  if (options.song && (options.section !== undefined || options.loops !== 1)) {
    throw new Error('--song cannot be combined with --section or --loops');
  }
  return {
    inputPath,
    outputPath,
    options,
    samples: values.sample.map(parseSample),
  };
}
