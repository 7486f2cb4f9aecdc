import { getCommandTopic, getFixTopic } from '@roamwell/contracts/topics';
import type { Client } from 'aedes';

import type { ClientSelector } from '../../core/context';
import type { ClientIdentity } from '../authorization';

/** The prefix keeps a client-chosen topic from colliding with the uuid keys of an identity. */
function getTopicKey(topic: string): string {
  return `topic:${topic}`;
}

function getSelectorKeys(selector: ClientSelector): string[] {
  if ('sessionId' in selector) return [selector.sessionId];
  if ('userId' in selector) return [selector.userId];
  const { collarId } = selector;
  return [getFixTopic(collarId), getCommandTopic(collarId)].map(getTopicKey);
}

/** `Client.close` alone keeps writing to the connection until its subscriptions are removed. */
export function disconnectClient(client: Client): void {
  client.close();
  client.conn.destroy();
}

/** Authenticated connections, indexed by the uuids of their identity and by subscribed topic. */
export class ClientRegistry {
  private readonly entries = new Map<Client, { identity: ClientIdentity; keys: Set<string> }>();
  private readonly clientsByKey = new Map<string, Set<Client>>();
  /** Rises with each revocation, so that an authentication in flight can detect one. */
  revocationCount = 0;

  addClient(client: Client, identity: ClientIdentity): void {
    if (client.conn.destroyed) return;
    const keys = new Set<string>();
    this.entries.set(client, { identity, keys });
    if (identity.kind === 'app') {
      this.addKey(client, identity.userId);
      this.addKey(client, identity.sessionId);
    }
    client.conn.once('close', () => {
      for (const key of keys) this.removeKey(client, key);
      this.entries.delete(client);
    });
  }

  getIdentity(client: Client): ClientIdentity | undefined {
    return this.entries.get(client)?.identity;
  }

  addSubscription(client: Client, topic: string): void {
    this.addKey(client, getTopicKey(topic));
  }

  removeSubscription(client: Client, topic: string): void {
    this.removeKey(client, getTopicKey(topic));
  }

  hasSubscribers(topic: string): boolean {
    return this.clientsByKey.has(getTopicKey(topic));
  }

  revokeClients(selector: ClientSelector): void {
    this.revocationCount++;
    for (const key of getSelectorKeys(selector)) {
      this.clientsByKey.get(key)?.forEach(disconnectClient);
    }
  }

  private addKey(client: Client, key: string): void {
    const entry = this.entries.get(client);
    if (!entry) return;
    entry.keys.add(key);
    this.clientsByKey.set(key, (this.clientsByKey.get(key) ?? new Set<Client>()).add(client));
  }

  private removeKey(client: Client, key: string): void {
    this.entries.get(client)?.keys.delete(key);
    const clients = this.clientsByKey.get(key);
    clients?.delete(client);
    if (clients?.size === 0) this.clientsByKey.delete(key);
  }
}
