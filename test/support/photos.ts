import type { Dog } from '@roamwell/contracts/dogs';

const ONE_PIXEL_GIF = 'R0lGODlhAQABAIAAAP///wAAACH5BAEAAAAALAAAAAABAAEAAAICRAEAOw==';

export function buildPhotoForm() {
  const form = new FormData();
  form.set('photo', new Blob([Buffer.from(ONE_PIXEL_GIF, 'base64')]), 'photo.gif');
  return form;
}

export async function uploadPhoto(
  { baseUrl }: { baseUrl: string },
  { token }: { token: string },
  dogId: string,
) {
  const response = await fetch(`${baseUrl}/dogs/${dogId}/photo`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${token}` },
    body: buildPhotoForm(),
  });
  if (!response.ok) throw new Error(`PUT /dogs/:id/photo returned ${response.status}`);
  return (await response.json()) as Dog;
}
