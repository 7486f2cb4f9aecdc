import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE_OPTIONS = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-US',
  timezoneId: 'UTC',
};

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ||
    (process.env.PATH ?? '')
      .split(delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
      .find(existsSync);
  if (!executablePath)
    throw new Error('Chromium is not on PATH: install it, or set CHROMIUM_PATH.');
  return executablePath;
}

export function getLaunchOptions() {
  return {
    executablePath: findChromium(),
    // The resolver rule keeps Chromium's own background requests on this machine.
    args: [
      '--disable-gpu',
      '--disable-quic',
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  };
}
