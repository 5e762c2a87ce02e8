import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { SessionSummary } from '@/types/session';

import { formatSessionDetail, formatSessionTitle } from './sessionLabels';

type SessionCaptionProps = { session: SessionSummary };

export function SessionCaption({ session }: SessionCaptionProps) {
  return (
    <View style={styles.caption}>
      <AppText variant="heading" numberOfLines={1}>
        {formatSessionTitle(session)}
      </AppText>
      <AppText variant="caption">{formatSessionDetail(session)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flex: 1 },
});
