import { MAX_BATCH_RECORDS, SETTINGS_ID } from '@daymoon/domain';

import { ApiError, formatIssue } from '../errors.js';
import { COLLECTIONS, RECORD_SCHEMAS } from './collections.js';

function listInputs(body, collection) {
  if (collection === 'settings') {
    return body.settings === null ? [] : [{ collection, id: SETTINGS_ID, input: body.settings }];
  }
  return body[collection].map((input) => ({
    collection,
    id: typeof input?.id === 'string' ? input.id : null,
    input,
  }));
}

/** Splits a batch body into valid `uploads`, each `{ collection, record }`, and `rejectedRecords`. */
export function parseBatch(body) {
  const inputs = COLLECTIONS.flatMap((collection) => listInputs(body, collection));
  if (inputs.length > MAX_BATCH_RECORDS) {
    throw new ApiError(
      'batch_too_large',
      `body must hold at most ${MAX_BATCH_RECORDS} records; received ${inputs.length}`,
    );
  }

  const uploads = [];
  const rejectedRecords = [];
  for (const { collection, id, input } of inputs) {
    const { data, error } = RECORD_SCHEMAS[collection].safeParse(input);
    if (error) {
      rejectedRecords.push({ collection, id, code: 'invalid_record', message: formatIssue(error.issues[0]) });
    } else {
      uploads.push({ collection, record: { ...data, id } });
    }
  }
  return { uploads, rejectedRecords };
}
