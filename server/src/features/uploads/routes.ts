import { ApiError, createNotFoundError } from '@workout/core/api/errors';
import type { UPLOAD_ROUTES } from '@workout/core/api/uploads';
import { MAX_UPLOAD_BYTES } from '@workout/core/model/image';
import { sql } from 'drizzle-orm';
import type { FastifyError, FastifyRequest } from 'fastify';
import { defineParameter, prepareStatement } from '../../db/prepared-statements';
import type { Handlers } from '../../http/routes';
import type { Services } from '../../services';
import {
  bindViewer,
  canSeeMember,
  canSeePhoto,
  isViewer,
  VIEWER_PARAMETER,
  type ViewerValues,
} from '../members/visibility';
import { createUpload, getFileName, getFileUrl } from './uploads';

const MAX_MULTIPART_OVERHEAD_BYTES = 16_384;

async function readFilePart(request: FastifyRequest): Promise<Buffer> {
  const sizeCause = `More than ${MAX_UPLOAD_BYTES} bytes`;
  const sizeError = new ApiError('payload_too_large', `Invalid file: ${sizeCause}`, { file: sizeCause });
  if (Number(request.headers['content-length']) > MAX_UPLOAD_BYTES + MAX_MULTIPART_OVERHEAD_BYTES) throw sizeError;

  try {
    const part = await request.file({ limits: { fileSize: MAX_UPLOAD_BYTES, files: 1, fields: 10, fieldSize: 1000 } });
    if (part?.fieldname === 'file') return await part.toBuffer();
  } catch (error) {
    // Any other failure of the parser is a malformed body.
    if ((error as FastifyError).code === 'FST_REQ_FILE_TOO_LARGE') throw sizeError;
  }
  throw new ApiError('invalid_input', 'Expected a multipart body with one part named file', { file: 'Required' });
}

const selectVisibleUpload = prepareStatement<ViewerValues & { key: string }, object>(
  'select_visible_upload',
  sql`
    select from uploads join users on users.id = owner_id left join photos on media_key = key
    where key = ${defineParameter('key', 'uuid')} and users.deleted_at is null and case usage
      when 'unattached' then ${isViewer(VIEWER_PARAMETER)}
      when 'photo' then ${canSeePhoto(VIEWER_PARAMETER)}
      when 'avatar' then ${VIEWER_PARAMETER.isAgent} or ${canSeeMember(VIEWER_PARAMETER)}
      when 'support' then ${VIEWER_PARAMETER.isAgent} or ${isViewer(VIEWER_PARAMETER)}
    end`,
);

export function createUploadHandlers(services: Services): Handlers<keyof typeof UPLOAD_ROUTES> {
  return {
    async uploadImage({ caller, request }) {
      await services.consumeRateLimit('uploadsPerMember', caller.userId);
      const key = await createUpload(services, caller.userId, await readFilePart(request));
      return { key, url: getFileUrl(key) };
    },
    async getFile({ caller, input, request, reply }) {
      const [upload] = await selectVisibleUpload(services.database, { key: input.key, ...bindViewer(caller) });
      if (!upload) throw createNotFoundError('key');
      // A file never changes. A browser may keep it, but must be authorized again for each use.
      const entityTag = `"${input.size}"`;
      const isCached = request.headers['if-none-match'] === entityTag;
      const bytes = isCached ? Buffer.alloc(0) : await services.files.readFile(getFileName(input.key, input.size));
      reply.status(isCached ? 304 : 200).headers({ 'Cache-Control': 'private, no-cache', ETag: entityTag });
      return bytes;
    },
  };
}
