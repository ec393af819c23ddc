import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

function getExportDirectory() {
  return new Directory(Paths.cache, 'exports');
}

export const fileGateway = {
  /**
   * Resolves to `{ name, size, bytes }`, or `null` when cancelled. A file above `maxBytes` is not
   * read, and its `bytes` is `null`.
   */
  async pickFile({ maxBytes }) {
    const { canceled, assets } = await getDocumentAsync();
    if (canceled) return null;
    const cachedCopy = new File(assets[0].uri);
    try {
      const { size } = cachedCopy;
      return { name: assets[0].name, size, bytes: size > maxBytes ? null : await cachedCopy.bytes() };
    } finally {
      cachedCopy.delete();
    }
  },

  /** Resolves when the share sheet closes, also if the user cancelled it. Calls must not overlap. */
  async shareFile({ name, mimeType, text }) {
    const file = new File(getExportDirectory(), name);
    file.create({ intermediates: true, overwrite: true });
    await file.write(text);
    await shareAsync(file.uri, { mimeType });
  },

  /** Runs at launch, because the receiving app may read a shared file after `shareFile` resolves. */
  deleteSharedFiles() {
    const directory = getExportDirectory();
    if (directory.exists) directory.delete();
  },
};
