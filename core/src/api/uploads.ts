import * as v from 'valibot';
import { UuidSchema } from '../model/fields';
import { IMAGE_SIZE_NAMES } from '../model/image';
import { BytesSchema, type Route } from './route';

export const UPLOAD_ROUTES = {
  uploadImage: {
    method: 'POST',
    path: '/uploads',
    summary:
      'Stores the JPEG or PNG in the part `file`, of at most 2 MB. Only its uploader can see it until it is attached.',
    access: 'member',
    input: v.object({}),
    output: v.object({ url: v.string(), key: UuidSchema }),
    requestType: 'multipart/form-data',
  },
  getFile: {
    method: 'GET',
    path: '/files/:key',
    summary: 'Returns an uploaded image to a caller who may see what it is attached to.',
    access: 'optional',
    input: v.object({ key: UuidSchema, size: v.optional(v.picklist(IMAGE_SIZE_NAMES), 'full') }),
    output: BytesSchema,
    responseType: 'image/jpeg',
  },
} as const satisfies Record<string, Route>;
