import type * as v from 'valibot';

export interface Route {
  method: 'GET' | 'POST';
  path: string;
  summary: string;
  access: 'public' | 'member';
  /** Validates the query string of a GET, and the JSON body of other methods. */
  input: v.GenericSchema<object>;
  output: v.GenericSchema;
}
