// Bundles the terminal command, so that an installed copy needs no TypeScript.
import { build } from 'esbuild';

await build({
  entryPoints: ['src/cli/main.ts'],
  outdir: 'dist/cli',
  bundle: true,
  platform: 'node',
  target: 'node20',
  // Loaded on first use, from the installed package.
  external: ['pdfmake'],
  banner: { js: '#!/usr/bin/env node' },
});
