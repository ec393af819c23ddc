import { z } from 'zod';

import { ApiError } from '../errors.js';

const healthSchema = { response: { 200: z.object({ status: z.literal('ok') }) } };

export async function registerHealthRoute(server, { pool }) {
  server.get('/health', { schema: healthSchema, config: { isPublic: true } }, async () => {
    try {
      await pool.query('SELECT 1');
    } catch (error) {
      throw new ApiError('database_unavailable', 'The database does not respond', { cause: error });
    }
    return { status: 'ok' };
  });
}
