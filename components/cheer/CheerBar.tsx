import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { getCheerMood } from '@/components/tuft/moods';
import { Tuft } from '@/components/tuft/Tuft';
import { AppText } from '@/components/ui/AppText';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { RADII } from '@/components/ui/theme';
import { useCheerState } from '@/context/CheerContext';
import { useSessionId, useSessionValue } from '@/context/SessionContext';
import { useColors } from '@/context/ThemeContext';

const IDLE_LINE = 'No rush. I’m right here.';
const SHORT_SCREEN_HEIGHT = 700;

/** Has a row of its own in the footer, so a cheer never covers a control. */
export function CheerBar() {
  const colors = useColors();
  const { height } = useWindowDimensions();
  const sessionId = useSessionId();
  const hasPlan = useSessionValue((session) => session.plan !== null);
  const cheer = useCheerState((state) =>
    state.cheer?.sessionId === sessionId ? state.cheer : null,
  );
  // Until the plan arrives, Tuft is at the top of the screen.
  if (!hasPlan && !cheer) return null;

  const announcement = cheer
    ? `${cheer.line} ${cheer.doneCount} of ${cheer.stepCount} done.`
    : undefined;
  return (
    <View style={styles.bar}>
      <Tuft
        mood={cheer ? getCheerMood(cheer.index) : 'idle'}
        size={height < SHORT_SCREEN_HEIGHT ? 56 : 80}
      />
      <LiveRegion
        accessible
        role="status"
        aria-label={announcement}
        message={announcement}
        style={[styles.bubble, { backgroundColor: cheer ? colors.brand : colors.field }]}
      >
        <AppText
          variant="strong"
          color={cheer ? 'white' : 'secondary'}
          maxFontSizeMultiplier={1.3}
          style={styles.line}
        >
          {cheer?.line ?? IDLE_LINE}
        </AppText>
      </LiveRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, marginTop: -8, marginBottom: -2 },
  bubble: {
    flexShrink: 1,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderRadius: RADII.card,
    borderBottomLeftRadius: 2,
  },
  line: { fontSize: 15, lineHeight: 19 },
});
