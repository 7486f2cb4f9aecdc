import { cp, mkdir, readdir, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

import { build, type Plugin } from 'esbuild';

const ROOT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
const OUTPUT_DIRECTORY = fileURLToPath(new URL('dist', import.meta.url));
const TOOLING_PATH_PATTERN = /^(dev|test|bench)\/|\.test\.ts$/;

/** Workspace packages are TypeScript source, so they are bundled; Node loads the others. */
const externalPackages: Plugin = {
  name: 'external-packages',
  setup(pluginBuild) {
    pluginBuild.onResolve({ filter: /^[^./]/ }, ({ path, kind }) =>
      kind === 'entry-point' || path.startsWith('@roamwell/') ? undefined : { external: true },
    );
  },
};

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
const cliFileNames = await readdir(new URL('src/cli', import.meta.url));
const { metafile, outputFiles } = await build({
  absWorkingDir: ROOT_DIRECTORY,
  entryPoints: [
    './apps/api/src/main.ts',
    {
      in: './apps/api/src/services/fences/validation/validatorProcess.ts',
      out: 'validatorProcess',
    },
    ...cliFileNames
      .filter((fileName) => !TOOLING_PATH_PATTERN.test(fileName))
      .map((fileName) => `./apps/api/src/cli/${fileName}`),
  ],
  outdir: OUTPUT_DIRECTORY,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  bundle: true,
  sourcemap: true,
  metafile: true,
  write: false,
  plugins: [externalPackages],
});

const toolingPaths = Object.keys(metafile.inputs).filter((path) => TOOLING_PATH_PATTERN.test(path));
if (toolingPaths.length > 0) {
  console.error(`The production server must not import ${toolingPaths.join(', ')}.`);
  process.exit(1);
}
for (const { path, contents } of outputFiles) {
  await mkdir(dirname(path), { recursive: true });
  await writeFile(path, contents);
}
await cp(
  new URL('src/integrations/library/articles', import.meta.url),
  new URL('dist/articles', import.meta.url),
  { recursive: true },
);
console.log(
  `Built ${Object.keys(metafile.outputs)
    .filter((path) => path.endsWith('.js'))
    .join(', ')}`,
);
