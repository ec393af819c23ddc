import { createHash, randomBytes, randomInt } from 'node:crypto';

// People read and type these codes, so the alphabet omits 0, 1, I and O. Each character is 5 bits.
const CODE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';
const CODE_GROUP_LENGTH = 4;

function createCode(groupCount) {
  const createGroup = () =>
    Array.from({ length: CODE_GROUP_LENGTH }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join('');
  return Array.from({ length: groupCount }, createGroup).join('-');
}

export function createInviteCode() {
  return createCode(2);
}

export function createRecoveryCode() {
  return createCode(5);
}

export function createToken() {
  return randomBytes(32).toString('base64url');
}

/** Returns the lowercase hexadecimal SHA-256 digest of `text`. */
export function hashText(text) {
  return createHash('sha256').update(text).digest('hex');
}

/** Hashes an invite or recovery code, ignoring case, spaces and punctuation. */
export function hashCode(code) {
  return hashText(code.toUpperCase().replace(/[^A-Z\d]/g, ''));
}
