import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconComponent } from '@/components/icons';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';

export type RowContent = { title: string; detail?: string; icon?: IconComponent };

/** `children` appear at the trailing edge. */
export function InfoRow({ title, detail, icon: Icon, children }: PropsWithChildren<RowContent>) {
  const colors = useColors();
  return (
    <View style={styles.row}>
      {Icon && <Icon size={22} color={colors.action} />}
      <View style={styles.texts}>
        <AppText variant="heading">{title}</AppText>
        {detail !== undefined && <AppText variant="caption">{detail}</AppText>}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: 54,
    paddingHorizontal: 14,
    paddingVertical: 11,
  },
  texts: { flex: 1 },
});
