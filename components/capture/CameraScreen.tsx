import { useIsFocused } from '@react-navigation/native';
import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AspectFit } from '@/components/ui/AspectFit';
import { Screen } from '@/components/ui/Screen';
import { ScreenBar } from '@/components/ui/ScreenBar';
import { BRAND_COLORS, CONTENT_COLUMN, RADII, SCREEN_PADDING } from '@/components/ui/theme';
import { useAsyncAction } from '@/components/ui/useAsyncAction';
import { useServices } from '@/context/ServicesContext';
import { useToast } from '@/context/ToastContext';
import type { SourcePhoto } from '@/types/session';

import { CameraControls } from './CameraControls';
import { CameraUnavailable } from './CameraUnavailable';
import { describePhotoError, UNREADABLE_FILE_MESSAGE } from './describePhotoError';
import { getViewfinderRotation } from './getViewfinderRotation';
import { useCameraAccess } from './useCameraAccess';

const SHUTTER_FAILED_MESSAGE = 'The camera wasn’t ready. Try that once more.';

type CameraScreenProps = {
  title: string;
  subtitle: string;
  aspectRatio: number;
  zoom: number;
  /** On iOS, whether a phone held sideways takes a landscape photo despite rotation lock. */
  followsDeviceOrientation?: boolean;
  toolbar?: ReactNode;
  overlay?: ReactNode;
  slider: ReactNode;
  /** `rotationDegrees` turns the photo to match a portrait viewfinder. */
  onPhoto: (source: SourcePhoto, rotationDegrees: number) => Promise<void>;
};

export function CameraScreen({
  title,
  subtitle,
  aspectRatio,
  zoom,
  followsDeviceOrientation = false,
  toolbar,
  overlay,
  slider,
  onPhoto,
}: CameraScreenProps) {
  const { photoPicker } = useServices();
  const { showToast } = useToast();
  const isFocused = useIsFocused();
  const access = useCameraAccess();
  const cameraRef = useRef<CameraView>(null);
  const [hasMountError, setHasMountError] = useState(false);
  const [isCameraReady, setIsCameraReady] = useState(false);
  const isCameraMounted = access === 'granted' && isFocused;
  if (isCameraReady && !isCameraMounted) setIsCameraReady(false);
  const showPhotoError = (error: unknown) => showToast(describePhotoError(error));

  const [takePhoto, isTaking] = useAsyncAction(async () => {
    // On Android, `takePictureAsync` never settles if the camera is still starting.
    if (!isCameraReady) return showToast(SHUTTER_FAILED_MESSAGE);
    const picture = await cameraRef.current
      ?.takePictureAsync({ imageType: 'jpg', quality: 0.92, shutterSound: false, exif: true })
      .catch(() => showToast(SHUTTER_FAILED_MESSAGE));
    if (!picture) return;
    await onPhoto({ uri: picture.uri, cameraZoom: zoom }, getViewfinderRotation(picture));
  }, showPhotoError);

  const [pickPhoto, isPicking] = useAsyncAction(async () => {
    const uri = await photoPicker.pickPhoto().catch(() => showToast(UNREADABLE_FILE_MESSAGE));
    if (uri) await onPhoto({ uri, cameraZoom: 0 }, /* rotationDegrees */ 0);
  }, showPhotoError);

  if (access === 'denied' || hasMountError) {
    return (
      <CameraUnavailable
        title={title}
        isDenied={access === 'denied'}
        isPicking={isPicking}
        onPick={pickPhoto}
      >
        {toolbar}
      </CameraUnavailable>
    );
  }

  const footer = (
    <CameraControls isBusy={isTaking || isPicking} onShutter={takePhoto} onPick={pickPhoto}>
      {slider}
    </CameraControls>
  );

  return (
    <Screen header={<ScreenBar title={title} subtitle={subtitle} />} footer={footer}>
      <View style={styles.body}>
        {toolbar}
        <AspectFit aspectRatio={aspectRatio}>
          {() => (
            <View testID="viewfinder" style={styles.viewfinder}>
              {isCameraMounted && (
                <CameraView
                  ref={cameraRef}
                  zoom={zoom}
                  responsiveOrientationWhenOrientationLocked={followsDeviceOrientation}
                  onCameraReady={() => setIsCameraReady(true)}
                  onMountError={() => setHasMountError(true)}
                  style={StyleSheet.absoluteFill}
                />
              )}
              {overlay}
            </View>
          )}
        </AspectFit>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { ...CONTENT_COLUMN, flex: 1, gap: 10, paddingHorizontal: SCREEN_PADDING, paddingTop: 10 },
  viewfinder: {
    flex: 1,
    borderRadius: RADII.card,
    overflow: 'hidden',
    backgroundColor: BRAND_COLORS.scrim,
  },
});
