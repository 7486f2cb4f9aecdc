import { randomUUID } from 'node:crypto';

import type { Command, CommandCreation } from '@roamwell/contracts/commands';
import { requiresIntensity } from '@roamwell/contracts/feedback';
import {
  createCommandProgress,
  getCommandExpiryMs,
  getRequiredRole,
  getStaticCooldownMs,
} from '@roamwell/domain/commands';
import { isDangerActive, STATIC_DURING_DANGER_REASON } from '@roamwell/domain/danger';
import { getStaticRefusal } from '@roamwell/domain/feedback';

import type { Actor, ServiceContext } from '../../core/context';
import { InvalidInputError, NotFoundError, RequestError } from '../../core/errors';
import { runTransaction, type Transaction } from '../../core/transaction';
import {
  type CommandTarget,
  findCommand,
  insertCommand,
  listDogCommands,
  lockCommandTarget,
  type StoredCommand,
} from '../../repositories/commands';
import { findUserHousehold } from '../../repositories/households';
import { requireDogAccess } from '../access';
import { getDogStatuses } from '../tracking/dogStates';
import { buildCommand, publishDownlink, publishStatus } from './commandDelivery';

const RECENT_COMMAND_COUNT = 20;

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
    if (storedCommand?.dogId === dogId) return buildCommand(storedCommand);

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
    return buildCommand(command);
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
  return buildCommand(command);
}

export async function listCommands(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
): Promise<{ items: Command[] }> {
  await requireDogAccess(context, actor, dogId, 'member');
  const commands = await listDogCommands(context.db, dogId, { limit: RECENT_COMMAND_COUNT });
  return { items: commands.map(buildCommand) };
}
