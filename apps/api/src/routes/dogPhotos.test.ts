import { dogEndpoints, MAX_PHOTO_BYTES } from '@roamwell/contracts/dogs';
import { createMember, createOwner } from '@roamwell/test/support/accounts';
import { createDog, getDog } from '@roamwell/test/support/records';
import { startTestServer } from '@roamwell/test/support/testServer';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
const owner = await createOwner(server);
const member = await createMember(server, owner);
const otherOwner = await createOwner(server);
afterAll(() => server.close());

function createImage(background, width = 64, height = 64) {
  return sharp({ create: { width, height, channels: 3, background } });
}

async function putPhoto({ token }, dog, body, headers = {}) {
  const response = await fetch(`${server.baseUrl}/dogs/${dog.id}/photo`, {
    method: 'PUT',
    headers: { authorization: `Bearer ${token}`, ...headers },
    body,
  });
  return { status: response.status, body: await response.json() };
}

function uploadPhoto(account, dog, content) {
  const form = new FormData();
  form.append('photo', new Blob([content], { type: 'image/jpeg' }), 'photo.jpg');
  return putPhoto(account, dog, form);
}

function downloadPhoto({ token }, { photoUrl }) {
  return fetch(server.baseUrl + photoUrl, { headers: { authorization: `Bearer ${token}` } });
}

async function createDogWithPhoto(image = createImage('brown').png()) {
  return (await uploadPhoto(owner, await createDog(owner), await image.toBuffer())).body;
}

test('stores a photo resized, upright and without metadata', async () => {
  const dog = await createDogWithPhoto(
    createImage('brown', 2048, 1024)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
      .jpeg(),
  );
  const response = await downloadPhoto(member, dog);
  expect(response.headers.get('content-type')).toBe('image/jpeg');
  expect(response.headers.get('cache-control')).toMatch(/private.*immutable/);
  const metadata = await sharp(await response.arrayBuffer()).metadata();
  expect(metadata).toMatchObject({ format: 'jpeg', width: 512, height: 1024 });
  expect(metadata.exif).toBeUndefined();
});

test('changes the address with the photo, and deletes it', async () => {
  const dog = await createDogWithPhoto();
  const { body } = await uploadPhoto(owner, dog, await createImage('black').webp().toBuffer());
  expect(body.photoUrl).toMatch(/^\/dogs\//);
  expect(body.photoUrl).not.toBe(dog.photoUrl);
  await owner.call(dogEndpoints.deleteDogPhoto, { params: { id: dog.id } });
  expect((await getDog(owner, dog.id)).photoUrl).toBeNull();
  expect((await downloadPhoto(owner, body)).status).toBe(404);
});

test('serves a photo to the household only, and lets only the owner change it', async () => {
  const dog = await createDogWithPhoto();
  const content = await createImage('black').png().toBuffer();
  const responses = await Promise.all([
    fetch(server.baseUrl + dog.photoUrl),
    downloadPhoto(otherOwner, dog),
    uploadPhoto(otherOwner, dog, content),
    uploadPhoto(member, dog, content),
    member.send(dogEndpoints.deleteDogPhoto, { params: { id: dog.id } }),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([401, 404, 404, 403, 403]);
  expect(await getDog(owner, dog.id)).toEqual(dog);
});

const jpegContent = await createImage('brown', 800, 800).jpeg().toBuffer();
// The height and width follow the start-of-frame marker, its length and its precision.
const oversizedJpegContent = Buffer.from(jpegContent);
const dimensionsOffset = jpegContent.indexOf('ffc0', 0, 'hex') + 5;
oversizedJpegContent.writeUInt16BE(12_000, dimensionsOffset);
oversizedJpegContent.writeUInt16BE(12_000, dimensionsOffset + 2);

test.each([
  ['an empty file', '', 422, 'as a picture'],
  ['a text file', 'not a picture', 422, 'as a picture'],
  [
    'an SVG document',
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
    422,
    'JPEG',
  ],
  ['a truncated JPEG', jpegContent.subarray(0, jpegContent.length / 2), 422, 'as a picture'],
  ['a file one byte over the limit', Buffer.alloc(MAX_PHOTO_BYTES + 1), 413, '10 MB'],
  ['a file of twice the limit', Buffer.alloc(2 * MAX_PHOTO_BYTES), 413, '10 MB'],
  ['a picture of 144 megapixels', oversizedJpegContent, 422, '120 megapixels'],
])('refuses %s and keeps the photo', async (_description, content, status, text) => {
  const dog = await createDogWithPhoto();
  expect(await uploadPhoto(owner, dog, content)).toMatchObject({
    status,
    body: { message: expect.stringContaining(text) },
  });
  expect(await getDog(owner, dog.id)).toEqual(dog);
});

test('refuses a request without a complete file', async () => {
  const dog = await createDog(owner);
  const partialBody =
    '--x\r\nContent-Disposition: form-data; name="photo"; filename="a"\r\n\r\nabc';
  const responses = await Promise.all([
    putPhoto(owner, dog),
    putPhoto(owner, dog, partialBody, { 'content-type': 'multipart/form-data; boundary=x' }),
  ]);
  expect(responses.map(({ status }) => status)).toEqual([422, 400]);
});

test('documents the upload and the image in OpenAPI', async () => {
  const { paths } = await (await fetch(`${server.baseUrl}/openapi.json`)).json();
  const { put, get } = paths['/dogs/{id}/photo'];
  const { schema } = put.requestBody.content['multipart/form-data'];
  expect(schema.properties.photo).toEqual({ type: 'string', format: 'binary' });
  expect(get.responses[200].content['image/jpeg'].schema).toEqual(schema.properties.photo);
});
