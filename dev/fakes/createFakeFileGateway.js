/** Records shared files in `sharedFiles`. `pickFile` returns the file given to `setNextFile`, once. */
export function createFakeFileGateway() {
  const sharedFiles = [];
  let nextFile = null;

  return {
    sharedFiles,
    setNextFile({ name, text, bytes = new TextEncoder().encode(text) }) {
      nextFile = { name, bytes };
    },
    async pickFile({ maxBytes }) {
      if (!nextFile) return null;
      const { name, bytes } = nextFile;
      nextFile = null;
      return { name, size: bytes.length, bytes: bytes.length > maxBytes ? null : bytes };
    },
    async shareFile(file) {
      sharedFiles.push(file);
    },
  };
}
