import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { promisify } from 'node:util';

import { systemClock } from '@roamwell/api/core/clock';
import { startSmtpSink } from '@roamwell/dev/stand-ins/smtpSink';
import { expect, it, onTestFinished } from 'vitest';

import { createTestDatabase } from './support/testDatabase';

it('serves from the bundle, and shuts down on a SIGTERM to npm start', async () => {
  await promisify(execFile)('npm', ['run', 'build:api']);
  const database = await createTestDatabase();
  const smtpSink = await startSmtpSink(systemClock);
  const env = {
    ...process.env,
    DATABASE_URL: database.url,
    PUBLIC_URL: 'http://127.0.0.1',
    SMTP_URL: smtpSink.url,
    MAIL_FROM: 'alerts@roamwell.test',
    HOST: '127.0.0.1',
    PORT: '0',
    MQTT_PORT: '0',
    LOG_LEVEL: 'info',
  };
  const npm = spawn('npm', ['start', '--silent'], { env, stdio: ['ignore', 'pipe', 'inherit'] });
  onTestFinished(async () => {
    npm.kill();
    await smtpSink.close();
    await database.drop();
  });
  let output = '';
  npm.stdout.on('data', (chunk) => (output += chunk));
  await expect.poll(() => output).toContain('Server listening');
  const healthUrl = `${/http:\/\/[\d.:]+/.exec(output)[0]}/healthz`;
  expect((await fetch(healthUrl)).status).toBe(200);

  // npm signals only its script shell, and dash would exit without forwarding the signal.
  npm.kill('SIGTERM');
  expect(await once(npm, 'exit')).toEqual([0, null]);
  await expect(fetch(healthUrl)).rejects.toThrow();
});
