import { ApiError, createBodyTooLargeError, formatIssue } from '../errors.js';

function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    const path = [error.validationContext, ...instancePath.split('/').filter(Boolean)];
    return new ApiError('invalid_request', formatIssue({ path, message }));
  }
  if (error.statusCode === 413) return createBodyTooLargeError();
  if (error.statusCode === 415) {
    return new ApiError('unsupported_media_type', 'Content-Type must be application/json');
  }
  if (error.statusCode < 500) return new ApiError('invalid_request', error.message);
  return new ApiError('internal_error', 'The server failed to process the request');
}

export function handleError(error, request, reply) {
  const apiError = convertToApiError(error);
  if (apiError.statusCode >= 500) request.log.error({ err: error.cause ?? error }, apiError.code);
  reply.code(apiError.statusCode).headers(apiError.headers).send(apiError.toResponseBody());
}

export function handleUnknownRoute(request, reply) {
  handleError(new ApiError('not_found', 'No route matches the method and path'), request, reply);
}
