import path from 'node:path';
import { parseArgs } from 'node:util';

import { z } from 'zod';

export const VIEWPORTS = {
  '390': { width: 390, height: 844 },
  '320': { width: 320, height: 568 },
  tall: { width: 390, height: 1600 },
};

const optionsSchema = z.object({
  area: z.array(z.string()).optional(),
  scene: z.array(z.string()).optional(),
  theme: z.array(z.enum(['light', 'dark'])).default(['light', 'dark']),
  size: z.array(z.enum(['390', '320', 'tall'])).default(['390', '320']),
  scale: z.coerce.number().positive().max(3).default(1),
  'font-scale': z.coerce.number().min(0.8).max(3.6).default(1),
  workers: z.coerce.number().int().positive().default(2),
});

export type Options = z.infer<typeof optionsSchema>;
export type Theme = Options['theme'][number];
export type Size = Options['size'][number];

/** Another font scale gets its own directory, so that it replaces no regular screenshot. */
export function getOutputDirectory({ 'font-scale': fontScale }: Options) {
  return fontScale === 1
    ? 'screenshots'
    : path.join('screenshots', `font-scale-${fontScale}`);
}

/** A list option may be repeated, or hold values separated by commas. */
function parseOptions(args: string[]): Options {
  const listOption = { type: 'string', multiple: true } as const;
  const { values } = parseArgs({
    args,
    options: {
      area: listOption,
      scene: listOption,
      theme: listOption,
      size: listOption,
      scale: { type: 'string' },
      'font-scale': { type: 'string' },
      workers: { type: 'string' },
    },
  });
  const entries = Object.entries(values).map(([name, value]) => [
    name,
    Array.isArray(value) ? value.flatMap(item => item.split(',')) : value,
  ]);
  const result = optionsSchema.safeParse(Object.fromEntries(entries));
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

/** Calls `run` with the command line's options, and turns its failure into exit code 1. */
export async function runWithOptions(run: (options: Options) => Promise<void>) {
  try {
    await run(parseOptions(process.argv.slice(2)));
  } catch (error) {
    console.error((error as Error).message);
    process.exitCode = 1;
  }
}
