import { readFileSync } from 'node:fs';
import { createServer, type Server, type Socket } from 'node:net';
import { createServer as createTlsServer } from 'node:tls';

import type { Settings } from '../../core/settings';
import { StartupError } from '../../core/startupError';

const HANDSHAKE_TIMEOUT_MS = 15_000;
const LOOPBACK_HOST_PATTERN = /^(localhost|::1|127(\.\d+){3})$/i;

/** Collars send their secret and position, so plain MQTT must not be reachable by accident. */
export function assertCollarEncryption(settings: Settings): void {
  const { host, mqttTlsCertFile, mqttTlsProxy, rabbitmqUrl } = settings;
  if (rabbitmqUrl || mqttTlsCertFile || mqttTlsProxy || LOOPBACK_HOST_PATTERN.test(host)) return;
  throw new StartupError(
    `Collars would connect to HOST ${host} without TLS: set MQTT_TLS_CERT_FILE and MQTT_TLS_KEY_FILE, or MQTT_TLS_PROXY=true if a proxy terminates TLS.`,
  );
}

/** Returns a TLS server when a certificate is configured, and a TCP server otherwise. */
export function createCollarListener(
  { mqttTlsCertFile, mqttTlsKeyFile }: Settings,
  acceptConnection: (socket: Socket) => void,
): Server {
  if (!mqttTlsCertFile && !mqttTlsKeyFile) return createServer({ noDelay: true }, acceptConnection);
  if (!mqttTlsCertFile || !mqttTlsKeyFile) {
    const variableName = mqttTlsCertFile ? 'MQTT_TLS_KEY_FILE' : 'MQTT_TLS_CERT_FILE';
    throw new StartupError(`${variableName} is missing: set it to the path of a PEM file.`);
  }
  try {
    const options = {
      cert: readFileSync(mqttTlsCertFile),
      key: readFileSync(mqttTlsKeyFile),
      handshakeTimeout: HANDSHAKE_TIMEOUT_MS,
      noDelay: true,
    };
    // Node reports a handshake timeout without closing the socket.
    return createTlsServer(options, acceptConnection).on('tlsClientError', (_error, socket) =>
      socket.destroy(),
    );
  } catch (error) {
    throw new StartupError(
      `Cannot load the TLS certificate (${(error as Error).message}): check MQTT_TLS_CERT_FILE and MQTT_TLS_KEY_FILE.`,
    );
  }
}
