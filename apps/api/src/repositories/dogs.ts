import type { DogProfile, DogUpdate } from '@roamwell/contracts/dogs';
import type { FenceFeedback } from '@roamwell/contracts/feedback';
import type { ConfigState } from '@roamwell/domain/sync';
import { jsonBuildObject } from 'kysely/helpers/postgres';

import type { Database } from '../db/database';

type NewDog = DogProfile & {
  id: string;
  householdId: string;
  fenceFeedback: FenceFeedback;
  createdAt: Date;
};
export type DogRow = NewDog & {
  neutered: boolean | null;
  dangerModeEnabled: boolean;
  vetPhone: string | null;
  photoHash: string | null;
  collar: { id: string; serial: string; firmware: string | null; configState: ConfigState } | null;
};
export type DogFilter = { id: string } | { householdId: string };

export function listDogRows(db: Database, filter: DogFilter): Promise<DogRow[]> {
  return db
    .selectFrom('dogs')
    .leftJoin('dogPhotos', 'dogPhotos.dogId', 'dogs.id')
    .selectAll('dogs')
    .select(({ selectFrom }) => [
      'contentHash as photoHash',
      selectFrom('collars')
        .select(({ ref }) =>
          jsonBuildObject({
            id: ref('collars.id'),
            serial: ref('serial'),
            firmware: ref('firmware'),
            configState: ref('configState'),
          }).as('collar'),
        )
        .whereRef('collars.dogId', '=', 'dogs.id')
        .as('collar'),
    ])
    .where(({ and }) => and(filter))
    .orderBy('createdAt')
    .orderBy('id')
    .execute();
}

/** Returns false when a dog with this id exists. */
export async function insertDog(db: Database, dog: NewDog): Promise<boolean> {
  const row = await db
    .insertInto('dogs')
    .values({ ...dog, fenceFeedback: JSON.stringify(dog.fenceFeedback) })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return row !== undefined;
}

export async function updateDogRow(
  db: Database,
  dogId: string,
  changes: DogUpdate & { fenceFeedback: FenceFeedback },
): Promise<void> {
  await db
    .updateTable('dogs')
    .set({ ...changes, fenceFeedback: JSON.stringify(changes.fenceFeedback) })
    .where('id', '=', dogId)
    .execute();
}

export async function deleteDogRow(db: Database, dogId: string): Promise<void> {
  await db.deleteFrom('dogs').where('id', '=', dogId).execute();
}
