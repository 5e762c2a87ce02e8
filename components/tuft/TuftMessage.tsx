import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { LiveRegion } from '@/components/ui/LiveRegion';

import type { TuftMood } from './moods';
import { Tuft } from './Tuft';

/** Tuft shrinks on windows shorter than this, to leave room for the text. */
const FULL_SIZE_HEIGHT = 844;

type TuftMessageProps = { mood: TuftMood; title: string; message?: string; tuftSize?: number };

/** The content of an empty, waiting or failed state. */
export function TuftMessage({ mood, title, message, tuftSize = 150 }: TuftMessageProps) {
  const { height } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <Tuft mood={mood} size={tuftSize * Math.min(height / FULL_SIZE_HEIGHT, 1)} />
      <LiveRegion message={title} style={styles.texts}>
        <AppText variant="title" role="heading" centered>
          {title}
        </AppText>
        {message !== undefined && (
          <AppText color="secondary" centered>
            {message}
          </AppText>
        )}
      </LiveRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', gap: 12, paddingVertical: 8 },
  texts: { gap: 6, width: '100%', maxWidth: 340 },
});
