import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Notice } from '@/components/ui/Notice';
import { useSessionValue } from '@/context/SessionContext';

import { StepRow } from './StepRow';

export function StepList() {
  const stepIds = useSessionValue((session) => session.steps.map((step) => step.id));
  const zones = useSessionValue((session) => session.steps.map((step) => step.zone));

  if (stepIds.length === 0) {
    return <Notice message="This list is empty. Add a step of your own, or end for now." />;
  }
  return (
    <View style={styles.list}>
      {stepIds.map((stepId, index) => (
        <Fragment key={stepId}>
          {zones[index] !== zones[index - 1] && (
            <AppText
              variant="heading"
              role="heading"
              testID="zone-heading"
              style={index > 0 && styles.laterZone}
            >
              {zones[index]}
            </AppText>
          )}
          <StepRow stepId={stepId} />
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 8 },
  laterZone: { marginTop: 8 },
});
