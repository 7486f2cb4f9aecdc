import { isIPv6 } from 'node:net';
import { networkInterfaces } from 'node:os';

const LOOPBACK_ADDRESS = '127.0.0.1';
const WILDCARD_HOSTS = ['0.0.0.0', '::'];

/** The URL host at which this process reaches its own listeners on `host`. */
export function getLocalHost(host: string): string {
  if (WILDCARD_HOSTS.includes(host)) return LOOPBACK_ADDRESS;
  return isIPv6(host) ? `[${host}]` : host;
}

/** The URL host to give to people: for a wildcard `host`, the address that a phone can reach. */
export function getPublicHost(host: string): string {
  if (!WILDCARD_HOSTS.includes(host)) return getLocalHost(host);
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return lanInterface?.address ?? LOOPBACK_ADDRESS;
}

export function isLoopbackHost(host: string): boolean {
  return [LOOPBACK_ADDRESS, 'localhost'].includes(host);
}
