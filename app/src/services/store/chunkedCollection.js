import { serializeChunks } from './chunks.js';

/** Tracks one collection's entries and their chunks. `storedChunks` is `[{ id, entries }]`. */
export function createChunkedCollection(storedChunks) {
  const entriesById = new Map();
  const chunksByRecordId = new Map();
  let chunks = storedChunks.map(({ id, entries }) => {
    const chunk = { id, recordIds: [] };
    for (const entry of entries) {
      chunk.recordIds.push(entry.record.id);
      entriesById.set(entry.record.id, entry);
      chunksByRecordId.set(entry.record.id, chunk);
    }
    return chunk;
  });

  function groupUpdatesByChunk(updates, lastChunk) {
    const updatesByChunk = new Map();
    for (const { id, entry } of updates) {
      const chunk = chunksByRecordId.get(id) ?? lastChunk;
      if (!updatesByChunk.has(chunk)) updatesByChunk.set(chunk, []);
      updatesByChunk.get(chunk).push([id, entry]);
    }
    return updatesByChunk;
  }

  function listUpdatedEntries(chunk, chunkUpdates) {
    const currentEntries = chunk.recordIds.map((id) => [id, entriesById.get(id)]);
    return [...new Map([...currentEntries, ...chunkUpdates]).values()].filter((entry) => entry !== null);
  }

  /**
   * Computes the chunks that result from `updates`, each `{ id, entry }`, without changing the
   * collection. The caller stores `jsonByChunkId` and `chunkIds`, then calls `apply`.
   */
  function prepareWrite(updates, allocateChunkId) {
    const currentChunks = chunks.length > 0 ? chunks : [{ id: null, recordIds: [] }];
    const updatesByChunk = groupUpdatesByChunk(updates, currentChunks.at(-1));
    const jsonByChunkId = new Map();
    const nextChunks = currentChunks.flatMap((chunk) => {
      if (!updatesByChunk.has(chunk)) return chunk.id === null ? [] : [chunk];
      return serializeChunks(listUpdatedEntries(chunk, updatesByChunk.get(chunk))).map(
        ({ json, recordIds }) => {
          const id = allocateChunkId();
          jsonByChunkId.set(id, json);
          return { id, recordIds };
        },
      );
    });

    function apply() {
      for (const { id, entry } of updates) {
        chunksByRecordId.delete(id);
        if (entry === null) entriesById.delete(id);
        else entriesById.set(id, entry);
      }
      for (const chunk of nextChunks.filter(({ id }) => jsonByChunkId.has(id))) {
        chunk.recordIds.forEach((recordId) => chunksByRecordId.set(recordId, chunk));
      }
      chunks = nextChunks;
    }

    return { chunkIds: nextChunks.map(({ id }) => id), jsonByChunkId, apply };
  }

  return { entriesById, prepareWrite };
}
