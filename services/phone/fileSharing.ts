import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { FileSharing, SharedFile } from '@/services/interfaces/fileSharing';

import { deleteIfExists } from './deleteIfExists';

// On Android the receiving app may open the file after `shareAsync` resolves. On iOS it has finished.
const RETENTION_MS = Platform.OS === 'android' ? 10 * 60_000 : 0;

/** Holds one directory per share, named by its creation time in epoch milliseconds. */
function getSharesDirectory(): Directory {
  return new Directory(Paths.cache, 'shares');
}

async function writeChunks(file: File, writeContent: SharedFile['writeContent']): Promise<void> {
  file.create({ intermediates: true });
  const handle = file.open(FileMode.WriteOnly);
  try {
    await writeContent((chunk) => handle.writeBytes(chunk));
  } finally {
    handle.close();
  }
}

function deleteAfterDelay(entry: Directory | File, delayMs: number): void {
  if (delayMs > 0) setTimeout(() => deleteIfExists(entry), delayMs);
  else deleteIfExists(entry);
}

export const phoneFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, writeContent }) {
    const directory = new Directory(getSharesDirectory(), String(Date.now()));
    const file = new File(directory, fileName);
    try {
      await writeChunks(file, writeContent);
      await shareAsync(file.uri, { mimeType });
    } catch (error) {
      deleteIfExists(directory);
      throw error;
    }
    deleteAfterDelay(directory, RETENTION_MS);
  },
};

/** Call at launch. Deletes the files of a killed process, each at the end of its retention. */
export function deleteOrphanedShares(): void {
  const sharesDirectory = getSharesDirectory();
  if (!sharesDirectory.exists) return;
  for (const directory of sharesDirectory.list()) {
    const createdAt = Number(directory.name);
    deleteAfterDelay(directory, createdAt + RETENTION_MS - Date.now());
  }
}
