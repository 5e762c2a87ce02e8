import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhotoLabel } from '@/components/photos/PhotoLabel';
import { SessionPhoto } from '@/components/photos/SessionPhoto';
import { AspectFit } from '@/components/ui/AspectFit';
import { RADII } from '@/components/ui/theme';
import { useSession } from '@/context/SessionContext';
import { getAspectRatio } from '@/rules/geometry';

import { ComparisonSlider } from './ComparisonSlider';

/** `children` appear over the bottom right corner. */
type PhotoComparisonProps = PropsWithChildren<{ maxHeight?: number }>;

/** Both photos with a divider, or the before photo alone until there is an after photo. */
export function PhotoComparison({ maxHeight, children }: PhotoComparisonProps) {
  const { id, beforePhoto, afterPhoto } = useSession();
  return (
    <AspectFit aspectRatio={getAspectRatio(beforePhoto)} maxHeight={maxHeight}>
      {({ width }) => (
        <>
          {afterPhoto ? (
            <ComparisonSlider
              sessionId={id}
              beforePhoto={beforePhoto}
              afterPhoto={afterPhoto}
              width={width}
            />
          ) : (
            <View style={styles.photo}>
              <SessionPhoto sessionId={id} photo={beforePhoto} size="full" label="Before photo" />
              <PhotoLabel text="Before" />
            </View>
          )}
          <View style={styles.corner}>{children}</View>
        </>
      )}
    </AspectFit>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, borderRadius: RADII.card, overflow: 'hidden' },
  corner: { position: 'absolute', right: 8, bottom: 8 },
});
