import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

/** Writes a self-signed certificate for 127.0.0.1 and its key to `outputDirectory`. */
export async function createCertificate(outputDirectory: string) {
  const certFile = join(outputDirectory, 'fullchain.pem');
  const keyFile = join(outputDirectory, 'privkey.pem');
  await promisify(execFile)('openssl', [
    ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '1', '-subj', '/CN=127.0.0.1'],
    ...['-addext', 'subjectAltName=IP:127.0.0.1', '-out', certFile, '-keyout', keyFile],
  ]);
  return { certFile, keyFile, ca: await readFile(certFile) };
}
