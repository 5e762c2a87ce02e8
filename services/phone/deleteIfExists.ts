import type { Directory, File } from 'expo-file-system';

/** expo-file-system's `delete` throws on a missing path. */
export function deleteIfExists(entry: Directory | File): void {
  if (entry.exists) entry.delete();
}
