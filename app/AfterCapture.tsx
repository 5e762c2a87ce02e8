import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CameraScreen } from '@/components/capture/CameraScreen';
import { CameraSlider } from '@/components/capture/CameraSlider';
import { useSavePhoto } from '@/components/capture/useSavePhoto';
import { LayersIcon } from '@/components/icons';
import { SessionPhoto } from '@/components/photos/SessionPhoto';
import { useSession } from '@/context/SessionContext';
import { getAspectRatio } from '@/rules/geometry';
import type { ScreenProps } from '@/types/navigation';
import type { SourcePhoto } from '@/types/session';

const OVERLAY_PERCENT = { initial: 35, max: 60 };

export function AfterCapture({ navigation }: ScreenProps<'AfterCapture'>) {
  const { id: sessionId, beforePhoto } = useSession();
  const savePhoto = useSavePhoto();
  const [overlayPercent, setOverlayPercent] = useState(OVERLAY_PERCENT.initial);
  const aspectRatio = getAspectRatio(beforePhoto);
  const isLandscape = aspectRatio > 1;

  async function acceptPhoto(source: SourcePhoto, rotationDegrees: number) {
    // The preview covers the viewfinder, so a center crop saves exactly what it showed.
    await savePhoto(sessionId, 'after', source, {
      aspectRatio,
      // For a landscape photo, a sideways phone is deliberate and its picture is already upright.
      rotationDegrees: isLandscape ? 0 : rotationDegrees,
    });
    if (navigation.isFocused()) navigation.popTo('Compare', { sessionId });
  }

  return (
    <CameraScreen
      title="After photo"
      subtitle={isLandscape ? 'Line it up, phone upright' : 'Line it up with before'}
      aspectRatio={aspectRatio}
      zoom={beforePhoto.cameraZoom}
      onPhoto={acceptPhoto}
      overlay={
        <View
          testID="before-overlay"
          // Android otherwise blends the photo and its background separately, which dims the preview.
          needsOffscreenAlphaCompositing
          style={[StyleSheet.absoluteFill, { opacity: overlayPercent / 100 }]}
        >
          <SessionPhoto
            sessionId={sessionId}
            photo={beforePhoto}
            size="full"
            label="Before photo"
          />
        </View>
      }
      slider={
        <CameraSlider
          icon={LayersIcon}
          label="Before photo opacity"
          percent={overlayPercent}
          maxPercent={OVERLAY_PERCENT.max}
          onChange={setOverlayPercent}
        />
      }
    />
  );
}
