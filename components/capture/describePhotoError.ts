import { UndecodablePhotoError } from '@/services/preparePhoto';

export const UNREADABLE_FILE_MESSAGE =
  'That file is damaged, isn’t a photo, or is a kind this device can’t read, such as HEIC. A JPEG, PNG or WebP will work.';

export function describePhotoError(error: unknown): string {
  return error instanceof UndecodablePhotoError
    ? UNREADABLE_FILE_MESSAGE
    : 'I couldn’t save that photo. This phone’s storage may be full. Free a little space and try again.';
}
