import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { fileGateway } from './fileGateway.js';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function mockPickedFile(text) {
  const cachedCopy = new File(Paths.cache, 'picked');
  cachedCopy.create();
  cachedCopy.write(text);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ name: 'roster.csv', uri: cachedCopy.uri }],
  });
  return cachedCopy;
}

async function shareText(text) {
  await fileGateway.shareFile({ name: 'shifts.csv', mimeType: 'text/csv', text });
  return new File(shareAsync.mock.lastCall[0]);
}

describe('pickFile', () => {
  test('returns the name and bytes of the chosen file', async () => {
    mockPickedFile('AB');

    const { name, bytes } = await fileGateway.pickFile({ maxBytes: 2 });

    expect([name, [...bytes]]).toEqual(['roster.csv', [65, 66]]);
  });

  test('does not read a file above maxBytes', async () => {
    mockPickedFile('ABC');

    expect(await fileGateway.pickFile({ maxBytes: 2 })).toEqual({ name: 'roster.csv', size: 3, bytes: null });
  });

  test('deletes the cached copy', async () => {
    const cachedCopy = mockPickedFile('AB');

    await fileGateway.pickFile({ maxBytes: 2 });

    expect(cachedCopy.exists).toBe(false);
  });

  test('returns null when the picker is cancelled', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await fileGateway.pickFile({ maxBytes: 2 })).toBeNull();
  });
});

describe('shareFile', () => {
  test('passes a file URL and the MIME type to the share sheet', async () => {
    await shareText('first');

    expect(shareAsync).toHaveBeenLastCalledWith(expect.stringMatching(/^file:.*shifts\.csv$/), {
      mimeType: 'text/csv',
    });
  });

  test('overwrites an earlier file with the same name', async () => {
    await shareText('first');

    const file = await shareText('second');

    expect(await file.text()).toBe('second');
  });
});

test('deleteSharedFiles removes earlier exports', async () => {
  const file = await shareText('first');

  fileGateway.deleteSharedFiles();

  expect(file.exists).toBe(false);
});
