import type { Actor, ServiceContext } from '../core/context';
import { findCollarDogId } from '../repositories/dogStates';
import { findUserHousehold } from '../repositories/households';

export async function canReadHousehold(
  { db }: ServiceContext,
  { userId }: Pick<Actor, 'userId'>,
  householdId: string,
): Promise<boolean> {
  return (await findUserHousehold(db, userId, { householdId })) !== undefined;
}

export async function canReadCollar(
  { db }: ServiceContext,
  { userId }: Pick<Actor, 'userId'>,
  collarId: string,
): Promise<boolean> {
  const dogId = await findCollarDogId(db, collarId);
  return dogId !== null && (await findUserHousehold(db, userId, { dogId })) !== undefined;
}
