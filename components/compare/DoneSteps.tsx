import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckIcon, ChevronDownIcon, ChevronUpIcon, ListChecksIcon } from '@/components/icons';
import { ActionRow } from '@/components/ui/ActionRow';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { useSessionId, useSessionValue } from '@/context/SessionContext';
import { useColors } from '@/context/ThemeContext';
import type { AppNavigation } from '@/types/navigation';

export function DoneSteps() {
  const colors = useColors();
  const navigation = useNavigation<AppNavigation>();
  const sessionId = useSessionId();
  const doneSteps = useSessionValue((session) => session.steps.filter((step) => step.done));
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <ActionRow
        icon={ListChecksIcon}
        title="What you did"
        expanded={isExpanded}
        trailingIcon={isExpanded ? ChevronUpIcon : ChevronDownIcon}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.list}>
          {doneSteps.map((step) => (
            <View key={step.id} style={styles.step}>
              <CheckIcon size={22} color={colors.quick} />
              <AppText style={styles.text}>{step.text}</AppText>
            </View>
          ))}
          <Chip
            title="Open the list"
            onPress={() => navigation.navigate('Checklist', { sessionId }, { pop: true })}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10, paddingHorizontal: 14, paddingBottom: 14 },
  step: { flexDirection: 'row', gap: 12 },
  text: { flex: 1 },
});
