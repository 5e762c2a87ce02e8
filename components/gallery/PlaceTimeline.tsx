import { StyleSheet, View } from 'react-native';

import { PhotoLabel } from '@/components/photos/PhotoLabel';
import { SessionPhoto } from '@/components/photos/SessionPhoto';
import { formatShortDate, formatStepCount } from '@/components/sessions/sessionLabels';
import { AppText } from '@/components/ui/AppText';
import { RADII } from '@/components/ui/theme';
import { useColors } from '@/context/ThemeContext';
import type { SessionSummary } from '@/types/session';

/** `pairs` are the tag's saved pairs, newest first. */
type PlaceTimelineProps = { tag: string; pairs: SessionSummary[] };

/** The first before photo of a place beside its latest after photo. */
export function PlaceTimeline({ tag, pairs }: PlaceTimelineProps) {
  const colors = useColors();
  const latest = pairs[0];
  const earliest = pairs.at(-1);
  if (!latest?.afterPhoto || !earliest || earliest === latest) return null;

  const doneCount = pairs.reduce((total, session) => total + session.doneCount, 0);
  const endpoints = [
    { session: earliest, photo: earliest.beforePhoto, label: 'First photo' },
    { session: latest, photo: latest.afterPhoto, label: 'Latest photo' },
  ];
  return (
    <View style={[styles.card, { backgroundColor: colors.brand }]}>
      <AppText variant="heading" role="heading" color="white">
        {tag} over time
      </AppText>
      <AppText variant="caption" color="fuzz">
        {formatStepCount(doneCount)} done here
      </AppText>
      <View style={styles.photos}>
        {endpoints.map(({ session, photo, label }) => (
          <View key={label} style={styles.photo}>
            <SessionPhoto sessionId={session.id} photo={photo} label={label} />
            <PhotoLabel text={formatShortDate(session.createdAt)} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { margin: 6, padding: 12, borderRadius: RADII.card },
  photos: { flexDirection: 'row', gap: 8, marginTop: 10 },
  photo: { flex: 1, aspectRatio: 1.15, borderRadius: RADII.control, overflow: 'hidden' },
});
