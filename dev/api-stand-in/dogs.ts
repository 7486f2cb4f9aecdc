import { randomUUID } from 'node:crypto';

import { NotFoundError } from '@roamwell/api/core/errors';
import { createCollarClaimedError } from '@roamwell/api/core/refusals';
import { collarEndpoints } from '@roamwell/contracts/collars';
import { parseSerial } from '@roamwell/contracts/collarSerials';
import { type Dog, dogEndpoints } from '@roamwell/contracts/dogs';
import { DEFAULT_FENCE_FEEDBACK } from '@roamwell/contracts/feedback';
import { trackingEndpoints } from '@roamwell/contracts/tracking';
import { buildDogStatus, createDogState } from '@roamwell/domain/tracking';

import type { Router } from './router';
import { requireHouseholdId, requireRecord, type Tables } from './tables';

export function addDogHandlers({ setHandler }: Router, tables: Tables): void {
  setHandler(dogEndpoints.listDogs, ({ userId, query }) => {
    const householdId = requireHouseholdId(tables, userId, query.householdId, 'member');
    return { items: tables.dogs.filter((dog) => dog.householdId === householdId) };
  });
  setHandler(dogEndpoints.createDog, ({ userId, body }) => {
    const dog: Dog = {
      ...body,
      id: body.id ?? randomUUID(),
      householdId: requireHouseholdId(tables, userId, body.householdId, 'owner'),
      neutered: body.neutered ?? null,
      photoUrl: null,
      collarId: null,
      collar: null,
      collarSync: null,
      fenceFeedback: DEFAULT_FENCE_FEEDBACK,
      dangerModeEnabled: true,
      vetPhone: null,
      createdAt: tables.clock.getNow().toISOString(),
      status: buildDogStatus(createDogState()),
    };
    tables.dogs.push(dog);
    return dog;
  });
  setHandler(dogEndpoints.getDog, ({ userId, params }) =>
    requireRecord(tables, 'dogs', userId, params.id, 'member'),
  );
  setHandler(dogEndpoints.updateDog, ({ userId, params, body }) =>
    Object.assign(requireRecord(tables, 'dogs', userId, params.id, 'owner'), body),
  );
  setHandler(dogEndpoints.deleteDog, ({ userId, params }) => {
    requireRecord(tables, 'dogs', userId, params.id, 'owner');
    tables.dogs = tables.dogs.filter(({ id }) => id !== params.id);
  });
  setHandler(collarEndpoints.claimCollar, ({ userId, body }) => {
    const dog = requireRecord(tables, 'dogs', userId, body.dogId, 'owner');
    const collar = tables.collars.find(
      ({ serial }) => serial === parseSerial(body.qrPayload ?? body.serial ?? ''),
    );
    if (!collar) throw new NotFoundError('collar');
    if (tables.dogs.some(({ id, collarId }) => collarId === collar.id && id !== dog.id)) {
      throw createCollarClaimedError();
    }
    dog.collar = Object.assign(collar, { dogId: dog.id });
    dog.collarId = collar.id;
    dog.collarSync = {
      state: 'pending',
      failureReason: null,
      pendingChanges: [],
      pendingDeletions: [],
    };
    return collar;
  });
  setHandler(
    trackingEndpoints.listFixes,
    ({ userId, params, query: { date = '', since = '' } }) => {
      const dog = requireRecord(tables, 'dogs', userId, params.id, 'member');
      return {
        items: tables.fixes.filter(
          ({ collarId, ts }) => collarId === dog.collarId && ts > since && ts.startsWith(date),
        ),
      };
    },
  );
}
