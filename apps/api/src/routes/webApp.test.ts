import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliCompressSync } from 'node:zlib';

import { startTestServer, type TestServer } from '@roamwell/test/support/testServer';
import { afterAll, beforeAll, expect, test } from 'vitest';

const CONTENT_HASH = 'e1e2c819467bdbf121514598240ec039';
const HASHED_FILE_NAMES = [`index-${CONTENT_HASH}.js`, `Nunito.${CONTENT_HASH}.ttf`];
const FILE_CONTENT = 'content\n'.repeat(10_000);

const webRoot = mkdtempSync(join(tmpdir(), `web-${CONTENT_HASH}.`));
let server: TestServer;

beforeAll(async () => {
  for (const fileName of ['index.html', ...HASHED_FILE_NAMES])
    writeFileSync(join(webRoot, fileName), FILE_CONTENT);
  server = await startTestServer({ webRoot });
});

afterAll(async () => {
  await server.close();
  rmSync(webRoot, { recursive: true });
});

test.each(HASHED_FILE_NAMES)('sends %s as immutable, in an accepted encoding', async (fileName) => {
  for (const encoding of ['br', 'gzip', 'identity']) {
    const response = await fetch(`${server.baseUrl}/${fileName}`, {
      headers: { 'accept-encoding': encoding },
    });
    expect(response.headers.get('content-encoding') ?? 'identity').toBe(encoding);
    expect(response.headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
    expect(await response.text()).toBe(FILE_CONTENT);
  }
});

test("sends the build's Brotli copy only to a browser that accepts it", async () => {
  const fileName = `chunk-${CONTENT_HASH}.js`;
  writeFileSync(join(webRoot, fileName), 'original');
  writeFileSync(join(webRoot, `${fileName}.br`), brotliCompressSync('copy'));
  for (const [encodings, expectedContent] of [
    ['gzip, deflate, br, zstd', 'copy'],
    ['gzip, deflate', 'original'],
  ]) {
    const response = await fetch(`${server.baseUrl}/${fileName}`, {
      headers: { 'accept-encoding': encodings },
    });
    expect(response.headers.get('content-type')).toContain('javascript');
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect(await response.text()).toBe(expectedContent);
  }
});

test.each([
  ['/', 'text/html'],
  ['/fences', 'text/html'],
  ['/index.html', '*/*'],
])('requires revalidation of the page at %s for Accept: %s', async (path, accept) => {
  const response = await fetch(server.baseUrl + path, { headers: { accept } });
  expect(response.headers.get('cache-control')).toBe('no-cache');
  expect(await response.text()).toBe(FILE_CONTENT);
});

test('does not mark a missing script as immutable', async () => {
  const response = await fetch(`${server.baseUrl}/missing-${CONTENT_HASH}.js`);
  expect(response.status).toBe(404);
  expect(response.headers.get('cache-control')).toBeNull();
});

test('refuses to start when WEB_ROOT has no index.html', async () => {
  await expect(startTestServer({ webRoot: join(webRoot, 'missing') })).rejects.toThrow(
    'index.html does not exist: run npm run build:web, or correct WEB_ROOT.',
  );
});
