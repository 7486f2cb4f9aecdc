/** Returns the operations of the server's OpenAPI document, keyed as `METHOD /path/:name`. */
export async function loadOperations({ baseUrl }) {
  const { paths } = await (await fetch(`${baseUrl}/openapi.json`)).json();
  return new Map(
    Object.entries(paths).flatMap(([path, operationsByMethod]) =>
      Object.entries(operationsByMethod).map(([method, operation]) => [
        `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
        operation,
      ]),
    ),
  );
}

function listProperties(schema = {}) {
  const alternatives = schema.anyOf ?? schema.oneOf ?? schema.allOf ?? [];
  return [...Object.entries(schema.properties ?? {}), ...alternatives.flatMap(listProperties)];
}

/** Returns each input of an operation, where `part` is `params`, `query` or `body`. */
export function listFields({ parameters = [], requestBody } = {}) {
  return [
    ...parameters.map(({ in: location, name, schema }) => ({
      part: location === 'path' ? 'params' : 'query',
      name,
      schema,
    })),
    ...listProperties(requestBody?.content['application/json']?.schema).map(([name, schema]) => ({
      part: 'body',
      name,
      schema,
    })),
  ];
}
