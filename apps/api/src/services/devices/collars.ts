import { randomUUID } from 'node:crypto';

import type { ClaimRequest, Collar } from '@roamwell/contracts/collars';
import {
  buildQrPayload,
  formatSerial,
  parseSerial,
  SERIAL_SYMBOL_COUNT,
} from '@roamwell/contracts/collarSerials';
import type { Dog } from '@roamwell/contracts/dogs';
import { createConfigState } from '@roamwell/domain/sync';

import type { Actor, ServiceContext } from '../../core/context';
import { InvalidInputError, NotFoundError, RequestError } from '../../core/errors';
import { createCollarClaimedError } from '../../core/refusals';
import { generateBase32, generateSecret, hashSecret } from '../../core/secrets';
import { runTransaction, type Transaction } from '../../core/transaction';
import {
  attachCollar,
  type CollarPairingRow,
  detachCollar,
  findCollarPairing,
  insertCollars,
} from '../../repositories/collars';
import { listHouseholdUserIds } from '../../repositories/memberships';
import { loadDog, lockDog } from '../dogs/dogRecords';
import { syncPairing } from '../sync/configChanges';
import { announceFenceSync } from '../sync/configDelivery';
import { applyDogEvents } from '../tracking/dogStates';

export type ProvisionedCollar = { id: string; serial: string; secret: string; qrPayload: string };

function generateCollar(): ProvisionedCollar {
  const serial = formatSerial(generateBase32(SERIAL_SYMBOL_COUNT));
  return { id: randomUUID(), serial, secret: generateSecret(), qrPayload: buildQrPayload(serial) };
}

/** Only a hash of each secret is stored, so the result is the one chance to read it. */
export async function provisionCollars(
  { db }: Pick<ServiceContext, 'db'>,
  count: number,
): Promise<ProvisionedCollar[]> {
  const collars = Array.from({ length: count }, generateCollar);
  await insertCollars(
    db,
    collars.map(({ id, serial, secret }) => ({ id, serial, secretHash: hashSecret(secret) })),
    createConfigState(),
  );
  return collars;
}

async function getRequestedCollar(
  { db }: Transaction,
  request: ClaimRequest,
): Promise<CollarPairingRow> {
  const qrPayload = request.qrPayload?.trim();
  const serial = parseSerial(qrPayload || request.serial || '');
  if (!serial && qrPayload) {
    throw new InvalidInputError('That is not a Roamwell collar code', { field: 'qrPayload' });
  }
  const collar = serial && (await findCollarPairing(db, serial));
  if (collar) return collar;
  const message = serial
    ? "We couldn't find a collar with that serial number. Check it against the label."
    : `Check the serial number: it has ${SERIAL_SYMBOL_COUNT} letters and digits after RW`;
  throw new RequestError(404, 'notFound', message, { field: 'serial' });
}

/** Frees the collar of `dog`, if it has one. The caller holds the household's locks. */
export async function unpairCollar(transaction: Transaction, dog: Dog): Promise<void> {
  const { collarId, householdId } = dog;
  if (!collarId) return;
  await detachCollar(transaction.db, collarId, transaction.now);
  await syncPairing(transaction, householdId, collarId, null);
  const userIds = await listHouseholdUserIds(transaction.db, householdId);
  await transaction.broker.disconnectClients(transaction, { userIds, collarId });
}

async function pairCollar(
  transaction: Transaction,
  dog: Dog,
  collar: CollarPairingRow,
): Promise<void> {
  if (collar.householdId === dog.householdId) {
    const message = `This collar is paired with ${collar.dogName}. Unpair it there first.`;
    throw new RequestError(409, 'collarInUse', message);
  }
  await unpairCollar(transaction, dog);
  if (!(await attachCollar(transaction.db, collar.id, dog.id, transaction.now))) {
    throw createCollarClaimedError();
  }
  await applyDogEvents(transaction, [{ dogId: dog.id, event: { type: 'collarChanged' } }]);
  await syncPairing(transaction, dog.householdId, collar.id, await loadDog(transaction, dog.id));
  await announceFenceSync(transaction, dog.householdId);
}

/** Pairs a collar with a dog, in place of the dog's current collar. */
export function claimCollar(
  context: ServiceContext,
  actor: Actor,
  request: ClaimRequest,
): Promise<Collar> {
  return runTransaction(context, async (transaction) => {
    const { dog } = await lockDog(transaction, actor, request.dogId, 'owner');
    const requestedCollar = await getRequestedCollar(transaction, request);
    if (requestedCollar.id !== dog.collarId) await pairCollar(transaction, dog, requestedCollar);
    const { collar } = await loadDog(transaction, dog.id);
    if (!collar) throw new NotFoundError('collar');
    return collar;
  });
}

export function releaseCollar(context: ServiceContext, actor: Actor, dogId: string): Promise<Dog> {
  return runTransaction(context, async (transaction) => {
    const { dog } = await lockDog(transaction, actor, dogId, 'owner');
    if (!dog.collarId) return dog;
    await unpairCollar(transaction, dog);
    await applyDogEvents(transaction, [{ dogId, event: { type: 'collarChanged' } }]);
    await announceFenceSync(transaction, dog.householdId);
    return loadDog(transaction, dogId);
  });
}
