import { Image, type ImageContentFit } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { CloudOffIcon } from '@/components/icons';
import { useColors } from '@/context/ThemeContext';
import type { Photo, PhotoSize } from '@/types/session';

import { usePhotoUri } from './usePhotoUri';

type SessionPhotoProps = {
  sessionId: string;
  photo: Photo;
  size?: PhotoSize;
  contentFit?: ImageContentFit;
  /** Without a label the photo is decorative. */
  label?: string;
};

/** Fills its parent. */
export function SessionPhoto({
  sessionId,
  photo,
  size = 'thumbnail',
  contentFit = 'cover',
  label,
}: SessionPhotoProps) {
  const colors = useColors();
  const uri = usePhotoUri(sessionId, photo.photoId, size);
  return (
    <View
      aria-hidden={label === undefined}
      style={[styles.frame, { backgroundColor: colors.field }]}
    >
      {uri === null && (
        <View accessible role="img" aria-label="This photo hasn’t reached this phone yet">
          <CloudOffIcon size={22} color={colors.secondary} />
        </View>
      )}
      {typeof uri === 'string' && (
        <Image
          source={uri}
          accessible={label !== undefined}
          accessibilityLabel={label}
          contentFit={contentFit}
          // A disk cache would keep a copy after the session is deleted.
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
