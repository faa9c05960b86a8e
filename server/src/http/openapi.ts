import { toJsonSchema } from '@valibot/to-json-schema';
import { ROUTES } from '@workout/core/api/contract';
import { ErrorBodySchema } from '@workout/core/api/errors';
import type { Route } from '@workout/core/api/route';
import type * as v from 'valibot';

function convertSchema(schema: v.GenericSchema): ReturnType<typeof toJsonSchema> {
  // Custom checks have no JSON Schema equivalent.
  const { $schema, ...jsonSchema } = toJsonSchema(schema, { target: 'draft-2020-12', errorMode: 'ignore' });
  return jsonSchema;
}

function describeContent(schema: object, mediaType = 'application/json'): object {
  return { [mediaType]: { schema } };
}

function describeSecurity({ access }: Route): object[] {
  if (access === 'public') return [];
  return access === 'optional' ? [{}, { bearerToken: [] }] : [{ bearerToken: [] }];
}

function describeInput({ input, method, path, requestType }: Route): object {
  if (requestType === 'multipart/form-data') {
    return {
      requestBody: {
        content: describeContent({ type: 'object', properties: { file: {} }, required: ['file'] }, requestType),
      },
    };
  }
  const { properties = {}, required = [] } = convertSchema(input);
  const otherLocation = method === 'GET' ? 'query' : 'body';
  const fields = Object.entries(properties).map(([name, schema]) => ({
    name,
    schema,
    in: path.split('/').includes(`:${name}`) ? 'path' : otherLocation,
    required: required.includes(name),
  }));
  const bodyFields = fields.filter((field) => field.in === 'body');
  const bodySchema = {
    type: 'object',
    properties: Object.fromEntries(bodyFields.map((field) => [field.name, field.schema])),
    required: bodyFields.filter((field) => field.required).map((field) => field.name),
  };
  return {
    parameters: fields.filter((field) => field.in !== 'body'),
    requestBody: bodyFields.length > 0 ? { content: describeContent(bodySchema, requestType) } : undefined,
  };
}

export function createOpenApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, route] of Object.entries<Route>(ROUTES)) {
    const operation = {
      operationId,
      summary: route.summary,
      security: describeSecurity(route),
      ...describeInput(route),
      responses: {
        200: { description: 'Success', content: describeContent(convertSchema(route.output), route.responseType) },
        default: { description: 'Error', content: describeContent(convertSchema(ErrorBodySchema)) },
      },
    };
    const path = route.path.replace(/:(\w+)/g, '{$1}');
    paths[path] = { ...paths[path], [route.method.toLowerCase()]: operation };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Workout Exercise', version: '1' },
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    paths,
  };
}
