import * as v from 'valibot';
import { createStringSchema, UuidSchema } from '../model/fields';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** A segment such as `:id` is the input field of that name. */
  path: string;
  summary: string;
  /** `public` ignores a token, `optional` uses one if it is sent, and `community` is a member who is not suspended. */
  access: 'public' | 'optional' | 'member' | 'community' | 'agent';
  /** Validates the path together with the query string of a GET, or with the body of other methods. */
  input: v.GenericSchema<object>;
  output: v.GenericSchema;
  /** Both default to JSON. */
  requestType?: 'multipart/form-data' | 'application/x-www-form-urlencoded';
  responseType?: 'text/html' | 'image/jpeg' | 'image/png' | 'application/zip';
}

export const ID_FIELD = { id: UuidSchema };

/** `cursor` is the `next` of the previous page. */
export const CURSOR_FIELD = { cursor: v.optional(createStringSchema({ min: 1, max: 8000 })) };

export interface Page<Item> {
  items: Item[];
  next: string | null;
}

export function createPageSchema<Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
): v.GenericSchema<unknown, Page<Item>> {
  return v.object({ items: v.array(itemSchema), next: v.nullable(v.string()) });
}

export const BytesSchema = v.custom<Uint8Array>((input) => input instanceof Uint8Array);
