import { eraseDatabase } from '../store/database.js';
import { openStore } from '../store/openStore.js';

/**
 * Keeps one store per namespace. A sync cycle can outlive a sign-out, so a second store on the same
 * keys would be a second writer. Calls must not overlap.
 */
export function createStoreRegistry({ storage, createId }) {
  const storesByNamespace = new Map();

  async function getStore(namespace) {
    if (!storesByNamespace.has(namespace)) {
      storesByNamespace.set(namespace, await openStore({ storage, createId, namespace }));
    }
    return storesByNamespace.get(namespace);
  }

  async function eraseStore(namespace) {
    await storesByNamespace.get(namespace)?.close();
    storesByNamespace.delete(namespace);
    await eraseDatabase(storage, namespace);
  }

  return { getStore, eraseStore };
}
