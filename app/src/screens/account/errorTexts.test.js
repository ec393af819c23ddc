import { ApiError } from '../../services/api/createApiClient.js';
import { getErrorText } from './errorTexts.js';

test('rounds the wait of a rate limit up to minutes', () => {
  const error = new ApiError({ status: 429, code: 'rate_limited', retryAfterSeconds: 61 });

  expect(getErrorText(error)).toBe('Too many tries. Try again in 2 minutes.');
});

test('reports an unknown code as a server failure', () => {
  expect(getErrorText(new ApiError({ status: 502, code: 'http_error' }))).toMatch(/on our side/);
});

test('reports any other error as a storage failure', () => {
  expect(getErrorText(new Error('disk is full'))).toMatch(/^Could not save on this phone/);
});
