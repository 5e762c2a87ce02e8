import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { deleteOrphanedShares, phoneFileSharing } from '@/services/phone/fileSharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TEN_MINUTES_MS = 10 * 60_000;

const archive = {
  fileName: 'export.zip',
  mimeType: 'application/zip',
  async writeContent(writeChunk) {
    writeChunk(new Uint8Array([1, 2]));
    writeChunk(new Uint8Array([3]));
  },
};

function listFileNames(directory = Paths.cache) {
  return directory
    .list()
    .flatMap((entry) => (entry instanceof File ? [entry.name] : listFileNames(entry)));
}

/** Leaves `shareFile` pending at the open share sheet, as a killed process would. */
function simulateKillDuringShare() {
  return new Promise((resolve) => {
    shareAsync.mockImplementation(() => {
      resolve();
      return new Promise(() => {});
    });
    phoneFileSharing.shareFile(archive);
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  shareAsync.mockReset();
});

afterEach(() => {
  jest.useRealTimers();
  for (const entry of Paths.cache.list()) entry.delete();
});

describe('shareFile', () => {
  test('shares the chunks as one file', async () => {
    let sharedBytes;
    shareAsync.mockImplementation(async (uri) => {
      sharedBytes = await new File(uri).bytes();
    });

    await phoneFileSharing.shareFile(archive);

    expect(sharedBytes).toEqual(new Uint8Array([1, 2, 3]));
  });

  test('passes fileName and mimeType to the share sheet', async () => {
    await phoneFileSharing.shareFile(archive);

    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/export\.zip$/), {
      mimeType: 'application/zip',
    });
  });

  test('retains the file after the sheet closes only on Android', async () => {
    await phoneFileSharing.shareFile(archive);

    expect(listFileNames()).toEqual(Platform.select({ android: ['export.zip'], ios: [] }));
  });

  test('deletes the file within ten minutes', async () => {
    await phoneFileSharing.shareFile(archive);

    jest.advanceTimersByTime(TEN_MINUTES_MS);

    expect(listFileNames()).toEqual([]);
  });

  test('deletes the file if writeContent rejects', async () => {
    const writeContent = () => Promise.reject(new Error('ENOSPC'));

    await expect(phoneFileSharing.shareFile({ ...archive, writeContent })).rejects.toThrow(
      'ENOSPC',
    );

    expect(listFileNames()).toEqual([]);
  });

  test('deletes the file if the share sheet fails', async () => {
    shareAsync.mockRejectedValue(new Error('Sharing failed'));

    await expect(phoneFileSharing.shareFile(archive)).rejects.toThrow('Sharing failed');

    expect(listFileNames()).toEqual([]);
  });
});

describe('deleteOrphanedShares', () => {
  test('deletes a file that is ten minutes old', async () => {
    await simulateKillDuringShare();
    jest.advanceTimersByTime(TEN_MINUTES_MS);
    expect(listFileNames()).toEqual(['export.zip']);

    deleteOrphanedShares();

    expect(listFileNames()).toEqual([]);
  });

  test('retains a recent file only on Android', async () => {
    await simulateKillDuringShare();

    deleteOrphanedShares();

    expect(listFileNames()).toEqual(Platform.select({ android: ['export.zip'], ios: [] }));
  });

  test('deletes a recent file within ten minutes', async () => {
    await simulateKillDuringShare();

    deleteOrphanedShares();
    jest.advanceTimersByTime(TEN_MINUTES_MS);

    expect(listFileNames()).toEqual([]);
  });

  test('accepts an empty cache', () => {
    expect(deleteOrphanedShares).not.toThrow();
  });
});
