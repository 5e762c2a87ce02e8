import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { InfoIcon, type IconComponent } from '@/components/icons';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { LiveRegion } from './LiveRegion';
import { RADII } from './theme';

/** `children` are actions, shown under the message. */
type NoticeProps = PropsWithChildren<{ message: string; icon?: IconComponent }>;

export function Notice({ message, icon: Icon = InfoIcon, children }: NoticeProps) {
  const colors = useColors();
  return (
    <LiveRegion
      message={message}
      style={[styles.notice, { backgroundColor: colors.mediumSurface }]}
    >
      <Icon size={20} color={colors.medium} />
      <View style={styles.content}>
        <AppText variant="caption" color="body" style={styles.message}>
          {message}
        </AppText>
        {children}
      </View>
    </LiveRegion>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: RADII.card },
  content: { flex: 1, gap: 8, alignItems: 'flex-start' },
  message: { alignSelf: 'stretch' },
});
