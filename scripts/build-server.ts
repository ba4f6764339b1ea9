import { build } from 'esbuild';
import { chmodSync, cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

/** Builds the server into a folder that runs on Node alone. The argument is the folder: dist/server unless given. */

/** PGlite reads these from beside the file that holds its code. */
const PGLITE_FILES = ['pglite.wasm', 'pglite.data', 'initdb.wasm'];

const BANNER = `#!/usr/bin/env node
import { createRequire as createBundleRequire } from 'node:module';
const require = createBundleRequire(import.meta.url);`;

/** The licence texts of the packages that these source files belong to. */
function licencesOf(sourceFiles: string[]): string {
  const packages = new Set(
    sourceFiles.flatMap((file) => /^.*node_modules\/(?:@[^/]+\/)?[^/]+/.exec(file) ?? []),
  );
  return [...packages]
    .sort()
    .map((folder) => {
      const read = (file: string) => readFileSync(join(folder, file), 'utf8');
      const { name, license } = JSON.parse(read('package.json')) as { name: string; license: string };
      const texts = readdirSync(folder).filter((file) => /^(licen[cs]e|notice)/i.test(file));
      return [`== ${name} (${license}) ==`, ...texts.map(read)].join('\n\n');
    })
    .join('\n\n');
}

async function main(folder = 'dist/server'): Promise<void> {
  const { metafile } = await build({
    entryPoints: ['server/main.ts'],
    outfile: join(folder, 'main.mjs'),
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    banner: { js: BANNER },
    metafile: true,
  });
  chmodSync(join(folder, 'main.mjs'), 0o755);
  rmSync(join(folder, 'migrations'), { recursive: true, force: true });
  cpSync('server/migrations', join(folder, 'migrations'), { recursive: true });
  for (const file of PGLITE_FILES) {
    cpSync(join('node_modules/@electric-sql/pglite/dist', file), join(folder, file));
  }
  writeFileSync(join(folder, 'LICENSES.txt'), licencesOf(Object.keys(metafile.inputs)));
}

main(process.argv[2]).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
