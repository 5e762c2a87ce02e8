import { devSettings } from '@/dev/devSettings';
import { getRoomUri } from '@/dev/samples/drawnRooms';
import type { PhotoPicker } from '@/services/interfaces/photoPicker';
import { phonePhotoPicker } from '@/services/phone/photoPicker';

/** Returns the drawn room that the dev panel selects, or else opens the file chooser. */
export const browserPhotoPicker: PhotoPicker = {
  async pickPhoto() {
    const { library } = devSettings.getState();
    return library === 'files' ? phonePhotoPicker.pickPhoto() : getRoomUri(library);
  },
};
