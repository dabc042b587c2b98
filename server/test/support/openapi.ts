/** Every operation that the server publishes, so that a new route is covered without being listed. */
export async function operationsOf(server) {
  const { paths } = await server.guest.ok('GET /openapi.json');
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => ({
      name: `${method.toUpperCase()} ${path.replace(/{(\w+)}/g, ':$1')}`,
      parameters: operation.parameters ?? [],
      content: operation.requestBody?.content ?? {},
    })),
  );
}
