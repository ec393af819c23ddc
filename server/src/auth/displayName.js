import { MAX_TITLE_LENGTH, sanitizeText, truncateText } from '@daymoon/domain';

/** Returns the first usable name of `candidateNames`, else the local part of `email`. */
export function selectDisplayName(candidateNames, email) {
  return [...candidateNames, email.split('@')[0]]
    .filter((name) => typeof name === 'string')
    .map((name) => truncateText(sanitizeText(name).trim(), MAX_TITLE_LENGTH))
    .find((name) => name !== '');
}
