import { BUILT_IN_RECORDS, BUILT_IN_UPDATED_AT, toIsoString } from '@daymoon/domain';

import { mapCollections } from '../backup/mergeRecords.js';

// Later than an unedited built-in record and earlier than any edit, on this device and on the server.
const BACKDATED_UPDATED_AT = toIsoString(Date.parse(BUILT_IN_UPDATED_AT) + 1);

function isEditedBuiltIn(collection, { id, updatedAt }) {
  return (
    updatedAt !== BUILT_IN_UPDATED_AT && BUILT_IN_RECORDS[collection]?.some((record) => record.id === id)
  );
}

/**
 * Prepares the records entered without an account for merging into one. For a built-in record, the
 * account's copy wins unless it was never edited.
 */
export function prepareSignedOutRecords(records, { isNewAccount }) {
  const backdatedRecords = mapCollections((collection) =>
    records[collection].map((record) =>
      isEditedBuiltIn(collection, record) ? { ...record, updatedAt: BACKDATED_UPDATED_AT } : record,
    ),
  );
  if (isNewAccount) return backdatedRecords;

  // An unedited calendar of an existing account can hold events and shares that are not pulled yet.
  const calendars = backdatedRecords.calendars.filter(
    (calendar) => !(calendar.deleted && isEditedBuiltIn('calendars', calendar)),
  );
  return { ...backdatedRecords, calendars };
}
