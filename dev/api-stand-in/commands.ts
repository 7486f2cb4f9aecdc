import { randomUUID } from 'node:crypto';

import { NotFoundError } from '@roamwell/api/core/errors';
import { type Command, commandEndpoints } from '@roamwell/contracts/commands';
import {
  createCommandProgress,
  getCommandExpiryMs,
  getRequiredRole,
} from '@roamwell/domain/commands';

import type { Router } from './router';
import { requireRecord, type Tables } from './tables';

export function addCommandHandlers({ setHandler }: Router, tables: Tables): void {
  setHandler(commandEndpoints.createCommand, ({ userId, body }) => {
    requireRecord(tables, 'dogs', userId, body.dogId, getRequiredRole(body.kind));
    const nowMs = tables.clock.getNow().getTime();
    const { status, failureReason, revision } = createCommandProgress(nowMs);
    const command: Command = {
      ...body,
      id: body.id ?? randomUUID(),
      senderId: userId,
      intensity: body.intensity ?? null,
      status,
      failureReason,
      revision,
      createdAt: new Date(nowMs).toISOString(),
      expiresAt: new Date(getCommandExpiryMs(body.kind, nowMs)).toISOString(),
    };
    tables.commands.push(command);
    return command;
  });
  setHandler(commandEndpoints.getCommand, ({ userId, params }) => {
    const command = tables.commands.find(({ id }) => id === params.id);
    if (!command) throw new NotFoundError('command');
    requireRecord(tables, 'dogs', userId, command.dogId, 'member');
    return command;
  });
  setHandler(commandEndpoints.listCommands, ({ userId, params }) => {
    requireRecord(tables, 'dogs', userId, params.id, 'member');
    return { items: tables.commands.filter(({ dogId }) => dogId === params.id).reverse() };
  });
}
