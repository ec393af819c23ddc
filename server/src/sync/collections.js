import { settingsSchema, SYNCED_COLLECTION_SCHEMAS } from '@daymoon/domain';

/** Inside the server, settings are a collection with one record, whose id is `SETTINGS_ID`. */
export const RECORD_SCHEMAS = { ...SYNCED_COLLECTION_SCHEMAS, settings: settingsSchema };

/** A collection follows the collections that it references. */
export const COLLECTIONS = Object.keys(RECORD_SCHEMAS);

/** Returns an object with the value `getValue(collection)` for each collection. */
export function mapCollections(getValue) {
  return Object.fromEntries(COLLECTIONS.map((collection) => [collection, getValue(collection)]));
}
