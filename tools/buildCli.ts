import { rmSync } from 'node:fs';
import { buildSync } from 'esbuild';

const outdir = process.argv[2] ?? 'build/cli';

rmSync(outdir, { recursive: true, force: true });
buildSync({
  entryPoints: ['src/cli/main.ts'],
  outdir,
  outExtension: { '.js': '.mjs' },
  bundle: true,
  splitting: true,
  minify: true,
  format: 'esm',
  platform: 'node',
  mainFields: ['module', 'main'],
  target: 'node20',
  // Bundled CommonJS packages still call require() for Node's own modules.
  banner: {
    js: "#!/usr/bin/env node\nimport { createRequire as __cr } from 'node:module'; const require = __cr(import.meta.url);",
  },
});
