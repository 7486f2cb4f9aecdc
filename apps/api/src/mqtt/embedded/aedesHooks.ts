import type { AedesOptions, AuthenticateError, Client } from 'aedes';

import type { ServiceContext } from '../../core/context';
import { authenticateClient, canPublish, canSubscribe } from '../authorization';
import type { UplinkHandler } from '../transport';
import type { ClientRegistry } from './clientRegistry';
import { PausableConnection } from './pausableConnection';
import { UplinkThrottle } from './uplinkThrottle';

const CONNACK_SERVER_UNAVAILABLE = 3;

/** Adapts the authorization rules and `handleUplink` to the callbacks of aedes. */
export function createAedesHooks(
  context: ServiceContext,
  registry: ClientRegistry,
  handleUplink: UplinkHandler,
): AedesOptions {
  const throttle = new UplinkThrottle(context);

  async function admitClient(client: Client, username: string, password: string): Promise<boolean> {
    // A persistent session would keep its queued messages after a revocation.
    if (!client.clean) return false;
    const { revocationCount } = registry;
    // Only a WebSocket connection has an upgrade request.
    const kind = client.req ? 'app' : 'collar';
    const credentials = { clientId: client.id, username, password };
    const identity = await authenticateClient(context, kind, credentials);
    if (!identity) return false;
    if (revocationCount !== registry.revocationCount) {
      return admitClient(client, username, password);
    }
    registry.addClient(client, identity);
    if (client.conn instanceof PausableConnection) throttle.addConnection(client.id, client.conn);
    return true;
  }

  async function admitSubscription(client: Client, topic: string): Promise<boolean> {
    const identity = registry.getIdentity(client);
    if (!identity) return false;
    // Registered before the check, so that a revocation during the check closes this client.
    registry.addSubscription(client, topic);
    const isGranted = await canSubscribe(context, identity, topic);
    if (!isGranted) registry.removeSubscription(client, topic);
    return isGranted;
  }

  return {
    preConnect(_client, packet, callback) {
      // A will would be ingested as contact from a collar that has just disconnected.
      packet.will = undefined;
      callback(null, true);
    },
    authenticate(client, username, password, callback) {
      admitClient(client, username ?? '', password?.toString() ?? '').then(
        (isAdmitted) => callback(null, isAdmitted),
        (cause: unknown) => {
          context.logger.error(cause, 'MQTT authentication failed');
          const error = new Error('Server unavailable') as AuthenticateError;
          error.returnCode = CONNACK_SERVER_UNAVAILABLE;
          callback(error, false);
        },
      );
    },
    authorizeSubscribe(client, subscription, callback) {
      admitSubscription(client, subscription.topic).then(
        (isGranted) => callback(null, isGranted ? subscription : null),
        callback,
      );
    },
    // aedes sends the PUBACK when this hook calls back, so the commit happens inside it.
    authorizePublish(client, packet, callback) {
      const identity = client && registry.getIdentity(client);
      if (!identity || packet.qos !== 1 || !canPublish(identity, packet.topic)) {
        callback(new Error('PUBLISH is allowed only to the uplink topic of the collar, at QoS 1'));
        return;
      }
      packet.retain = false;
      const settleCharge = throttle.chargeUplink(identity.collarId, packet.payload.length);
      void handleUplink(identity.collarId, packet.payload)
        .then(() => callback(), callback)
        .then(settleCharge);
    },
  };
}
