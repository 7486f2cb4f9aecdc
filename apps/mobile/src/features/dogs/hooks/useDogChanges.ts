import {
  type Dog,
  DOG_PHOTO_PATH,
  type DogCreation,
  dogEndpoints,
  type DogUpdate,
} from '@roamwell/contracts/dogs';
import { buildPath } from '@roamwell/contracts/endpoint';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ImagePickerAsset } from 'expo-image-picker';

import { callApi, sendRequest } from '@/src/services/apiClient';

import { removeCachedDog } from '../api/dogCache';
import { type DogMutation, useDogMutation } from './useDogMutation';

/** A picked photo to upload, or the removal of the stored one. */
export type PhotoChange = ImagePickerAsset | 'removal';

export function useCreateDog(): DogMutation<DogCreation> {
  return useDogMutation((body) => callApi(dogEndpoints.createDog, { body }));
}

export function useUpdateDog(id: string): DogMutation<DogUpdate> {
  return useDogMutation((body) => callApi(dogEndpoints.updateDog, { params: { id }, body }));
}

function uploadPhoto(
  id: string,
  { file, fileSize, uri, mimeType = 'image/jpeg' }: ImagePickerAsset,
): Promise<Dog> {
  const data = new FormData();
  // Browsers provide a `File`; React Native's `FormData` streams from a file URI.
  data.append('photo', file ?? ({ uri, name: 'photo', type: mimeType } as unknown as Blob));
  return sendRequest(
    {
      method: 'PUT',
      url: buildPath(DOG_PHOTO_PATH, { id }),
      headers: { 'Content-Type': 'multipart/form-data' },
      data,
    },
    { transferBytes: fileSize },
  );
}

export function useChangePhoto(id: string): DogMutation<PhotoChange> {
  return useDogMutation((change) =>
    change === 'removal'
      ? callApi(dogEndpoints.deleteDogPhoto, { params: { id } })
      : uploadPhoto(id, change),
  );
}

export function useDeleteDog(dog: Dog): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => callApi(dogEndpoints.deleteDog, { params: { id: dog.id } }),
    onSuccess: () => removeCachedDog(dog),
  });
}
