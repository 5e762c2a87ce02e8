import { format } from 'date-fns/format';
import { strToU8, Zip, ZipPassThrough } from 'fflate';

import type { PhotoFiles } from '@/services/interfaces/photoFiles';
import type { Photo, Session } from '@/types/session';

import type { AppStore } from './createAppStore';

type WriteChunk = (chunk: Uint8Array) => void;

function encodeJson(value: unknown): Uint8Array {
  return strToU8(JSON.stringify(value, null, 2));
}

function formatTime(time: number | null): string | null {
  return time === null ? null : new Date(time).toISOString();
}

function describeSession(session: Session) {
  const { id, status, tags, overwhelmLevel, savedToGallery, fuzz, steps } = session;
  const times = {
    createdAt: formatTime(session.createdAt),
    completedAt: formatTime(session.completedAt),
  };
  return { id, ...times, status, tags, overwhelmLevel, savedToGallery, fuzz, steps };
}

/**
 * Streams a ZIP archive of the account, with a directory for each session.
 * Resolves with the number of photos that are neither on this device nor downloadable now.
 */
export async function writeExportArchive(
  { state, actions }: Pick<AppStore, 'state' | 'actions'>,
  photoFiles: PhotoFiles,
  writeChunk: WriteChunk,
): Promise<number> {
  const { account, settings, fuzz, allSessions } = state.getState();
  if (!account || !allSessions)
    throw new Error('Export needs an account and a loaded session index.');
  const userId = account.id;

  const archive = new Zip((error, chunk) => {
    if (error) throw error;
    writeChunk(chunk);
  });

  function addFile(path: string, bytes: Uint8Array) {
    const entry = new ZipPassThrough(path);
    archive.add(entry);
    entry.push(bytes, true);
  }

  async function readPhoto(sessionId: string, { photoId }: Photo) {
    await actions.resolvePhotoUri(sessionId, photoId, 'full');
    return photoFiles.readPhoto({ userId, photoId, size: 'full' });
  }

  const { email, createdAt, entitlement } = account;
  addFile(
    'account.json',
    encodeJson({ email, createdAt: formatTime(createdAt), entitlement, fuzz, settings }),
  );

  let missingPhotoCount = 0;
  for (const { id } of allSessions) {
    const session = await actions.readSession(id);
    if (!session) continue;
    const directory = `sessions/${format(session.createdAt, 'yyyy-MM-dd')}-${id}`;
    addFile(`${directory}/session.json`, encodeJson(describeSession(session)));

    for (const [kind, photo] of Object.entries({
      before: session.beforePhoto,
      after: session.afterPhoto,
    })) {
      if (!photo) continue;
      const bytes = await readPhoto(id, photo);
      if (bytes) addFile(`${directory}/${kind}.jpg`, bytes);
      else missingPhotoCount += 1;
    }
  }
  archive.end();
  return missingPhotoCount;
}
