import type { IncomingMessage, Server as HttpServer } from 'node:http';
import type { Duplex } from 'node:stream';

import { createWebSocketStream, WebSocketServer } from 'ws';

const MQTT_PATH = '/mqtt';

/** Passes each WebSocket at /mqtt to `acceptConnection` as a byte stream. */
export function attachWebSocketListener(
  httpServer: HttpServer,
  maxMessageBytes: number,
  acceptConnection: (connection: Duplex, request: IncomingMessage) => void,
): WebSocketServer {
  const webSocketServer = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    path: MQTT_PATH,
    maxPayload: maxMessageBytes,
  });
  httpServer.on('upgrade', (request, socket, head) => {
    webSocketServer.handleUpgrade(request, socket, head, (webSocket) => {
      const connection = createWebSocketStream(webSocket, {
        // aedes writes a packet field by field, which would otherwise be one frame each.
        writev(writes, callback) {
          webSocket.send(Buffer.concat(writes.map(({ chunk }) => chunk as Buffer)), callback);
        },
      });
      acceptConnection(connection, request);
    });
  });
  return webSocketServer;
}
