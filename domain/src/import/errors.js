const MAX_IMPORT_MEGABYTES = 10;
const MAX_IMPORT_EVENTS = 20_000;

export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;

/** The whole file is rejected. The app builds the user's message from `code` and `details`. */
export class ImportError extends Error {
  constructor(code, message, { details = {}, cause } = {}) {
    super(message, { cause });
    this.name = 'ImportError';
    this.code = code;
    this.details = details;
  }
}

/** One row or event is skipped for `reason`. `value` is the text that caused it. */
export class EntryError extends Error {
  constructor(reason, value = '') {
    super(`entry skipped with reason ${reason}; value "${value}"`);
    this.name = 'EntryError';
    this.reason = reason;
    this.value = value;
  }
}

export function assertFileSize(byteCount) {
  if (byteCount > MAX_IMPORT_BYTES) {
    throw new ImportError(
      'fileTooLarge',
      `file size must be at most ${MAX_IMPORT_MEGABYTES} MB; received ${byteCount} bytes`,
      { details: { limit: MAX_IMPORT_MEGABYTES } },
    );
  }
}

export function assertEventCount(eventCount) {
  if (eventCount > MAX_IMPORT_EVENTS) {
    throw new ImportError('tooManyEvents', `file must contain at most ${MAX_IMPORT_EVENTS} events`, {
      details: { limit: MAX_IMPORT_EVENTS },
    });
  }
}
