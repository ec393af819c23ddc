// A chunk is a JSON array of entries stored under one key. Android cannot read a value above 2 MB,
// and an edit rewrites the chunks that it touches, so chunks stay small.
const MAX_CHUNK_BYTES = 64 * 1024;

// Splitting to less than the maximum leaves room for records to grow inside their chunk.
const SPLIT_CHUNK_BYTES = 48 * 1024;

const textEncoder = new TextEncoder();

function countBytes(text) {
  return textEncoder.encode(text).length;
}

/** Splits `items` into consecutive groups whose JSON is at most `maxBytes`, or a single larger item. */
export function splitByJsonSize(items, maxBytes) {
  const groups = [];
  let groupBytes = Infinity;
  for (const item of items) {
    const itemBytes = countBytes(JSON.stringify(item)) + 1;
    if (groupBytes + itemBytes > maxBytes) {
      groups.push([]);
      groupBytes = 1;
    }
    groups.at(-1).push(item);
    groupBytes += itemBytes;
  }
  return groups;
}

function serializeChunk(entries) {
  return { json: JSON.stringify(entries), recordIds: entries.map(({ record }) => record.id) };
}

/** Returns `{ json, recordIds }` for each chunk that `entries` need; none when `entries` is empty. */
export function serializeChunks(entries) {
  if (entries.length === 0) return [];
  const chunk = serializeChunk(entries);
  if (countBytes(chunk.json) <= MAX_CHUNK_BYTES) return [chunk];
  return splitByJsonSize(entries, SPLIT_CHUNK_BYTES).map(serializeChunk);
}
