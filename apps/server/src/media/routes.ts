import { idSchema, LIMITS, tokenSchema } from '@scuba-social/core/common';
import { AppError } from '@scuba-social/core/errors';
import { photoPath, photoSizeSchema } from '@scuba-social/core/media';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { type Api, anyoneOrSignedIn, signedIn, viewerOf } from '../access/index.ts';
import { HOUR_S, type RateLimit, type Services } from '../infra/index.ts';
import { fileKey } from './files.ts';
import type { PhotoParent } from './photo-parent.ts';
import { findVisiblePhoto } from './queries.ts';
import { storePhoto } from './upload.ts';

/** Room for a week's liveaboard, sent at once from the harbour. */
const UPLOADS: RateLimit = { name: 'media.upload', max: 1000, windowS: HOUR_S };

export function addUploadRoute(api: Api, services: Services): void {
  // The bytes decide the format, whatever type the client claims.
  api.fastify.removeAllContentTypeParsers();
  api.fastify.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  api.put(
    '/media/:id',
    {
      summary: 'Upload a JPEG, PNG or WebP photo, under an id that the client made',
      access: signedIn,
      params: z.object({ id: tokenSchema }),
      consumes: 'application/octet-stream',
      body: z.instanceof(Buffer, { error: 'Send the photo as the body.' }).meta({ type: 'string', format: 'binary' }),
      bodyLimit: LIMITS.photoBytes,
      response: z.object({ id: z.string(), url: z.string(), width: z.int(), height: z.int() }),
    },
    async ({ viewer, params: { id }, body }) => {
      await services.limiter.consume(UPLOADS, viewer.userId);
      const dimensions = await storePhoto(services, { ownerId: viewer.userId, id }, body);
      return { id, url: photoPath(viewer.userId, id), ...dimensions };
    },
  );
}

export function addDownloadRoute(api: Api, { db, clock, providers }: Services, parents: PhotoParent[]): void {
  const schema = {
    summary: 'A photo, for its owner and for whoever may see what it is attached to',
    params: z.object({ ownerId: idSchema, id: tokenSchema }),
    querystring: z.object({ size: photoSizeSchema.default('full') }),
  };
  api.fastify
    .withTypeProvider<ZodTypeProvider>()
    .get('/media/:ownerId/:id.jpg', { config: { access: anyoneOrSignedIn }, schema }, async (request, reply) => {
      const viewer = viewerOf(request, anyoneOrSignedIn);
      const photo = await findVisiblePhoto(db, parents, viewer, request.params, clock.now());
      // The same answer for missing and forbidden, so that it tells nothing.
      if (!photo) throw new AppError('not_found');

      const { size } = request.query;
      const etag = `"${photo.fileId}.${size}"`;
      // Anyone but the owner can lose access at any moment, so their browser asks again each time.
      const lifetime = viewer?.userId === photo.ownerId ? 'max-age=31536000, immutable' : 'no-cache';
      const caching = { etag, 'cache-control': `private, ${lifetime}`, vary: 'Authorization, Cookie' };
      if (request.headers['if-none-match']?.includes(etag)) return reply.code(304).headers(caching).send();

      const bytes = await providers.storage.find(fileKey(photo, size));
      if (!bytes) throw new Error(`The storage has lost ${fileKey(photo, size)}.`);
      return reply.headers(caching).type('image/jpeg').send(bytes);
    });
}
