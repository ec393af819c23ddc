// An `importKey` is `<identity hash>-<content hash>`. The identity stays the same when a revision
// changes an entry; the content is what the file said when it was imported. The key syncs, so both
// are hashed, and the note is part of neither.
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';

const HASH_BYTES = 8;

/** Returns 16 hexadecimal digits for an array of JSON values. */
export function hashValues(values) {
  return bytesToHex(sha256(utf8ToBytes(JSON.stringify(values))).subarray(0, HASH_BYTES));
}

export function createImportKey(identityHash, event) {
  const { title, start, end, breakMinutes, recurrence, exceptionDates } = event;
  return `${identityHash}-${hashValues([title, start, end, breakMinutes, recurrence, exceptionDates])}`;
}

export function getIdentityHash({ importKey }) {
  return importKey.split('-')[0];
}

export function getContentHash({ importKey }) {
  return importKey.split('-')[1];
}

/** Returns the key for a series that an import shortened, which no longer equals any file's content. */
export function createPartialImportKey(event) {
  return `${getIdentityHash(event)}-partial`;
}
