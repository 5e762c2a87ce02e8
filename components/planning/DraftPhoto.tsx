import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { PhotoLabel } from '@/components/photos/PhotoLabel';
import { formatSessionTitle } from '@/components/sessions/sessionLabels';
import { RADII } from '@/components/ui/theme';
import { useColors } from '@/context/ThemeContext';

type DraftPhotoProps = { uri: string; tags: string[] };

export function DraftPhoto({ uri, tags }: DraftPhotoProps) {
  const colors = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: colors.field }]}>
      <Image
        source={uri}
        accessible
        accessibilityLabel="Your photo"
        cachePolicy="none"
        style={StyleSheet.absoluteFill}
      />
      {tags.length > 0 && <PhotoLabel text={formatSessionTitle({ tags })} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 140,
    marginBottom: 4,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
});
