import multipart from '@fastify/multipart';
import { errorSchema, idParamsSchema } from '@roamwell/contracts/common';
import { DOG_PHOTO_PATH, dogEndpoints, dogSchema, MAX_PHOTO_BYTES } from '@roamwell/contracts/dogs';
import type { FastifyError, FastifyInstance, FastifyRequest } from 'fastify';
import { jsonSchemaTransform, type ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { ServiceContext } from '../core/context';
import { InvalidInputError, RequestError } from '../core/errors';
import { deleteDogPhoto, getDogPhoto, setDogPhoto } from '../services/dogs/dogPhotos';
import { registerEndpoint } from './registerEndpoint';

const MAX_MULTIPART_OVERHEAD_BYTES = 64 * 1024;
/** Text fields are ignored, but the parser buffers them. */
const FIELD_LIMITS = { fields: 32, fieldSize: 1024 };
const SECURITY = [{ bearerToken: [] }];
const binarySchema = z.unknown().meta({ type: 'string', format: 'binary' });

async function readUpload(request: FastifyRequest): Promise<Buffer> {
  const { RequestFileTooLargeError } = request.server.multipartErrors;
  if (Number(request.headers['content-length']) > MAX_PHOTO_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) {
    throw new RequestFileTooLargeError();
  }
  try {
    const part = request.isMultipart() && (await request.file());
    if (part) {
      // Without a declared length, `toBuffer` reports an oversized file only after its last byte.
      return await new Promise<Buffer>((resolve, reject) => {
        part.file.once('limit', () => reject(new RequestFileTooLargeError()));
        part.toBuffer().then(resolve, reject);
      });
    }
  } catch (error) {
    if ((error as FastifyError).statusCode === 413) throw error;
    throw new RequestError(
      400,
      'badRequest',
      'The photo did not arrive in full. Please try again.',
    );
  }
  throw new InvalidInputError('Choose a photo to upload', { field: 'photo' });
}

/** `app` is an encapsulated scope, so that only these routes accept multipart bodies. */
export async function registerDogPhotoRoutes(
  app: FastifyInstance,
  context: ServiceContext,
): Promise<void> {
  await app.register(multipart, { limits: { fileSize: MAX_PHOTO_BYTES, ...FIELD_LIMITS } });
  const typedApp = app.withTypeProvider<ZodTypeProvider>();

  typedApp.put(DOG_PHOTO_PATH, {
    bodyLimit: MAX_PHOTO_BYTES,
    config: {
      // The body is a stream, so it is documented but not validated.
      swaggerTransform: (route) =>
        jsonSchemaTransform({
          ...route,
          schema: { ...route.schema, body: z.object({ photo: binarySchema }) },
        }),
    },
    schema: {
      summary: "Set a dog's photo",
      security: SECURITY,
      consumes: ['multipart/form-data'],
      params: idParamsSchema,
      response: { 200: dogSchema, default: errorSchema },
    },
    handler: async (request) =>
      setDogPhoto(context, request.actor, request.params.id, await readUpload(request)),
  });

  typedApp.get(DOG_PHOTO_PATH, {
    schema: {
      summary: "Get a dog's photo",
      security: SECURITY,
      params: idParamsSchema,
      querystring: z.object({ v: z.string().optional() }),
      response: {
        200: { content: { 'image/jpeg': { schema: binarySchema } } },
        default: errorSchema,
      },
    },
    handler: async ({ actor, params, query }, reply) => {
      const { content, contentHash } = await getDogPhoto(context, actor, params.id);
      if (query.v === contentHash) {
        void reply.header('cache-control', 'private, max-age=31536000, immutable');
      }
      return reply.header('vary', 'authorization').type('image/jpeg').send(content);
    },
  });

  registerEndpoint(app, dogEndpoints.deleteDogPhoto, ({ actor, params }) =>
    deleteDogPhoto(context, actor, params.id),
  );
}
