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

function describeContent(schema: v.GenericSchema): object {
  return { 'application/json': { schema: convertSchema(schema) } };
}

function describeInput(route: Route): object {
  if (route.method !== 'GET') return { requestBody: { content: describeContent(route.input) } };
  const { properties = {}, required = [] } = convertSchema(route.input);
  return {
    parameters: Object.entries(properties).map(([name, schema]) => ({
      name,
      in: 'query',
      required: required.includes(name),
      schema,
    })),
  };
}

export function createOpenApiDocument(): object {
  const paths: Record<string, Record<string, object>> = {};
  for (const [operationId, route] of Object.entries<Route>(ROUTES)) {
    const operation = {
      operationId,
      summary: route.summary,
      security: route.access === 'public' ? [] : [{ bearerToken: [] }],
      ...describeInput(route),
      responses: {
        200: { description: 'Success', content: describeContent(route.output) },
        default: { description: 'Error', content: describeContent(ErrorBodySchema) },
      },
    };
    paths[route.path] = { ...paths[route.path], [route.method.toLowerCase()]: operation };
  }
  return {
    openapi: '3.1.0',
    info: { title: 'Workout Exercise', version: '1' },
    components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer', bearerFormat: 'JWT' } } },
    paths,
  };
}
