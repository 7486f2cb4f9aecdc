import type { UplinkOf } from '@roamwell/contracts/collarMessages';
import type { Command } from '@roamwell/contracts/commands';
import { getCommandTopic, getDownlinkTopic } from '@roamwell/contracts/topics';
import { applyCommandAck, applyCommandTimeout, cancelCommand } from '@roamwell/domain/commands';
import { STATIC_DURING_DANGER_REASON } from '@roamwell/domain/danger';

import type { ServiceContext } from '../../core/context';
import { publishAfterCommit, runTransaction, type Transaction } from '../../core/transaction';
import {
  listQueuedCommands,
  lockCommands,
  lockTimedOutCommands,
  type StoredCommand,
  updateCommandProgress,
} from '../../repositories/commands';

const TIMEOUT_BATCH_SIZE = 1000;

export function buildCommand(command: StoredCommand): Command {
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

export function publishDownlink(transaction: Transaction, command: StoredCommand): void {
  publishAfterCommit(transaction, getDownlinkTopic(command.collarId), {
    type: 'command',
    commandId: command.id,
    kind: command.kind,
    intensity: command.intensity ?? undefined,
    expiresAt: command.expiresAt.toISOString(),
  });
}

/** Uses the dog's current collar, since a released collar's topic may belong to another household. */
export function publishStatus(transaction: Transaction, command: StoredCommand): void {
  if (!command.pairedCollarId) return;
  publishAfterCommit(transaction, getCommandTopic(command.pairedCollarId), buildCommand(command));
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
