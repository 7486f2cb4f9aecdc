import { randomUUID } from 'node:crypto';

import type { UplinkOf } from '@roamwell/contracts/collarMessages';
import type { Command, CommandCreation } from '@roamwell/contracts/commands';
import { requiresIntensity } from '@roamwell/contracts/feedback';
import { getCommandTopic, getDownlinkTopic } from '@roamwell/contracts/topics';
import {
  applyCommandAck,
  applyCommandTimeout,
  cancelCommand,
  createCommandProgress,
  getCommandExpiryMs,
  getRequiredRole,
  getStaticCooldownMs,
} from '@roamwell/domain/commands';
import { isDangerActive, STATIC_DURING_DANGER_REASON } from '@roamwell/domain/danger';
import { getStaticRefusal } from '@roamwell/domain/feedback';

import type { Actor, ServiceContext } from '../core/context';
import { InvalidInputError, NotFoundError, RequestError } from '../core/errors';
import { publishAfterCommit, runTransaction, type Transaction } from '../core/transaction';
import {
  type CommandTarget,
  findCommand,
  insertCommand,
  listDogCommands,
  listQueuedCommands,
  lockCommands,
  lockCommandTarget,
  lockTimedOutCommands,
  type StoredCommand,
  updateCommandProgress,
} from '../repositories/commands';
import { findUserHousehold } from '../repositories/households';
import { requireDogAccess } from './access';
import { getDogStatuses } from './dogStates';

const RECENT_COMMAND_COUNT = 20;
const TIMEOUT_BATCH_SIZE = 1000;

function toCommand(command: StoredCommand): Command {
  const { id, dogId, senderId, kind, intensity, progress } = command;
  return {
    id,
    dogId,
    senderId,
    kind,
    intensity,
    status: progress.status,
    failureReason: progress.failureReason,
    revision: progress.revision,
    createdAt: command.createdAt.toISOString(),
    expiresAt: command.expiresAt.toISOString(),
  };
}

function isCollarStillPaired({ collarId, pairedCollarId }: StoredCommand): boolean {
  return collarId === pairedCollarId;
}

function publishDownlink(transaction: Transaction, command: StoredCommand): void {
  publishAfterCommit(transaction, getDownlinkTopic(command.collarId), {
    type: 'command',
    commandId: command.id,
    kind: command.kind,
    intensity: command.intensity ?? undefined,
    expiresAt: command.expiresAt.toISOString(),
  });
}

/** Uses the dog's current collar, since a released collar's topic may belong to another household. */
function publishStatus(transaction: Transaction, command: StoredCommand): void {
  if (!command.pairedCollarId) return;
  publishAfterCommit(transaction, getCommandTopic(command.pairedCollarId), toCommand(command));
}

async function requireStaticAllowed(
  transaction: Transaction,
  dogId: string,
  dog: CommandTarget,
): Promise<void> {
  const { db, now } = transaction;
  const status = (await getDogStatuses(transaction, [dogId])).get(dogId);
  if (status && isDangerActive(status, now.getTime())) {
    throw new RequestError(409, 'dangerActive', STATIC_DURING_DANGER_REASON);
  }
  const refusal = getStaticRefusal(dog, now.getTime());
  if (refusal) throw new InvalidInputError(refusal, { field: 'kind' });

  const previous = (await listDogCommands(db, dogId, { kind: 'static', limit: 1 })).at(0);
  if (!previous) return;
  const cooldownMs = getStaticCooldownMs(
    {
      createdAtMs: previous.createdAt.getTime(),
      acknowledgedAtMs: previous.progress.acknowledgedAtMs,
    },
    now.getTime(),
  );
  if (cooldownMs > 0) {
    const message = `Wait ${Math.ceil(cooldownMs / 1000)} s before sending Static again`;
    throw new RequestError(429, 'staticCooldown', message);
  }
}

export async function createCommand(
  context: ServiceContext,
  actor: Actor,
  { id, dogId, kind, intensity, requestedAt }: CommandCreation,
): Promise<Command> {
  await requireDogAccess(context, actor, dogId, getRequiredRole(kind));
  return runTransaction(context, async (transaction) => {
    const { db, now } = transaction;
    const dog = await lockCommandTarget(db, dogId);
    if (!dog) throw new NotFoundError('dog');
    const storedCommand = id ? await findCommand(db, id) : undefined;
    if (storedCommand?.dogId === dogId) return toCommand(storedCommand);

    if (!dog.collarId) {
      throw new RequestError(409, 'noCollar', `Pair a collar with ${dog.name} to send commands`);
    }
    if (kind === 'static') await requireStaticAllowed(transaction, dogId, dog);
    const expiryMs = getCommandExpiryMs(
      kind,
      now.getTime(),
      new Date(requestedAt ?? now).getTime(),
    );
    if (expiryMs <= now.getTime()) {
      throw new RequestError(
        409,
        'commandExpired',
        'Not sent: your connection delayed it too long',
      );
    }
    const command: StoredCommand = {
      id: id ?? randomUUID(),
      dogId,
      collarId: dog.collarId,
      pairedCollarId: dog.collarId,
      senderId: actor.userId,
      kind,
      intensity: requiresIntensity(kind) ? (intensity ?? null) : null,
      createdAt: now,
      expiresAt: new Date(expiryMs),
      progress: createCommandProgress(now.getTime()),
    };
    if (!(await insertCommand(db, command))) {
      throw new RequestError(409, 'idConflict', "That command couldn't be sent. Try again.");
    }
    publishDownlink(transaction, command);
    publishStatus(transaction, command);
    return toCommand(command);
  });
}

export async function getCommand(
  { db }: ServiceContext,
  actor: Actor,
  commandId: string,
): Promise<Command> {
  const command = await findCommand(db, commandId);
  if (!command || !(await findUserHousehold(db, actor.userId, { dogId: command.dogId }))) {
    throw new NotFoundError('command');
  }
  return toCommand(command);
}

export async function listCommands(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
): Promise<{ items: Command[] }> {
  await requireDogAccess(context, actor, dogId, 'member');
  const commands = await listDogCommands(context.db, dogId, { limit: RECENT_COMMAND_COUNT });
  return { items: commands.map(toCommand) };
}

/** Applies `acks` in order. An ack from any collar but the dog's own is ignored. */
export async function applyCommandAcks(
  transaction: Transaction,
  acks: { collarId: string; message: UplinkOf<'commandAck'> }[],
): Promise<void> {
  if (acks.length === 0) return;
  const commands = await lockCommands(
    transaction.db,
    acks.map(({ message }) => message.commandId),
  );
  const commandsById = new Map(commands.map((command) => [command.id, command]));
  const changedCommands = new Set<StoredCommand>();
  for (const { collarId, message } of acks) {
    const command = commandsById.get(message.commandId);
    if (command?.collarId !== collarId || !isCollarStillPaired(command)) continue;
    const progress = applyCommandAck(command.progress, message, transaction.now.getTime());
    if (progress === command.progress) continue;
    command.progress = progress;
    changedCommands.add(command);
    publishStatus(transaction, command);
  }
  if (changedCommands.size > 0) await updateCommandProgress(transaction.db, [...changedCommands]);
}

/**
 * Sends reconnected collars their unexpired commands. A delivered one is not resent: a collar that
 * rebooted may not know that it already ran it.
 */
export async function sendOpenCommands(
  transaction: Transaction,
  collarIds: string[],
): Promise<void> {
  if (collarIds.length === 0) return;
  const commands = await listQueuedCommands(transaction.db, collarIds, transaction.now);
  for (const command of commands.filter(isCollarStillPaired)) publishDownlink(transaction, command);
}

/** The caller holds the dogs' state locks, so no Static is being created meanwhile. */
export async function cancelQueuedStatic(
  transaction: Transaction,
  collarIds: string[],
): Promise<void> {
  const { db, now } = transaction;
  const queuedCommands = await listQueuedCommands(db, collarIds, now);
  const ids = queuedCommands.filter(({ kind }) => kind === 'static').map(({ id }) => id);
  if (ids.length === 0) return;
  const commands = await lockCommands(db, ids);
  for (const command of commands) {
    command.progress = cancelCommand(command.progress, STATIC_DURING_DANGER_REASON);
    publishStatus(transaction, command);
  }
  await updateCommandProgress(db, commands);
}

/** Fails the commands whose timeout is due. */
export function expireCommands(context: ServiceContext): Promise<void> {
  return runTransaction(context, async (transaction) => {
    const commands = await lockTimedOutCommands(
      transaction.db,
      transaction.now,
      TIMEOUT_BATCH_SIZE,
    );
    if (commands.length === 0) return;
    for (const command of commands) {
      command.progress = applyCommandTimeout(command.progress, transaction.now.getTime());
      publishStatus(transaction, command);
    }
    await updateCommandProgress(transaction.db, commands);
  });
}
