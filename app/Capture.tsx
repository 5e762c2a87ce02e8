import { useState } from 'react';

import { CameraScreen } from '@/components/capture/CameraScreen';
import { CameraSlider } from '@/components/capture/CameraSlider';
import { useSavePhoto } from '@/components/capture/useSavePhoto';
import { ZoomIcon } from '@/components/icons';
import { TagPicker } from '@/components/sessions/TagPicker';
import { useCaptureChoices } from '@/context/CaptureChoicesContext';
import type { ScreenProps } from '@/types/navigation';
import type { SourcePhoto } from '@/types/session';

/** The shape of a phone's sensor, held upright. */
const VIEWFINDER_ASPECT_RATIO = 3 / 4;

export function Capture({ navigation, route }: ScreenProps<'Capture'>) {
  const retakenSessionId = route.params?.sessionId;
  const { tags, updateChoices } = useCaptureChoices();
  const savePhoto = useSavePhoto();
  const [zoomPercent, setZoomPercent] = useState(0);

  // The user can go back while a photo is being processed.
  async function acceptPhoto(source: SourcePhoto) {
    if (retakenSessionId) {
      await savePhoto(retakenSessionId, 'before', source);
      if (navigation.isFocused()) navigation.popTo('Checklist', { sessionId: retakenSessionId });
    } else if (navigation.isFocused()) {
      navigation.navigate('Overwhelm', source);
    }
  }

  return (
    <CameraScreen
      title="Snap one spot"
      subtitle="A corner is plenty"
      aspectRatio={VIEWFINDER_ASPECT_RATIO}
      zoom={zoomPercent / 100}
      followsDeviceOrientation
      onPhoto={acceptPhoto}
      toolbar={
        !retakenSessionId && <TagPicker tags={tags} onChange={(tags) => updateChoices({ tags })} />
      }
      slider={
        <CameraSlider
          icon={ZoomIcon}
          label="Zoom"
          percent={zoomPercent}
          onChange={setZoomPercent}
        />
      }
    />
  );
}
