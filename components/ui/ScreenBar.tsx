import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChevronLeftIcon, CloseIcon } from '@/components/icons';
import { useColors } from '@/context/ThemeContext';

import { AppText } from './AppText';
import { RoundButton } from './RoundButton';

/** `children` appear at the trailing edge. */
type ScreenBarProps = PropsWithChildren<{
  title: string;
  subtitle?: string;
  dismissal?: 'Back' | 'Close';
}>;

export function ScreenBar({ title, subtitle, dismissal = 'Back', children }: ScreenBarProps) {
  const colors = useColors();
  const navigation = useNavigation();
  const dismissIcon = dismissal === 'Back' ? ChevronLeftIcon : CloseIcon;
  return (
    <View style={[styles.bar, { borderColor: colors.hairline }]}>
      <RoundButton icon={dismissIcon} label={dismissal} onPress={navigation.goBack} />
      <View style={styles.titles}>
        <AppText variant="title" role="heading" numberOfLines={1}>
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="caption" numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: 66,
    paddingLeft: 4,
    paddingRight: 12,
    borderBottomWidth: 1,
  },
  titles: { flex: 1 },
});
