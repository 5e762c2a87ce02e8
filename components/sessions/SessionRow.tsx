import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { PairThumbnail } from '@/components/photos/PairThumbnail';
import { RADII } from '@/components/ui/theme';
import type { SessionSummary } from '@/types/session';

import { SessionCaption } from './SessionCaption';

/** `children` appear at the trailing edge. */
type SessionRowProps = PropsWithChildren<{ session: SessionSummary }>;

export function SessionRow({ session, children }: SessionRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.thumbnail}>
        <PairThumbnail session={session} />
      </View>
      <SessionCaption session={session} />
      <View style={styles.trailing}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 8 },
  thumbnail: { width: 76, height: 56, borderRadius: RADII.chip, overflow: 'hidden' },
  trailing: { width: 24 },
});
