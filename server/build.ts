import { cpSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { buildSync } from 'esbuild';

import { MIGRATIONS_DIRECTORY } from './db/migrate';

const { outdir } = parseArgs({
  options: { outdir: { type: 'string', default: 'dist/server' } },
}).values;

buildSync({
  entryPoints: [
    'server/main.ts',
    'server/setEntitlement.ts',
    'server/planner/detector/inferenceProcess.ts',
  ],
  entryNames: '[name]',
  outdir,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  packages: 'external',
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
});

const migrationsOutputDirectory = join(outdir, 'migrations');
rmSync(migrationsOutputDirectory, { recursive: true, force: true });
cpSync(MIGRATIONS_DIRECTORY, migrationsOutputDirectory, { recursive: true });
