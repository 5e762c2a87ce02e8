import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { TrashIcon } from '@/components/icons';
import { PairThumbnail } from '@/components/photos/PairThumbnail';
import { SessionCaption } from '@/components/sessions/SessionCaption';
import { formatSessionTitle, formatShortDate } from '@/components/sessions/sessionLabels';
import { SessionRow } from '@/components/sessions/SessionRow';
import { useDeleteSession } from '@/components/sessions/useDeleteSession';
import { useOpenSession } from '@/components/sessions/useOpenSession';
import { FlatCard } from '@/components/ui/FlatCard';
import { RoundButton } from '@/components/ui/RoundButton';
import { RADII } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { SessionSummary } from '@/types/session';

const LONG_PRESS_MS = 500;

/** A Pressable that has a long-press handler skips `onPress` after a long press. */
function suppressPress() {}

type GalleryItemProps = { session: SessionSummary; shape: 'tile' | 'row' };

export const GalleryItem = memo(function GalleryItem({ session, shape }: GalleryItemProps) {
  const openSession = useOpenSession();
  const confirmDeletion = useDeleteSession();
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .minDuration(LONG_PRESS_MS)
    .onStart(() => confirmDeletion(session));

  return (
    <GestureDetector gesture={longPress} touchAction="pan-y">
      <FlatCard testID="gallery-item" collapsable={false} style={styles.card}>
        <Touchable
          onPress={() => openSession(session)}
          onLongPress={suppressPress}
          delayLongPress={LONG_PRESS_MS - 50}
        >
          {shape === 'row' ? (
            <SessionRow session={session} />
          ) : (
            <>
              <View style={styles.photos}>
                <PairThumbnail session={session} />
              </View>
              <View style={styles.caption}>
                <SessionCaption session={session} />
              </View>
            </>
          )}
        </Touchable>
        <View style={[styles.deleteButton, shape === 'row' && styles.rowDeleteButton]}>
          <RoundButton
            icon={TrashIcon}
            iconSize={18}
            label={`Delete ${formatSessionTitle(session)}, ${formatShortDate(session.createdAt)}`}
            color="outline"
            onPress={() => confirmDeletion(session)}
          />
        </View>
      </FlatCard>
    </GestureDetector>
  );
});

const styles = StyleSheet.create({
  card: { flex: 1 },
  photos: {
    aspectRatio: 1,
    borderTopLeftRadius: RADII.card - 1,
    borderTopRightRadius: RADII.card - 1,
    overflow: 'hidden',
  },
  caption: { flexDirection: 'row', padding: 10, paddingRight: 34 },
  deleteButton: { position: 'absolute', right: -2, bottom: 8 },
  rowDeleteButton: { right: 2, bottom: 14 },
});
