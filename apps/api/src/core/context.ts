import type { EventEmitter } from 'node:events';

import type { PushSender } from '@roamwell/contracts/push';
import type { Topic } from '@roamwell/contracts/topics';
import type { Logger } from 'pino';

import type { Database } from '../db/database';
import type { AdviceModel } from '../integrations/advice/adviceModel';
import type { Mailer } from '../integrations/mailer';
import type { Clock } from './clock';
import type { Serializable } from './serializedJson';
import type { Settings } from './settings';

/**
 * `collarId` selects the apps subscribed to that collar's topics; the collar stays connected.
 * A transport that cannot select so narrowly closes every connection of the named users.
 */
export type ClientSelector =
  | { userId: string }
  | { userId: string; sessionId: string }
  | { userIds: string[]; collarId: string };

/** The part of a transaction that a broker uses. */
export type CommitScope = { db: Database; afterCommit: (effect: () => void) => void };

export type Broker = {
  publish: <Payload>(topic: Topic<Payload>, payload: NoInfer<Serializable<Payload>>) => void;
  /** Closes connections once `transaction` commits, so that they are authorized again. */
  disconnectClients: (transaction: CommitScope, selector: ClientSelector) => Promise<void>;
  /** For a transport whose connections outlive this process: finishes interrupted disconnections. */
  retryDueRevocations?: () => Promise<void>;
  /** While false, no collar message arrives and published messages may be dropped. */
  isAvailable: () => boolean;
};

/** The signed-in user behind a request. */
export type Actor = { userId: string; sessionId: string };

export type ServiceContext = {
  db: Database;
  clock: Clock;
  logger: Logger;
  settings: Settings;
  broker: Broker;
  mailer: Mailer;
  adviceModel: AdviceModel;
  pushGateway: PushSender;
  /** Wakes this process's workers before their next scheduled run. */
  signals: EventEmitter<{ notificationsDue: [] }>;
};

/** The part that an operator command can build from a database address alone. */
export type JobContext = Omit<
  ServiceContext,
  'settings' | 'mailer' | 'adviceModel' | 'pushGateway'
>;
