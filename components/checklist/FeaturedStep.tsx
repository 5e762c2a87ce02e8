import { StyleSheet, View } from 'react-native';

import { SessionPhoto } from '@/components/photos/SessionPhoto';
import { AppText } from '@/components/ui/AppText';
import { LiveRegion } from '@/components/ui/LiveRegion';
import { RADII } from '@/components/ui/theme';
import { useSessionId, useSessionValue } from '@/context/SessionContext';
import type { Step } from '@/types/session';

import { StepEffort } from './StepEffort';

/** `step` is undefined once every step is done. */
type FeaturedStepProps = { step: Step | undefined };

export function FeaturedStep({ step }: FeaturedStepProps) {
  const sessionId = useSessionId();
  const beforePhoto = useSessionValue((session) => session.beforePhoto);
  const text = step?.text ?? 'That was the last one.';
  return (
    <>
      <LiveRegion message={text} style={styles.step}>
        {step && (
          <View style={styles.details}>
            <AppText variant="heading" color="secondary" style={styles.zone}>
              {step.zone}
            </AppText>
            <StepEffort effort={step.effort} minutes={step.minutes} />
          </View>
        )}
        <AppText variant="display" testID="featured-step" style={styles.text}>
          {text}
        </AppText>
      </LiveRegion>
      <View style={styles.photo}>
        <SessionPhoto
          sessionId={sessionId}
          photo={beforePhoto}
          size="full"
          contentFit="contain"
          label="Your photo"
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  step: { gap: 6, minHeight: 130 },
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 10 },
  zone: { flexShrink: 1 },
  text: { fontSize: 26, lineHeight: 33 },
  photo: { flexGrow: 1, minHeight: 160, borderRadius: RADII.card, overflow: 'hidden' },
});
