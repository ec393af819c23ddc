// Persists entries in a key-value storage. `multiSet` is not atomic on iOS, so a write stores the
// changed chunks under new keys, switches one manifest key, and then removes unreferenced chunks.
import { createChunkedCollection } from './chunkedCollection.js';
import { COLLECTIONS } from './collections.js';

const FORMAT_VERSION = 1;
const EMPTY_MANIFEST = { formatVersion: FORMAT_VERSION, nextChunkId: 1, chunkIdsByCollection: {} };

export function getKeyPrefix(namespace) {
  return `daymoon/${namespace}/`;
}

function getManifestKey(namespace) {
  return `${getKeyPrefix(namespace)}manifest`;
}

function getChunkKey(namespace, chunkId) {
  return `${getKeyPrefix(namespace)}chunk/${chunkId}`;
}

function listChunkKeys(namespace, { chunkIdsByCollection }) {
  return Object.values(chunkIdsByCollection)
    .flat()
    .map((chunkId) => getChunkKey(namespace, chunkId));
}

async function listStoredKeys(storage, prefix) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

async function readManifest(storage, namespace) {
  const json = await storage.getItem(getManifestKey(namespace));
  const manifest = json === null ? EMPTY_MANIFEST : JSON.parse(json);
  if (manifest.formatVersion !== FORMAT_VERSION) {
    throw new Error(`formatVersion must be ${FORMAT_VERSION}; received ${manifest.formatVersion}`);
  }
  return manifest;
}

async function readCollections(storage, namespace, manifest) {
  const jsonByKey = new Map(await storage.multiGet(listChunkKeys(namespace, manifest)));

  function parseChunk(id) {
    const json = jsonByKey.get(getChunkKey(namespace, id));
    if (!json) throw new Error(`Chunk ${id} is listed in the manifest but missing from storage`);
    return { id, entries: JSON.parse(json) };
  }

  return Object.fromEntries(
    COLLECTIONS.map((name) => [
      name,
      createChunkedCollection((manifest.chunkIdsByCollection[name] ?? []).map(parseChunk)),
    ]),
  );
}

/** Removes every key of `namespace`. The manifest goes first, so an interruption leaves an empty database. */
export async function eraseDatabase(storage, namespace) {
  await storage.removeItem(getManifestKey(namespace));
  const keys = await listStoredKeys(storage, getKeyPrefix(namespace));
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Rejects, having written nothing, if any part of the stored data cannot be read. */
export async function openDatabase(storage, namespace) {
  let manifest = await readManifest(storage, namespace);
  const collections = await readCollections(storage, namespace, manifest);
  const storedChunkKeys = new Set(await listStoredKeys(storage, getChunkKey(namespace, '')));

  // An id is never reused after a failed write, because that write may have reached the disk.
  let nextChunkId = manifest.nextChunkId;
  const allocateChunkId = () => nextChunkId++;

  async function removeUnreferencedChunks() {
    const referencedKeys = new Set(listChunkKeys(namespace, manifest));
    const keys = [...storedChunkKeys].filter((key) => !referencedKeys.has(key));
    if (keys.length === 0) return;
    try {
      await storage.multiRemove(keys);
      keys.forEach((key) => storedChunkKeys.delete(key));
    } catch {
      // The transaction is already committed. The keys stay listed, so the next write retries.
    }
  }

  /** Atomically applies `updates`, each `{ collection, id, entry }`; `entry: null` erases. Calls must not overlap. */
  async function writeEntries(updates) {
    const writes = COLLECTIONS.map((name) => ({
      name,
      ...collections[name].prepareWrite(
        updates.filter(({ collection }) => collection === name),
        allocateChunkId,
      ),
    }));
    const keyValuePairs = writes
      .flatMap(({ jsonByChunkId }) => [...jsonByChunkId])
      .map(([chunkId, json]) => [getChunkKey(namespace, chunkId), json]);
    const chunkIdsByCollection = Object.fromEntries(writes.map(({ name, chunkIds }) => [name, chunkIds]));
    const nextManifest = { formatVersion: FORMAT_VERSION, nextChunkId, chunkIdsByCollection };

    keyValuePairs.forEach(([key]) => storedChunkKeys.add(key));
    if (keyValuePairs.length > 0) await storage.multiSet(keyValuePairs);
    await storage.setItem(getManifestKey(namespace), JSON.stringify(nextManifest));
    manifest = nextManifest;
    await removeUnreferencedChunks();
    writes.forEach(({ apply }) => apply());
  }

  await removeUnreferencedChunks();
  return { getEntriesById: (collection) => collections[collection].entriesById, writeEntries };
}
