import type { FileSharing } from '@/services/interfaces/fileSharing';
import type { PhotoLibrary } from '@/services/interfaces/photoLibrary';

function downloadFile(href: string, fileName: string) {
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
}

export const browserFileSharing: FileSharing = {
  async shareFile({ fileName, mimeType, writeContent }) {
    const chunks: BlobPart[] = [];
    await writeContent((chunk) => chunks.push(chunk.slice()));
    const url = URL.createObjectURL(new Blob(chunks, { type: mimeType }));
    downloadFile(url, fileName);
    URL.revokeObjectURL(url);
  },
};

export const browserPhotoLibrary: PhotoLibrary = {
  async savePhotos(uris) {
    uris.forEach((uri, index) => downloadFile(uri, `smidge-${index + 1}.jpg`));
    return true;
  },
};
