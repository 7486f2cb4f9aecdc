import type { Database } from '../db/database';

export type DogPhoto = { contentHash: string; content: Buffer };

export function findDogPhoto(db: Database, dogId: string): Promise<DogPhoto | undefined> {
  return db
    .selectFrom('dogPhotos')
    .select(['contentHash', 'content'])
    .where('dogId', '=', dogId)
    .executeTakeFirst();
}

export async function upsertDogPhoto(db: Database, dogId: string, photo: DogPhoto): Promise<void> {
  await db
    .insertInto('dogPhotos')
    .values({ dogId, ...photo })
    .onConflict((conflict) => conflict.column('dogId').doUpdateSet(photo))
    .execute();
}

export async function deleteDogPhotoRow(db: Database, dogId: string): Promise<void> {
  await db.deleteFrom('dogPhotos').where('dogId', '=', dogId).execute();
}
