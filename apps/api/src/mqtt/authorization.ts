import { idSchema } from '@roamwell/contracts/common';
import {
  getCommandTopic,
  getDownlinkTopic,
  getFixTopic,
  getHouseholdTopic,
  getPushTopic,
  getUplinkTopic,
} from '@roamwell/contracts/topics';

import type { Actor, ServiceContext } from '../core/context';
import { authenticateToken } from '../services/accounts/sessions';
import { authenticateCollar } from '../services/devices/collarAuthentication';
import { canReadCollar, canReadHousehold } from '../services/topicAccess';

type CollarIdentity = { kind: 'collar'; collarId: string };
export type ClientIdentity = CollarIdentity | ({ kind: 'app' } & Actor);
/** The part of an identity that topic access depends on. */
export type Principal = CollarIdentity | { kind: 'app'; userId: string };

type Credentials = { clientId: string; username: string; password: string };

/** PostgreSQL also accepts other spellings of a uuid, which would be different topics. */
function isCanonicalId(text: string | undefined): boolean {
  return text !== undefined && idSchema.safeParse(text).data === text;
}

/** The client id is bound to the identity, since a repeated id evicts the earlier connection. */
export async function authenticateClient(
  context: ServiceContext,
  kind: ClientIdentity['kind'],
  { clientId, username, password }: Credentials,
): Promise<ClientIdentity | undefined> {
  if (!isCanonicalId(username)) return undefined;
  if (kind === 'collar') {
    const isAuthenticated =
      clientId === username && (await authenticateCollar(context, username, password));
    return isAuthenticated ? { kind, collarId: username } : undefined;
  }
  if (!clientId.startsWith(`${username}:`)) return undefined;
  const actor = await authenticateToken(context, password);
  return actor?.userId === username ? { kind, ...actor } : undefined;
}

export function canPublish(identity: Principal, topic: string): identity is CollarIdentity {
  return identity.kind === 'collar' && topic === getUplinkTopic(identity.collarId);
}

/** Topics are compared whole, so no wildcard filter is ever granted. */
export async function canSubscribe(
  context: ServiceContext,
  identity: Principal,
  topic: string,
): Promise<boolean> {
  if (identity.kind === 'collar') return topic === getDownlinkTopic(identity.collarId);

  const recordId = topic.split('/')[1];
  if (!isCanonicalId(recordId)) return false;
  switch (topic) {
    case getPushTopic(identity.userId):
      return true;
    case getHouseholdTopic(recordId):
      return canReadHousehold(context, identity, recordId);
    case getFixTopic(recordId):
    case getCommandTopic(recordId):
      return canReadCollar(context, identity, recordId);
    default:
      return false;
  }
}
