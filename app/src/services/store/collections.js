import {
  PRIVATE_COLLECTION_SCHEMAS,
  SETTINGS_ID,
  settingsSchema,
  SYNCED_COLLECTION_SCHEMAS,
} from '@daymoon/domain';
import { z } from 'zod';

/** `metadata` holds `{ id, value }` records about this device, such as the sync cursor. */
export const SCHEMAS_BY_COLLECTION = {
  ...SYNCED_COLLECTION_SCHEMAS,
  settings: settingsSchema.extend({ id: z.literal(SETTINGS_ID) }),
  ...PRIVATE_COLLECTION_SCHEMAS,
  metadata: PRIVATE_COLLECTION_SCHEMAS.preferences,
};

export const COLLECTIONS = Object.keys(SCHEMAS_BY_COLLECTION);

/** In upload order. */
export const SYNCED_COLLECTIONS = ['settings', ...Object.keys(SYNCED_COLLECTION_SCHEMAS)];
