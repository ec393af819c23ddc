import { settingsSchema, SYNCED_COLLECTION_SCHEMAS } from '@daymoon/domain';
import { z } from 'zod';

import { messageSchema, shareSchema } from '../shares/shareSchemas.js';
import { createRecordOutputSchema } from './recordOutputSchema.js';

function createCollectionFields(createFieldSchema) {
  return Object.fromEntries(
    Object.entries(SYNCED_COLLECTION_SCHEMAS).map(([name, schema]) => [name, createFieldSchema(schema)]),
  );
}

/** The response fields for everything that has a sync version. */
export const versionedDataFields = {
  ...createCollectionFields(({ shape }) => z.array(createRecordOutputSchema(Object.keys(shape)))),
  settings: createRecordOutputSchema(Object.keys(settingsSchema.shape)).nullable(),
  messages: z.array(messageSchema),
};

export const syncSchema = {
  querystring: z.object({ since: z.string().optional() }),
  response: {
    200: z.object({
      cursor: z.string(),
      hasMore: z.boolean(),
      remainingCount: z.int(),
      ...versionedDataFields,
      shares: z.array(shareSchema),
    }),
  },
};

const rejectedRecordSchema = z.object({
  collection: z.string(),
  id: z.string().nullable(),
  code: z.string(),
  message: z.string(),
});

/** `parseBatch` validates the records one by one, so that an invalid record fails alone. */
export const batchSchema = {
  body: z.object({
    ...createCollectionFields(() => z.array(z.unknown()).default([])),
    settings: z.unknown().default(null),
  }),
  response: { 200: z.object({ rejectedRecords: z.array(rejectedRecordSchema) }) },
};
