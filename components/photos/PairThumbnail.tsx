import { StyleSheet, View } from 'react-native';

import { BRAND_COLORS } from '@/components/ui/theme';
import type { SessionSummary } from '@/types/session';

import { SessionPhoto } from './SessionPhoto';

type PairThumbnailProps = { session: SessionSummary };

/** The left half of the before photo beside the right half of the after photo. Fills its parent. */
export function PairThumbnail({ session: { id, beforePhoto, afterPhoto } }: PairThumbnailProps) {
  return (
    <>
      <SessionPhoto sessionId={id} photo={beforePhoto} />
      {afterPhoto && (
        <View style={styles.rightHalf}>
          <View style={styles.afterPhoto}>
            <SessionPhoto sessionId={id} photo={afterPhoto} />
          </View>
          <View style={styles.divider} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  rightHalf: { position: 'absolute', right: 0, width: '50%', height: '100%', overflow: 'hidden' },
  afterPhoto: { position: 'absolute', right: 0, width: '200%', height: '100%' },
  divider: { width: 2, height: '100%', backgroundColor: BRAND_COLORS.white },
});
