import { createHash } from 'node:crypto';

import type { Dog } from '@roamwell/contracts/dogs';
import sharp from 'sharp';

import type { Actor, ServiceContext } from '../../core/context';
import { InvalidInputError, NotFoundError } from '../../core/errors';
import { announceChange, runTransaction } from '../../core/transaction';
import {
  deleteDogPhotoRow,
  type DogPhoto,
  findDogPhoto,
  upsertDogPhoto,
} from '../../repositories/dogPhotos';
import { requireDogAccess } from '../access';
import { loadDog, lockDog } from './dogRecords';

const MAX_PHOTO_SIDE_PX = 1024;
const MAX_INPUT_MEGAPIXELS = 120;
/** Raster formats only: sharp would also render SVG documents. `heif` covers AVIF. */
const INPUT_FORMATS = ['jpeg', 'png', 'webp', 'gif', 'heif'];

function refuseUnreadablePicture(): never {
  throw new InvalidInputError(
    "We couldn't read that file as a picture. Choose a JPEG, PNG or WebP photo.",
    { field: 'photo' },
  );
}

/** Returns an upright JPEG. sharp writes no metadata, which drops the place where it was taken. */
async function convertPhoto(upload: Buffer): Promise<DogPhoto> {
  if (upload.length === 0) refuseUnreadablePicture();
  // The default failOn refuses intact photos from cameras that write nonstandard JPEG markers.
  const image = sharp(upload, { autoOrient: true, failOn: 'truncated', limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(refuseUnreadablePicture);
  if (!INPUT_FORMATS.includes(format)) refuseUnreadablePicture();
  if (width * height > MAX_INPUT_MEGAPIXELS * 1e6) {
    const message = `That picture is too large. The limit is ${MAX_INPUT_MEGAPIXELS} megapixels.`;
    throw new InvalidInputError(message, { field: 'photo' });
  }
  const content = await image
    .resize(MAX_PHOTO_SIDE_PX, MAX_PHOTO_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toBuffer()
    .catch(refuseUnreadablePicture);
  return { content, contentHash: createHash('sha256').update(content).digest('hex').slice(0, 16) };
}

function storePhoto(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
  photo: DogPhoto | null,
): Promise<Dog> {
  return runTransaction(context, async (transaction) => {
    const { dog } = await lockDog(transaction, actor, dogId, 'owner');
    if (photo) await upsertDogPhoto(transaction.db, dogId, photo);
    else await deleteDogPhotoRow(transaction.db, dogId);
    announceChange(transaction, dog.householdId, 'dogs');
    return loadDog(transaction, dogId);
  });
}

export async function setDogPhoto(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
  upload: Buffer,
): Promise<Dog> {
  await requireDogAccess(context, actor, dogId, 'owner');
  return storePhoto(context, actor, dogId, await convertPhoto(upload));
}

export function deleteDogPhoto(context: ServiceContext, actor: Actor, dogId: string): Promise<Dog> {
  return storePhoto(context, actor, dogId, null);
}

export async function getDogPhoto(
  context: ServiceContext,
  actor: Actor,
  dogId: string,
): Promise<DogPhoto> {
  await requireDogAccess(context, actor, dogId, 'member');
  const photo = await findDogPhoto(context.db, dogId);
  if (!photo) throw new NotFoundError('photo');
  return photo;
}
