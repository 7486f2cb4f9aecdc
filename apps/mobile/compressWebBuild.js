// Writes a Brotli copy of each large file of the exported browser app in the directory that the
// argument names. The server sends the copy, so that no page load waits for compression.
const { readdirSync, readFileSync, writeFileSync } = require('node:fs');
const { join } = require('node:path');
const { brotliCompressSync, constants } = require('node:zlib');

const COMPRESSIBLE_FILE_NAME = /\.(js|ttf|wasm)$/;
/** The two levels above it take several times as long. */
const BROTLI_QUALITY = 9;

const outputDirectory = process.argv[2];
for (const relativePath of readdirSync(outputDirectory, { recursive: true })) {
  if (!COMPRESSIBLE_FILE_NAME.test(relativePath)) continue;
  const path = join(outputDirectory, relativePath);
  const params = { [constants.BROTLI_PARAM_QUALITY]: BROTLI_QUALITY };
  writeFileSync(`${path}.br`, brotliCompressSync(readFileSync(path), { params }));
}
