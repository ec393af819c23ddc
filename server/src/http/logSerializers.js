/**
 * Allowlists for log entries. A request is logged by its route pattern, because its URL can hold an
 * ID token. An error omits driver fields such as `detail`, which quote row values.
 */
export const LOG_SERIALIZERS = {
  req: (request) => ({ method: request.method, route: request.routeOptions.url }),
  res: ({ statusCode }) => ({ statusCode }),
  err: ({ name, code, message, stack }) => ({ name, code, message, stack }),
};
