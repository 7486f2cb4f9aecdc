import { randomBytes } from 'node:crypto';

import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import type { ServiceContext } from '../../core/context';
import { splitUrlList } from '../../core/settings';
import { authenticateClient, canPublish, canSubscribe, type Principal } from '../authorization';
import { convertRoutingKeyToTopic, getVirtualHost, MQTT_EXCHANGE } from './topology';

const NONCE_BYTES = 12;

const optionalTextSchema = z.string().default('');
/** Only MQTT connections have a `client_id`, so AMQP and management logins are denied. */
const requestSchema = z.object({
  username: z.string(),
  client_id: z.string(),
  password: optionalTextSchema,
  vhost: optionalTextSchema,
  resource: optionalTextSchema,
  name: optionalTextSchema,
  permission: optionalTextSchema,
  routing_key: optionalTextSchema,
});
type AuthRequest = z.infer<typeof requestSchema>;
type AuthCheck = (context: ServiceContext, request: AuthRequest) => boolean | Promise<boolean>;

/** Authentication binds the client id to the kind, so later checks need no stored state. */
function getPrincipal({ username, client_id: clientId }: AuthRequest): Principal {
  return clientId === username
    ? { kind: 'collar', collarId: username }
    : { kind: 'app', userId: username };
}

const AUTH_CHECKS: Record<string, AuthCheck> = {
  async user(context, request) {
    const { kind } = getPrincipal(request);
    const credentials = { ...request, clientId: request.client_id };
    return (await authenticateClient(context, kind, credentials)) !== undefined;
  },
  // An MQTT client can ask for another virtual host, with a `vhost:` prefix on its username.
  vhost({ settings: { rabbitmqUrl = '' } }, { vhost }) {
    return vhost === getVirtualHost(splitUrlList(rabbitmqUrl)[0]);
  },
  resource(_context, { resource, name, client_id: clientId }) {
    if (resource === 'exchange') return name === MQTT_EXCHANGE;
    return [0, 1].some((qos) => name === `mqtt-subscription-${clientId}qos${qos}`);
  },
  topic(context, request) {
    const principal = getPrincipal(request);
    const topic = convertRoutingKeyToTopic(request.routing_key);
    return request.permission === 'read'
      ? canSubscribe(context, principal, topic)
      : canPublish(principal, topic);
  },
};

/**
 * RabbitMQ keys its permission cache by the user's tags. Random ones keep an app's new connection from
 * reusing a revoked permission. Each tag is one byte, because it becomes an Erlang atom, which is
 * never freed. A collar's permissions never change, so it needs none.
 */
function createTags(request: AuthRequest): string[] {
  if (getPrincipal(request).kind === 'collar') return [];
  return Array.from(randomBytes(NONCE_BYTES), (byte) => `nonce${byte}`);
}

/** Implements the protocol of RabbitMQ's HTTP auth backend. */
export function registerAuthBackend(app: FastifyInstance, context: ServiceContext): void {
  app.addContentTypeParser(
    'application/x-www-form-urlencoded',
    { parseAs: 'string' },
    (_request, body, done) => done(null, body),
  );
  for (const [name, runCheck] of Object.entries(AUTH_CHECKS)) {
    app.post<{ Body: string }>(`/rabbitmq/${name}`, async ({ body }) => {
      const fields = Object.fromEntries(new URLSearchParams(body));
      // The topic check carries the client id under another name.
      const { data } = requestSchema.safeParse({
        client_id: fields['variable_map.client_id'],
        ...fields,
      });
      if (!data || !(await runCheck(context, data))) return 'deny';
      return ['allow', ...(name === 'user' ? createTags(data) : [])].join(' ');
    });
  }
}
