import { EventEmitter } from 'node:events';

class FakeClient extends EventEmitter {
  connected = false;
  isEnded = false;
  topics = new Set<string>();

  subscribe(topics: string[], _options: object, onSubscribed: () => void) {
    topics.forEach((topic) => this.topics.add(topic));
    onSubscribed();
  }

  unsubscribe(topic: string) {
    this.topics.delete(topic);
  }

  end() {
    this.connected = false;
    this.isEnded = true;
  }
}

/** Stands in for the mqtt package, since Jest has no native WebSocket. */
export const fakeMqtt = {
  clients: [] as FakeClient[],
  isRefusingConnections: false,

  connect() {
    const client = new FakeClient();
    fakeMqtt.clients.push(client);
    void Promise.resolve().then(() => {
      client.connected = !client.isEnded && !fakeMqtt.isRefusingConnections;
      client.emit(client.connected ? 'connect' : 'close');
    });
    return client;
  },

  getSubscribers(topic: string) {
    return fakeMqtt.clients.filter((client) => client.connected && client.topics.has(topic));
  },
};
