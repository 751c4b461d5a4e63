import {manifestSchema} from './manifestSchema';

/** @typedef {{manifest: import('../domain/types').Manifest, etag: string | null}} ManifestEntry */

const MANIFEST_KEY = 'bolbol.manifest';

export function createManifestCache({storage}) {
  /** @returns {Promise<ManifestEntry | null>} */
  async function loadEntry() {
    try {
      const entry = JSON.parse(await storage.getItem(MANIFEST_KEY));
      return (
        entry && {...entry, manifest: manifestSchema.parse(entry.manifest)}
      );
    } catch {
      // An unreadable cache is a cache miss: the server has the manifest.
      return null;
    }
  }

  /** @param {ManifestEntry} entry */
  function saveEntry(entry) {
    return storage.setItem(MANIFEST_KEY, JSON.stringify(entry));
  }

  return {loadEntry, saveEntry};
}
